import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/layout/Sheet';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { useFormatters } from '../../../hooks/useFormatters';

/** Asks whether to edit the occurrence of a forecast `entry` or its whole series. */
function EntryActionsSheet({ navigation, route }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const { kind, seriesId, key, name, date, amount, isIrregular } = route.params.entry;
    const changeKey = isIrregular ? 'series.entry.changePayment' : 'series.entry.changeOne';

    return (
        <Sheet
            title={name}
            subtitle={`${formatDate(date)} · ${formatMoney(amount)}`}
            leading={<IconTile icon={ENTRY_KINDS[kind].icon} color={ENTRY_KINDS[kind].color} />}
        >
            <ScreenScrollView>
                <ListGroup>
                    <ListRow
                        icon="today-outline"
                        title={t(changeKey)}
                        subtitle={t(`${changeKey}Detail`)}
                        hasChevron
                        onPress={() => navigation.replace('OccurrenceOverride', { seriesId, key })}
                    />
                    <ListRow
                        icon="repeat"
                        title={t('series.entry.editSeries')}
                        subtitle={t('series.entry.editSeriesDetail')}
                        hasChevron
                        onPress={() => navigation.replace('SeriesEditor', { seriesId })}
                    />
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default EntryActionsSheet;
