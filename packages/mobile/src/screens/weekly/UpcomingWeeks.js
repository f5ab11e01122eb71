import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListNote from '../../components/timeline/ListNote';
import { usePagedPeriods } from '../../components/timeline/usePagedPeriods';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import {
    selectHasSeries,
    selectTimelineRange,
    selectWeekPage,
} from '../../store/timelineSelectors';
import { addDays, DAYS_PER_WEEK } from '../../utils/calendar';
import WeekList from './WeekList';

/** The weeks from `firstWeekDate` to the end of the forecast. `onShowWeek(date)` moves the start. */
function UpcomingWeeks({ firstWeekDate, onShowWeek }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { currentWeekDate, toDate } = useSelector(selectTimelineRange);
    const hasSeries = useSelector(selectHasSeries);
    const { periods, isComplete, loadNextPage } = usePagedPeriods((state, pageIndex) =>
        selectWeekPage(state, pageIndex, firstWeekDate),
    );

    const links = firstWeekDate !== currentWeekDate && (
        <View style={styles.links}>
            {firstWeekDate > currentWeekDate && (
                <Button
                    variant="link"
                    icon="arrow-up"
                    isRepeatable
                    label={t('weekly.earlierWeek')}
                    onPress={() => onShowWeek(addDays(firstWeekDate, -DAYS_PER_WEEK))}
                />
            )}
            <Button
                variant="link"
                label={t('weekly.backToThisWeek')}
                onPress={() => onShowWeek(currentWeekDate)}
            />
        </View>
    );

    if (!hasSeries) {
        return (
            <WeekList
                weeks={periods.slice(0, 1)}
                ListHeaderComponent={links || null}
                ListFooterComponent={
                    <EmptyState
                        icon="calendar-outline"
                        title={t('weekly.emptyTitle')}
                        action={{
                            label: t('weekly.emptyAction'),
                            onPress: () => navigation.navigate('AddSeries'),
                        }}
                    />
                }
            />
        );
    }
    return (
        <WeekList
            weeks={periods}
            ListHeaderComponent={links || null}
            ListFooterComponent={
                isComplete ? (
                    <ListNote>{t('weekly.forecastEnd', { date: formatDate(toDate) })}</ListNote>
                ) : null
            }
            onEndReached={loadNextPage}
        />
    );
}

const styles = StyleSheet.create({
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        paddingHorizontal: SPACING.xs,
    },
});

export default UpcomingWeeks;
