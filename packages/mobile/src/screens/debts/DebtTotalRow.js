import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { getOwedAmount, sumAmounts } from '../../forecast';

/** What `debts`, which share `currency`, owe together. `balances` is keyed by account id. */
function DebtTotalRow({ debts, currency, balances }) {
    const { t } = useTranslation();
    const total = sumAmounts(debts.map(({ id }) => getOwedAmount(balances[id])));
    return (
        <ListRow
            accessible
            testID="total-owed"
            title={t('debts.switcher.total')}
            trailing={<Amount variant="strong" value={total} currency={currency} />}
            style={styles.row}
        />
    );
}

const styles = StyleSheet.create({
    /** Aligns the total with the balances of the rows that end in a button. */
    row: { marginRight: MIN_TOUCH_SIZE },
});

export default DebtTotalRow;
