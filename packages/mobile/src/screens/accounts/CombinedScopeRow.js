import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { COMBINED_SCOPE_ID } from '../../services/settings';
import { selectAccounts, selectCombinedScope } from '../../store/selectors';
import { selectCombinedBalance } from '../../store/summarySelectors';
import ScopeRow from './ScopeRow';

/** The "All accounts" entry, or the reason why it cannot be opened. */
function CombinedScopeRow({ isSelected, onSelect }) {
    const { t } = useTranslation();
    const { isOffered, accountIds, hasCurrencyMismatch, currency } =
        useSelector(selectCombinedScope);
    const balance = useSelector(selectCombinedBalance);
    const accounts = useSelector(selectAccounts).filter(({ id }) => accountIds.includes(id));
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
            trailing={<Amount value={balance} currency={currency} isBalance accounts={accounts} />}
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
