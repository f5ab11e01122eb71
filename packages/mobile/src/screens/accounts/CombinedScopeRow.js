import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { sumAmounts } from '../../forecast';
import { COMBINED_SCOPE_ID } from '../../services/settings';
import { selectCombinedScope } from '../../store/selectors';
import ScopeRow from './ScopeRow';

/** The "All accounts" entry, or the reason why it cannot be opened. */
function CombinedScopeRow({ balances, isSelected, onSelect }) {
    const { t } = useTranslation();
    const { isOffered, accountIds, hasCurrencyMismatch, currency } =
        useSelector(selectCombinedScope);
    const title = t('common.allAccounts');
    if (!isOffered) {
        return null;
    }
    if (currency === null) {
        const reason = t(
            hasCurrencyMismatch ? 'accounts.currenciesDiffer' : 'accounts.noneCombined',
        );
        return <ScopeRow title={title} subtitle={reason} role="button" accessible aria-disabled />;
    }
    return (
        <ScopeRow
            title={title}
            subtitle={t('accounts.count', { count: accountIds.length })}
            trailing={
                <Amount
                    value={sumAmounts(accountIds.map((id) => balances[id]))}
                    currency={currency}
                    isBalance
                />
            }
            isSelected={isSelected}
            onPress={() => onSelect(COMBINED_SCOPE_ID)}
        >
            <View style={styles.buttonSpace} />
        </ScopeRow>
    );
}

const styles = StyleSheet.create({
    /** Aligns the balance with those of the rows that end in a button. */
    buttonSpace: { width: MIN_TOUCH_SIZE },
});

export default CombinedScopeRow;
