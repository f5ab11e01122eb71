import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import { SPACING } from '../../constants/theme';
import { findRecord } from '../../records/recordQueries';
import { convertFigure } from './balanceForm';
import { useReportedBalance } from './useReportedBalance';

/** Today's balance as it will be after the save. A dash holds its place until a balance is typed. */
function TodayBalanceLine({ update }) {
    const { t } = useTranslation();
    const reportedBalance = useReportedBalance(update);
    const { preview, currency, isDebt, records, accountId } = update;
    const account = findRecord(records, 'accounts', accountId);
    const todayBalance = useMemo(
        () => (reportedBalance === null ? null : preview.projectTodayBalance(reportedBalance)),
        [preview, reportedBalance],
    );
    return (
        <View accessible testID="today-becomes" style={styles.line}>
            <AppText variant="detail" color="textSecondary">
                {t('balance.todayBecomes', { context: isDebt ? 'debt' : undefined })}
            </AppText>
            {todayBalance === null ? (
                <AppText variant="title" color="textSecondary">
                    –
                </AppText>
            ) : (
                <Amount
                    variant="title"
                    value={convertFigure(todayBalance, isDebt)}
                    currency={currency}
                    isBalance
                    accounts={[account]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
        paddingHorizontal: SPACING.xs,
    },
});

export default TodayBalanceLine;
