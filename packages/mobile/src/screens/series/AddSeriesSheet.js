import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAddableTypes } from '../../store/seriesSelectors';

/** Asks which type of series to add. The `date` parameter becomes its next date. */
function AddSeriesSheet({ navigation, route }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const types = useSelector(selectAddableTypes);
    const date = route.params?.date;

    return (
        <Sheet
            title={
                date
                    ? t('series.add.datedTitle', { date: formatDate(date) })
                    : t('series.add.title')
            }
        >
            <ScreenScrollView>
                <ListGroup>
                    {types.map((type) => (
                        <ListRow
                            key={type}
                            icon={ENTRY_KINDS[type].icon}
                            iconColor={ENTRY_KINDS[type].color}
                            title={t(`series.types.${type}.name`)}
                            subtitle={t(`series.types.${type}.description`)}
                            hasChevron
                            onPress={() => navigation.replace('SeriesEditor', { type, date })}
                        />
                    ))}
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default AddSeriesSheet;
