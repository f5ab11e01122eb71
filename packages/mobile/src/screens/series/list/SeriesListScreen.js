import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/layout/Screen';
import { ENTRY_KINDS } from '../../../constants/entryKinds';
import { SPACING } from '../../../constants/theme';
import { SERIES_TYPES } from '../../../records/schemas';
import { selectScope } from '../../../store/selectors';
import {
    hasEverydaySpending,
    selectAddableTypes,
    selectSeriesItems,
} from '../../../store/seriesSelectors';
import AverageMonthCard from './AverageMonthCard';
import EverydaySpendingOffer from './EverydaySpendingOffer';
import SeriesItemList from './SeriesItemList';
import SeriesSearch from './SeriesSearch';
import TypeFilter from './TypeFilter';

const ALL = 'all';

/** The active scope's series under their average month. It opens on All, or on the param `type`. */
function SeriesListScreen({ navigation, route }) {
    const { t } = useTranslation();
    const scope = useSelector(selectScope);
    const addableTypes = useSelector(selectAddableTypes);
    const allItems = useSelector((state) => selectSeriesItems(state, scope.accountIds));
    const type = route.params?.type;
    // The editor returns with the saved `type`, which All already shows.
    const [isAllSelected, setIsAllSelected] = useState(!type);
    const [isSearching, setIsSearching] = useState(false);
    const [sortOrder, setSortOrder] = useState('date');
    const types = SERIES_TYPES.filter(
        (value) => addableTypes.includes(value) || allItems.some((item) => item.type === value),
    );
    const segment = !isAllSelected && types.includes(type) ? type : ALL;
    const items = useMemo(
        () => allItems.filter((item) => segment === ALL || item.type === segment),
        [allItems, segment],
    );
    const listProps = { sortOrder, onSortOrderChange: setSortOrder };
    const offersEverydaySpending =
        scope.account &&
        scope.account.type !== 'loan' &&
        [ALL, 'bill'].includes(segment) &&
        !hasEverydaySpending(allItems);

    function selectSegment(value) {
        setIsAllSelected(value === ALL);
        navigation.setParams({ type: value === ALL ? undefined : value });
    }

    function renderAddButton() {
        if (segment === ALL) {
            const openAddSheet = () => navigation.navigate('AddSeries');
            return <Button icon="add" label={t('common.add')} onPress={openAddSheet} />;
        }
        return (
            addableTypes.includes(segment) && (
                <Button
                    icon="add"
                    label={t(`series.types.${segment}.add`)}
                    onPress={() => navigation.navigate('SeriesEditor', { type: segment })}
                />
            )
        );
    }

    function renderEmptyState() {
        return segment === ALL ? (
            <EmptyState
                icon="list-outline"
                title={t('seriesList.empty.all')}
                description={t('seriesList.emptyDescription')}
            />
        ) : (
            <EmptyState
                icon={ENTRY_KINDS[segment].icon}
                iconColor={ENTRY_KINDS[segment].color}
                title={t(`seriesList.empty.${segment}`)}
                description={t(`addSeries.descriptions.${segment}`)}
            />
        );
    }

    return (
        <Screen
            title={t('header.incomeAndBills')}
            headerAction={
                (isSearching || allItems.length > 0) && (
                    <IconButton
                        icon={isSearching ? 'close' : 'search-outline'}
                        label={t(isSearching ? 'seriesList.closeSearch' : 'common.search')}
                        onPress={() => setIsSearching(!isSearching)}
                    />
                )
            }
            footer={!isSearching && renderAddButton()}
        >
            {isSearching ? (
                <SeriesSearch items={allItems} {...listProps} />
            ) : (
                <SeriesItemList
                    items={items}
                    countKey={`seriesList.counts.${segment}`}
                    ListHeaderComponent={
                        <View style={styles.header}>
                            {!scope.isDebt && <AverageMonthCard />}
                            <TypeFilter
                                values={[ALL, ...types]}
                                value={segment}
                                onChange={selectSegment}
                            />
                            {items.length === 0 && renderEmptyState()}
                        </View>
                    }
                    ListFooterComponent={
                        offersEverydaySpending ? <EverydaySpendingOffer /> : undefined
                    }
                    {...listProps}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.sm + SPACING.xs },
});

export default SeriesListScreen;
