import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';

import { selectToday } from '../../store/sessionSlice';
import ScreenList from '../layout/ScreenList';
import CardSlice from './CardSlice';
import EntryRow from './EntryRow';

/** Items per render pass, which keeps each pass short on a slow phone. */
const BATCH_SIZE = 7;

function listCardItems(period, hasRows) {
    const createItem = (part, id, entry) => ({
        key: `${period.fromDate}/${id}`,
        part,
        period,
        entry,
    });
    const rows = hasRows ? period.entries.map((entry) => createItem('row', entry.id, entry)) : [];
    return [createItem('header', 'header'), ...rows, createItem('footer', 'footer')];
}

/**
 * A list of period cards, virtualized by row because one period can hold hundreds of entries.
 * `renderHeader`, `renderFooter` and `isExpanded` take a period and must keep their identity between
 * renders. Without `isExpanded` every card shows its rows.
 */
function PeriodList({ periods, renderHeader, renderFooter, isExpanded, ...listProps }) {
    const today = useSelector(selectToday);
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const items = useMemo(
        () => periods.flatMap((period) => listCardItems(period, isExpanded?.(period) ?? true)),
        [periods, isExpanded],
    );

    const renderItem = useCallback(
        ({ item: { part, period, entry } }) => (
            <CardSlice
                part={part}
                isHighlighted={period.fromDate <= today && today <= period.toDate}
                testID={`period/${period.fromDate}/${period.toDate}/${part}`}
            >
                {part === 'header' && renderHeader(period)}
                {part === 'row' && <EntryRow entry={entry} />}
                {part === 'footer' && renderFooter(period)}
            </CardSlice>
        ),
        [renderHeader, renderFooter, today],
    );

    return (
        <ScreenList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            strictMode
            initialNumToRender={BATCH_SIZE}
            maxToRenderPerBatch={BATCH_SIZE}
            onEndReachedThreshold={2}
            {...listProps}
        />
    );
}

export default PeriodList;
