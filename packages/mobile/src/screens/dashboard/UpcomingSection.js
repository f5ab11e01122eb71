import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIrregularSources } from '../../store/seriesSelectors';
import { sortByField } from '../../utils/collections';
import AddPaymentRow from '../series/add/AddPaymentRow';
import AddRow from '../series/add/AddRow';
import DashboardRow from './DashboardRow';

/** "See all" has the other sources. */
const MAX_INCOME_ROW_COUNT = 3;

/** The next payday and the next bills by date, and the way to add whichever is missing. */
function UpcomingSection({ summary: { hasIncome, nextPayday, nextBills } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatRelativeDate } = useFormatters();
    const irregularSources = useSelector(selectIrregularSources);
    const openEditor = (params) => navigation.navigate('SeriesEditor', params);
    const payEntries = nextPayday?.entries.slice(0, MAX_INCOME_ROW_COUNT) ?? [];

    function openEntry(entry) {
        const { seriesId, key, isStatementPayment } = entry;
        if (isStatementPayment) {
            navigation.navigate('StatementAmount', { seriesId, key });
        } else {
            navigation.navigate('EntryActions', { entry });
        }
    }

    function renderEntry(entry) {
        const isPay = payEntries.includes(entry);
        const date = formatDate(entry.date);
        return (
            <DashboardRow
                key={entry.id}
                testID={isPay ? 'next-payday' : 'next-bill'}
                entry={entry}
                detail={isPay ? `${date} · ${formatRelativeDate(entry.date)}` : date}
                onPress={() => openEntry(entry)}
            />
        );
    }

    function renderMissingPay() {
        if (irregularSources.length > 0) {
            return irregularSources
                .slice(0, MAX_INCOME_ROW_COUNT)
                .map((source) => (
                    <AddPaymentRow key={source.id} source={source} onOpen={openEditor} />
                ));
        }
        return (
            <AddRow
                title={t('series.types.income.add')}
                subtitle={t('dashboard.noPayday')}
                onPress={() => openEditor({ type: 'income' })}
            />
        );
    }

    return (
        <Section
            title={t('dashboard.upcoming')}
            action={{
                label: t('dashboard.seeAll'),
                onPress: () => navigation.navigate('SeriesList'),
            }}
        >
            <ListGroup testID="next-bills">
                {sortByField([...payEntries, ...nextBills], 'date').map(renderEntry)}
                {hasIncome && !nextPayday && renderMissingPay()}
                {nextBills.length === 0 && (
                    <AddRow
                        title={t('series.types.bill.add')}
                        subtitle={t('dashboard.noBills')}
                        onPress={() => openEditor({ type: 'bill' })}
                    />
                )}
            </ListGroup>
        </Section>
    );
}

export default UpcomingSection;
