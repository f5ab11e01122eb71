import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import SwitchRow from '../../../components/SwitchRow';
import { getDefaultStartsPayCycle } from '../../../records';
import { selectRecords } from '../../../store/selectors';

/** The switch of `startsPayCycle`. While that is null, it shows the default of a new income. */
function PayCycleField({ control, accountId, frequency, today }) {
    const { t } = useTranslation();
    const { field } = useController({ control, name: 'startsPayCycle' });
    const defaultValue = useSelector((state) =>
        getDefaultStartsPayCycle(selectRecords(state), { accountId, frequency, today }),
    );
    return (
        <SwitchRow
            title={t('series.editor.startsPayCycle')}
            subtitle={t('series.editor.startsPayCycleHint')}
            value={field.value ?? defaultValue}
            onChange={field.onChange}
        />
    );
}

export default PayCycleField;
