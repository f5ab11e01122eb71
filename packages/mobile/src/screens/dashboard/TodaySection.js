import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import { selectToday } from '../../store/sessionSlice';
import DashboardRow from './DashboardRow';

/** The Weekly tab lists the others. */
const MAX_ROW_COUNT = 3;

/**
 * Today's entries of `week`, which today's balance counts and "Next payday and bills" omits. Late
 * and pending ones come first, because they explain why that balance differs from the bank's.
 */
function TodaySection({ week }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useSelector(selectToday);
    const entries = week.entries
        .filter(
            ({ date, seriesId, timing }) =>
                date === today && seriesId !== null && timing !== 'awaited',
        )
        .sort((left, right) => right.isUnconfirmed - left.isUnconfirmed);

    if (entries.length === 0) {
        return null;
    }
    return (
        <Section
            title={t('dashboard.todayItems')}
            action={
                entries.length > MAX_ROW_COUNT && {
                    label: t('dashboard.seeAllToday', { count: entries.length }),
                    onPress: () => navigation.navigate('Weekly', { date: today }),
                }
            }
        >
            <ListGroup testID="today-items">
                {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
                    <DashboardRow
                        key={entry.id}
                        entry={entry}
                        detail={
                            !entry.isUnconfirmed &&
                            !entry.timing &&
                            t('dashboard.todayItem', { context: entry.kind })
                        }
                        onPress={() => navigation.navigate('EntryActions', { entry })}
                    />
                ))}
            </ListGroup>
        </Section>
    );
}

export default TodaySection;
