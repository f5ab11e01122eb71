import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Amount from '../../components/Amount';
import EmptyState from '../../components/EmptyState';
import Input from '../../components/fields/Input';
import ItemTile from '../../components/ItemTile';
import ScreenList from '../../components/layout/ScreenList';
import ListGroupItem from '../../components/ListGroupItem';
import ListRow from '../../components/ListRow';
import OverlaySheet from '../../components/overlays/OverlaySheet';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { listOtherReconciliationItems } from '../../records';
import { listCandidates } from './balanceRows';

const TIMINGS = ['late', 'early'];

/** Finds an item that `update` should list as late or early. */
function OtherItemSheet({ update, onDismiss }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { height } = useWindowDimensions();
    const [timing, setTiming] = useState('late');
    const [query, setQuery] = useState('');
    const { records, accountId, date, currency, rows } = update;
    const otherItems = useMemo(
        () => listOtherReconciliationItems(records, { accountId, date }),
        [records, accountId, date],
    );
    const candidates = useMemo(
        () => listCandidates(rows, otherItems, { date, timing }),
        [rows, otherItems, date, timing],
    );
    const searchText = query.trim().toLowerCase();
    const matches = candidates.filter(({ name }) => name.toLowerCase().includes(searchText));

    function selectItem(item) {
        update.markItem(item);
        onDismiss();
    }

    return (
        <OverlaySheet title={t('balance.otherItem')} onDismiss={onDismiss}>
            <View style={styles.controls}>
                <SegmentedControl
                    label={t('balance.lateOrEarly')}
                    options={TIMINGS.map((value) => ({
                        value,
                        label: t(`balance.search.${value}.label`),
                    }))}
                    value={timing}
                    onChange={setTiming}
                />
                {/* Uncontrolled, because a Portal passes `value` on one commit late. */}
                <Input
                    aria-label={t('common.search')}
                    placeholder={t('common.search')}
                    autoCorrect={false}
                    onChangeText={setQuery}
                />
            </View>
            <ScreenList
                key={timing}
                data={matches}
                keyExtractor={(item) => item.key}
                // The sheet keeps its full height, so the search field stays in place.
                style={{ height }}
                ListEmptyComponent={
                    <EmptyState
                        icon={searchText ? 'search-outline' : 'calendar-outline'}
                        title={t(
                            searchText ? 'common.noMatches' : `balance.search.${timing}.empty`,
                        )}
                    />
                }
                renderItem={({ item, index }) => (
                    <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
                        <ListRow
                            leading={
                                <ItemTile icon={item.icon} name={item.name} type={item.type} />
                            }
                            title={item.name}
                            subtitle={formatDate(item.date)}
                            trailing={
                                <Amount
                                    value={item.signedAmount}
                                    currency={currency}
                                    showPlus
                                    color={item.signedAmount > 0 && 'income'}
                                />
                            }
                            onPress={() => selectItem(item)}
                        />
                    </ListGroupItem>
                )}
            />
        </OverlaySheet>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

export default OtherItemSheet;
