import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import LowBalanceNotices from '../../components/timeline/LowBalanceNotices';
import ListNote from '../../components/timeline/ListNote';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import CycleSummary from './CycleSummary';

/** The top of a cycle card. */
function CycleHeader({ cycle, isExpanded, onExpand }) {
    const { t } = useTranslation();
    const { formatDateRange, formatRelativeDate } = useFormatters();
    const { fromDate, toDate, nextPaydayDate } = cycle;
    return (
        <>
            <Touchable
                aria-expanded={isExpanded}
                style={styles.toggle}
                onPress={() => onExpand(cycle, !isExpanded)}
            >
                <View style={styles.title}>
                    <AppText variant="row">{formatDateRange(fromDate, toDate)}</AppText>
                    {cycle.isCurrent && (
                        <Badge
                            label={
                                nextPaydayDate === null
                                    ? t('payCycle.now')
                                    : t('payCycle.nowUntilPayday', {
                                          when: formatRelativeDate(nextPaydayDate),
                                      })
                            }
                        />
                    )}
                </View>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
            </Touchable>
            <View style={[styles.body, isExpanded && styles.expandedBody]}>
                <CycleSummary cycle={cycle} />
                <LowBalanceNotices period={cycle} />
                {isExpanded && cycle.entries.length === 0 && (
                    <ListNote>{t('timeline.nothingScheduled')}</ListNote>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    toggle: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        marginBottom: -SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    title: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
        rowGap: SPACING.xs,
    },
    body: { gap: SPACING.sm + 2 },
    expandedBody: { paddingBottom: SPACING.sm },
});

export default memo(CycleHeader);
