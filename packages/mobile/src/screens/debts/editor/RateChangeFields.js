import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DateField from '../../../components/fields/DateField';
import PercentField from '../../../components/fields/PercentField';
import SwitchField from '../../../components/fields/SwitchField';
import ListGroup from '../../../components/ListGroup';

/** An optional new rate from a date. */
function RateChangeFields({ control }) {
    const { t } = useTranslation();
    const hasRateChange = useWatch({ control, name: 'hasRateChange' });
    return (
        <>
            <ListGroup>
                <SwitchField
                    control={control}
                    name="hasRateChange"
                    label={t('debts.editor.hasRateChange')}
                    hint={t('debts.editor.rateChangeHint')}
                />
                {hasRateChange && (
                    <DateField
                        control={control}
                        name="rateChangeDate"
                        label={t('debts.editor.rateChangeDate')}
                    />
                )}
            </ListGroup>
            {hasRateChange && (
                <PercentField
                    control={control}
                    name="newRatePct"
                    label={t('debts.editor.newRate')}
                />
            )}
        </>
    );
}

export default RateChangeFields;
