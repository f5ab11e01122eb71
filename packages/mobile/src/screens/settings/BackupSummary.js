import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AccountAvatar from '../../components/AccountAvatar';
import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { listOpenGoals, listSortedAccounts } from '../../records';
import { selectLocale } from '../../store/sessionSlice';
import { splitTimestamp } from '../../utils/dateFormat';

/** Lists `[key, count]` for each kind of item that `records` hold. */
function listItemCounts(records) {
    const countExpenses = (type) => records.expenses.filter((item) => item.type === type).length;
    return Object.entries({
        incomeSources: records.incomeSources.length,
        bills: countExpenses('bill'),
        allocations: countExpenses('allocation'),
        transfers: countExpenses('transfer'),
        overrides: records.overrides.length,
        reconciliations: records.reconciliations.length,
        savingsGoals: listOpenGoals(records).length,
        scenarios: records.scenarios.length,
    }).filter(([, count]) => count > 0);
}

/** The name, date, accounts and item counts of a validated backup. */
function BackupSummary({ backup: { fileName, exportedAt, records } }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const locale = useSelector(selectLocale);
    const itemCounts = listItemCounts(records);

    function describeExportTime() {
        const { date, time } = splitTimestamp(exportedAt, { locale });
        return t('restore.exportedAt', { date: formatDate(date, 'monthDayYear'), time });
    }

    return (
        <>
            <ListGroup>
                <ListRow
                    accessible
                    icon="document-attach-outline"
                    title={fileName}
                    subtitle={exportedAt !== null && describeExportTime()}
                />
            </ListGroup>
            <Section title={t('restore.accounts')}>
                <ListGroup>
                    {records.accounts.length === 0 && (
                        <ListRow accessible title={t('restore.noAccounts')} />
                    )}
                    {listSortedAccounts(records).map((account) => (
                        <ListRow
                            key={account.id}
                            accessible
                            leading={<AccountAvatar account={account} />}
                            title={account.name}
                            subtitle={
                                account.archived
                                    ? t('restore.archivedAccount', { currency: account.currency })
                                    : account.currency
                            }
                        />
                    ))}
                </ListGroup>
            </Section>
            {itemCounts.length > 0 && (
                <Section title={t('restore.contents')}>
                    <ListGroup>
                        {itemCounts.map(([key, count]) => (
                            <ListRow
                                key={key}
                                accessible
                                title={t(`restore.items.${key}`)}
                                trailing={
                                    <AppText variant="row" color="textSecondary">
                                        {count.toLocaleString(locale)}
                                    </AppText>
                                }
                                style={styles.countRow}
                            />
                        ))}
                    </ListGroup>
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    countRow: { minHeight: MIN_TOUCH_SIZE },
});

export default BackupSummary;
