import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/layout/Sheet';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectAddableTypes, selectIrregularSources } from '../../../store/seriesSelectors';
import AddPaymentRow from './AddPaymentRow';

/** The Income list leads to the other irregular sources. */
const MAX_PAYMENT_ROW_COUNT = 3;

/** Asks what to add: a one-off, a payment of irregular income or a series. It takes `{date?}`. */
function AddSeriesSheet({ navigation, route }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const types = useSelector(selectAddableTypes);
    const irregularSources = useSelector(selectIrregularSources);
    const date = route.params?.date;
    const openEditor = (params) => navigation.replace('SeriesEditor', params);

    return (
        <Sheet
            title={
                date ? t('addSeries.datedTitle', { date: formatDate(date) }) : t('addSeries.title')
            }
        >
            <ScreenScrollView>
                <ListGroup>
                    <ListRow
                        icon="pricetag-outline"
                        iconColor="orange"
                        title={t('oneOff.title')}
                        subtitle={t('addSeries.descriptions.oneOff')}
                        hasChevron
                        onPress={() => navigation.replace('OneOff', { date })}
                    />
                    {irregularSources.slice(0, MAX_PAYMENT_ROW_COUNT).map((source) => (
                        <AddPaymentRow
                            key={source.id}
                            source={source}
                            date={date}
                            onOpen={openEditor}
                        />
                    ))}
                </ListGroup>
                <ListGroup>
                    {types.map((type) => (
                        <ListRow
                            key={type}
                            icon={ENTRY_KINDS[type].icon}
                            iconColor={ENTRY_KINDS[type].color}
                            title={t(`series.types.${type}.name`)}
                            subtitle={t(`addSeries.descriptions.${type}`)}
                            hasChevron
                            onPress={() => openEditor({ type, date })}
                        />
                    ))}
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default AddSeriesSheet;
