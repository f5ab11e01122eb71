import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ScreenList from '../../../components/layout/ScreenList';
import ListGroupItem from '../../../components/ListGroupItem';
import OptionDialog from '../../../components/overlays/OptionDialog';
import Section from '../../../components/Section';
import { SPACING } from '../../../constants/theme';
import SeriesRow from './SeriesRow';
import { buildSeriesSections, SORT_ORDERS } from './seriesSections';

/**
 * FlatList stores each row's offset under its key. With series ids as keys, a new order leaves those
 * offsets unsorted, and it renders hundreds of rows to fill the window. A row keeps no state.
 */
const getRowKey = (_row, index) => String(index);

/**
 * A virtualized list of SeriesItems in sections. `countKey` is the text that heads the active ones.
 * Other props go to ScreenList.
 */
function SeriesItemList({ items, countKey, sortOrder, onSortOrderChange, ...listProps }) {
    const { t } = useTranslation();
    const [isChoosingOrder, setIsChoosingOrder] = useState(false);
    const rows = useMemo(
        () =>
            buildSeriesSections(items, sortOrder).flatMap((section) =>
                section.items.map((item, index) => ({ item, index, count: section.items.length })),
            ),
        [items, sortOrder],
    );
    const orderLabel = t(`seriesList.sort.${sortOrder}`);
    const sortAction = {
        label: orderLabel,
        'aria-label': t('seriesList.sort.button', { order: orderLabel }),
        onPress: () => setIsChoosingOrder(true),
    };

    function selectOrder(value) {
        setIsChoosingOrder(false);
        onSortOrderChange(value);
    }

    function renderRow({ item: { item, index, count }, index: rowIndex }) {
        const titleKey = item.isEnded ? `seriesList.sections.${item.status}` : countKey;
        return (
            <>
                {index === 0 && (
                    <Section
                        title={t(titleKey, { count })}
                        action={rowIndex === 0 && rows.length > 1 && sortAction}
                        style={styles.heading}
                    />
                )}
                <ListGroupItem isFirst={index === 0} isLast={index === count - 1}>
                    <SeriesRow item={item} showsMonthlyAmount={sortOrder === 'amount'} />
                </ListGroupItem>
            </>
        );
    }

    return (
        <>
            <ScreenList
                data={rows}
                keyExtractor={getRowKey}
                renderItem={renderRow}
                {...listProps}
            />
            {isChoosingOrder && (
                <OptionDialog
                    title={t('seriesList.sort.title')}
                    options={SORT_ORDERS.map((value) => ({
                        value,
                        label: t(`seriesList.sort.${value}`),
                        description: t(`seriesList.sort.${value}Detail`),
                    }))}
                    value={sortOrder}
                    onSelect={selectOrder}
                    onDismiss={() => setIsChoosingOrder(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { paddingTop: SPACING.sm + SPACING.xs },
});

export default SeriesItemList;
