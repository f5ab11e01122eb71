import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import AddRow from '../series/AddRow';
import DashboardRow from './DashboardRow';

/** The entries of the next `bills` or, without any, the way to add one. */
function NextBillsSection({ bills }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const openEditor = (params) => navigation.navigate('SeriesEditor', params);

    return (
        <Section
            title={t('dashboard.nextBills')}
            action={{
                label: t('dashboard.seeAll'),
                onPress: () => navigation.navigate('SeriesList', { type: 'bill' }),
            }}
        >
            <ListGroup testID="next-bills">
                {bills.length > 0 ? (
                    bills.map((entry) => (
                        <DashboardRow
                            key={entry.id}
                            entry={entry}
                            detail={formatDate(entry.date)}
                            onPress={() => openEditor({ seriesId: entry.seriesId })}
                        />
                    ))
                ) : (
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

export default NextBillsSection;
