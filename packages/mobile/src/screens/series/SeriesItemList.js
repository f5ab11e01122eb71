import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Input from '../../components/fields/Input';
import ScreenList from '../../components/layout/ScreenList';
import ListGroupItem from '../../components/ListGroupItem';
import { SPACING } from '../../constants/theme';
import SeriesRow from './SeriesRow';

const MAX_ITEMS_WITHOUT_SEARCH = 10;

function filterItems(items, query) {
    const searchText = query.trim().toLowerCase();
    return items.filter(({ series }) => series.name.toLowerCase().includes(searchText));
}

/** A virtualized list of SeriesItems, with the ended ones in a group of their own. */
function SeriesItemList({ items, showsAccount }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const matchingItems = filterItems(items, query);

    function renderItem({ item, index }) {
        const isFirst = matchingItems[index - 1]?.isEnded !== item.isEnded;
        const isLast = matchingItems[index + 1]?.isEnded !== item.isEnded;
        return (
            <>
                {isFirst && item.isEnded && (
                    <AppText role="heading" variant="label" style={styles.heading}>
                        {t('series.list.ended')}
                    </AppText>
                )}
                <ListGroupItem isFirst={isFirst} isLast={isLast}>
                    <SeriesRow item={item} showsAccount={showsAccount} />
                </ListGroupItem>
            </>
        );
    }

    return (
        <>
            {(items.length > MAX_ITEMS_WITHOUT_SEARCH || query !== '') && (
                <View style={styles.search}>
                    <Input
                        aria-label={t('common.search')}
                        placeholder={t('common.search')}
                        autoCorrect={false}
                        returnKeyType="search"
                        value={query}
                        onChangeText={setQuery}
                    />
                </View>
            )}
            <ScreenList
                data={matchingItems}
                keyExtractor={({ series }) => series.id}
                keyboardDismissMode="on-drag"
                ListEmptyComponent={
                    <AppText color="textSecondary">{t('common.noMatches')}</AppText>
                }
                renderItem={renderItem}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
    heading: { paddingTop: SPACING.md + SPACING.xs, paddingBottom: SPACING.sm },
});

export default SeriesItemList;
