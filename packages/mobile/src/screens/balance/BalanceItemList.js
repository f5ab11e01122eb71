import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../components/Icon';
import ScreenList from '../../components/layout/ScreenList';
import ListGroup from '../../components/ListGroup';
import ListGroupItem from '../../components/ListGroupItem';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { selectToday } from '../../store/sessionSlice';
import BalanceItem from './BalanceItem';
import { collapseRows } from './balanceRows';

/** The body of the sheet: `header`, the rows of `update`, and the way to find another item. */
function BalanceItemList({ update, header, onSearch }) {
    const { t } = useTranslation();
    const today = useSelector(selectToday);
    const [isExpanded, setIsExpanded] = useState(false);
    const { rows, date, touchedKeys } = update;
    const { visibleRows, hiddenRows } = collapseRows(rows, date, touchedKeys);
    const shownRows = isExpanded ? rows : visibleRows;
    const hasHiddenRows = shownRows.length < rows.length;

    function describeHiddenRows() {
        const clearedCount = hiddenRows.filter(({ isCleared }) => isCleared).length;
        const upcomingCount = hiddenRows.length - clearedCount;
        const parts = [
            clearedCount > 0 && t('balance.clearedCount', { count: clearedCount }),
            upcomingCount > 0 && t('balance.upcomingCount', { count: upcomingCount }),
        ];
        return parts.filter(Boolean).join(' · ');
    }

    return (
        <ScreenList
            data={shownRows}
            keyExtractor={(row) => row.key}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <>
                    {header}
                    {rows.length > 0 && (
                        <Section
                            title={t(
                                date === today ? 'balance.goneThrough' : 'balance.goneThroughThen',
                            )}
                            action={
                                isExpanded && {
                                    label: t('balance.showFewer'),
                                    onPress: () => setIsExpanded(false),
                                }
                            }
                            style={styles.section}
                        />
                    )}
                </>
            }
            renderItem={({ item: row, index }) => (
                <ListGroupItem
                    isFirst={index === 0}
                    isLast={index === shownRows.length - 1 && !hasHiddenRows}
                >
                    <BalanceItem row={row} update={update} />
                </ListGroupItem>
            )}
            ListFooterComponent={
                <>
                    {hasHiddenRows && (
                        <ListGroupItem isLast>
                            <ListRow
                                title={t('balance.showMore', { count: hiddenRows.length })}
                                subtitle={describeHiddenRows()}
                                trailing={<Icon name="chevron-down" size={16} />}
                                onPress={() => setIsExpanded(true)}
                            />
                        </ListGroupItem>
                    )}
                    <ListGroup style={rows.length > 0 ? styles.search : styles.loneSearch}>
                        <ListRow title={t('balance.otherItem')} hasChevron onPress={onSearch} />
                    </ListGroup>
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: 0, paddingBottom: SPACING.xs },
    section: { marginTop: SPACING.sm },
    search: { marginTop: SPACING.sm },
    loneSearch: { marginTop: SPACING.md },
});

export default BalanceItemList;
