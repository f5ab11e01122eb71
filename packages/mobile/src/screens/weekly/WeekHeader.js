import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import LowBalanceNotices from '../../components/timeline/LowBalanceNotices';
import ListNote from '../../components/timeline/ListNote';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTimelineRange } from '../../store/timelineSelectors';
import { addDays } from '../../utils/calendar';
import BalanceLine from './BalanceLine';

/** The top of a week card: its dates, net amount and opening balance. */
function WeekHeader({ week }) {
    const { t } = useTranslation();
    const { formatDateRange, formatMoney } = useFormatters();
    const { currentWeekDate } = useSelector(selectTimelineRange);
    const isEmpty = week.entries.length === 0;
    return (
        <View style={styles.header}>
            <View style={styles.titleRow}>
                <AppText role="heading" variant="row">
                    {formatDateRange(week.fromDate, week.toDate)}
                </AppText>
                {week.fromDate === currentWeekDate && <Badge label={t('weekly.thisWeek')} />}
                {addDays(week.toDate, 1) === currentWeekDate && (
                    <Badge label={t('weekly.lastWeek')} />
                )}
                <AppText variant="caption" style={styles.net} testID="net">
                    {t('weekly.net', { amount: formatMoney(week.net, { showPlus: true }) })}
                </AppText>
            </View>
            <BalanceLine
                label={t('timeline.openingBalance')}
                value={week.openingBalance}
                testID="openingBalance"
            />
            <LowBalanceNotices period={week} />
            {isEmpty && <ListNote>{t('timeline.nothingScheduled')}</ListNote>}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.xs + 2, paddingBottom: SPACING.xs },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
        paddingTop: SPACING.sm + SPACING.xs,
    },
    net: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});

export default memo(WeekHeader);
