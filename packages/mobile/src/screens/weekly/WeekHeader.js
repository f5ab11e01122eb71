import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import BelowZeroNotice from '../../components/timeline/BelowZeroNotice';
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
                <AppText role="heading" variant="strong" color={isEmpty && 'textSecondary'}>
                    {formatDateRange(week.fromDate, week.toDate)}
                </AppText>
                {week.fromDate === currentWeekDate && <Badge label={t('weekly.thisWeek')} />}
                {addDays(week.toDate, 1) === currentWeekDate && (
                    <Badge label={t('weekly.lastWeek')} color="textSecondary" />
                )}
                <View style={styles.net} testID="net">
                    <Badge
                        label={t('weekly.net', {
                            amount: formatMoney(week.net, { showPlus: true }),
                        })}
                        color={week.net > 0 ? 'income' : 'textSecondary'}
                    />
                </View>
            </View>
            <BelowZeroNotice period={week} />
            <BalanceLine
                label={t('timeline.openingBalance')}
                value={week.openingBalance}
                testID="openingBalance"
            />
            {isEmpty && (
                <ListNote style={styles.emptyNote}>{t('timeline.nothingScheduled')}</ListNote>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: SPACING.xs },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACING.xs + 2,
        paddingVertical: SPACING.sm + 2,
    },
    emptyNote: { paddingTop: SPACING.sm + SPACING.xs, paddingBottom: 0 },
    net: { maxWidth: '100%', marginLeft: 'auto' },
});

export default memo(WeekHeader);
