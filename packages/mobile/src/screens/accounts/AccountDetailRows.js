import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import DateField from '../../components/fields/DateField';
import FormRow from '../../components/fields/FormRow';
import SegmentedField from '../../components/fields/SegmentedField';
import SelectField from '../../components/fields/SelectField';
import SwitchField from '../../components/fields/SwitchField';
import ListGroup from '../../components/ListGroup';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { CURRENCIES } from '../../utils/currencies';
import ColorField from './ColorField';
import MinimumBalanceField from './MinimumBalanceField';
import StartingItemsField from './StartingItemsField';

const KINDS = ['personal', 'business'];
const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: code,
    description: name,
}));

/** An account's fields apart from its balance and name. On first run one row opens them. */
function AccountDetailRows({ control, account, hasOtherAccounts }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const [currency, startDate] = useWatch({ control, name: ['currency', 'startDate'] });
    const isFirstRun = !account && !hasOtherAccounts;
    const [isExpanded, setIsExpanded] = useState(!isFirstRun);

    function toggleRows() {
        Keyboard.dismiss();
        setIsExpanded(!isExpanded);
    }

    return (
        <>
            {isFirstRun && (
                <ListGroup>
                    <FormRow
                        label={t('accounts.moreOptions')}
                        value={`${currency} · ${formatDate(startDate, 'monthDay')}`}
                        isExpanded={isExpanded}
                        onPress={toggleRows}
                    />
                </ListGroup>
            )}
            {isExpanded && (
                <>
                    <ListGroup>
                        <DateField
                            control={control}
                            name="startDate"
                            label={t('accounts.startDate')}
                        />
                        {account && <StartingItemsField control={control} accountId={account.id} />}
                        <SelectField
                            control={control}
                            name="currency"
                            label={t('accounts.currency')}
                            hint={
                                account &&
                                currency !== account.currency &&
                                t('accounts.currencyHint')
                            }
                            options={CURRENCY_OPTIONS}
                        />
                        <MinimumBalanceField control={control} currency={currency} />
                        {hasOtherAccounts && (
                            <SwitchField
                                control={control}
                                name="includeInCombined"
                                label={t('accounts.includeInCombined')}
                            />
                        )}
                    </ListGroup>
                    <ListGroup>
                        <SegmentedField
                            control={control}
                            name="kind"
                            label={t('accounts.kind')}
                            options={KINDS.map((kind) => ({
                                value: kind,
                                label: t(`accounts.kinds.${kind}`),
                            }))}
                            style={styles.kind}
                        />
                        <ColorField control={control} name="colour" label={t('accounts.color')} />
                    </ListGroup>
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    kind: { marginVertical: SPACING.md - 2 },
});

export default AccountDetailRows;
