import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIrregularSources } from '../../store/seriesSelectors';
import AddPaymentRow from '../series/AddPaymentRow';
import AddRow from '../series/AddRow';
import DashboardRow from './DashboardRow';

/** The Income list has the other sources. */
const MAX_ROW_COUNT = 3;

/** The income of the next `payday` or, when that is null, the way to add some. */
function NextPaydaySection({ payday }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatRelativeDate } = useFormatters();
    const irregularSources = useSelector(selectIrregularSources);
    const openEditor = (params) => navigation.navigate('SeriesEditor', params);

    function renderRows() {
        if (payday) {
            const detail = `${formatDate(payday.date)} · ${formatRelativeDate(payday.date)}`;
            return payday.entries
                .slice(0, MAX_ROW_COUNT)
                .map((entry) => (
                    <DashboardRow
                        key={entry.id}
                        entry={entry}
                        detail={detail}
                        onPress={() => openEditor({ seriesId: entry.seriesId })}
                    />
                ));
        }
        if (irregularSources.length > 0) {
            return irregularSources
                .slice(0, MAX_ROW_COUNT)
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
            title={t('dashboard.nextPayday')}
            action={{
                label: t('dashboard.income'),
                onPress: () => navigation.navigate('SeriesList', { type: 'income' }),
            }}
        >
            <ListGroup testID="next-payday">{renderRows()}</ListGroup>
        </Section>
    );
}

export default NextPaydaySection;
