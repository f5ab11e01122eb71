import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import Input from '../../../components/fields/Input';
import { SPACING } from '../../../constants/theme';
import SeriesItemList from './SeriesItemList';

/** A search input above those of `items` whose name matches. Other props go to SeriesItemList. */
function SeriesSearch({ items, ...listProps }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const searchText = useDeferredValue(query).trim().toLowerCase();
    const matchingItems = useMemo(
        () => items.filter(({ name }) => name.toLowerCase().includes(searchText)),
        [items, searchText],
    );
    return (
        <>
            <View style={styles.search}>
                <Input
                    aria-label={t('common.search')}
                    placeholder={t('seriesList.searchPlaceholder')}
                    autoFocus
                    autoCorrect={false}
                    returnKeyType="search"
                    value={query}
                    onChangeText={setQuery}
                />
            </View>
            <SeriesItemList
                items={matchingItems}
                countKey="seriesList.counts.all"
                keyboardDismissMode="on-drag"
                ListEmptyComponent={
                    <EmptyState icon="search-outline" title={t('common.noMatches')} />
                }
                {...listProps}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});

export default SeriesSearch;
