import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';

import { getMonthStartDate } from '../../utils/calendar';
import { useContentStyle } from '../layout/useContentStyle';
import CardSlice from './CardSlice';
import EntryRow from './EntryRow';
import MonthLabel from './MonthLabel';

/** The distance beyond the viewport within which rows are rendered. */
const DRAW_DISTANCE = 250;

/** The default follows a row, and so would scroll past the rows that an edit inserts above it. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** Items per layout pass of the first render. The default of 2 takes seven passes per screen. */
const FIRST_RENDER_PROPS = { initialDrawBatchSize: 12 };

const getItemKey = ({ key }) => key;
const getItemType = ({ part }) => part;

function listCardItems(period, rowCount, hasMonthLabels) {
    const createItem = (part, id, entry) => ({
        key: `${period.fromDate}/${id}`,
        part,
        period,
        entry,
    });
    const rows = period.entries.slice(0, rowCount).flatMap((entry, index, entries) => {
        const row = createItem('row', entry.id, entry);
        const monthDate = getMonthStartDate(entry.date);
        const isNewMonth = monthDate > (entries[index - 1]?.date ?? period.fromDate);
        return hasMonthLabels && isNewMonth ? [createItem('month', monthDate, entry), row] : [row];
    });
    return [createItem('header', 'header'), ...rows, createItem('footer', 'footer')];
}

/**
 * A list of period cards, virtualized by row because one period can hold hundreds of entries. It
 * recycles rows and skips those that a fling passes, so no item may keep state of its own.
 *
 * `renderHeader`, `renderFooter` and `getRowCount` take a period and must keep their identity between
 * renders. Without `getRowCount` every card shows all its rows. `hasMonthLabels` names the month
 * above the row at which it changes.
 */
function PeriodList({
    periods,
    renderHeader,
    renderFooter,
    getRowCount,
    hasMonthLabels,
    ...listProps
}) {
    const contentStyle = useContentStyle();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const items = useMemo(
        () =>
            periods.flatMap((period) =>
                listCardItems(period, getRowCount?.(period), hasMonthLabels),
            ),
        [periods, getRowCount, hasMonthLabels],
    );

    const renderItem = useCallback(
        ({ item: { part, period, entry } }) => (
            <CardSlice part={part} testID={`period/${period.fromDate}/${period.toDate}/${part}`}>
                {part === 'header' && renderHeader(period)}
                {part === 'month' && <MonthLabel date={entry.date} />}
                {part === 'row' && <EntryRow entry={entry} />}
                {part === 'footer' && renderFooter(period)}
            </CardSlice>
        ),
        [renderHeader, renderFooter],
    );

    return (
        <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            contentContainerStyle={contentStyle}
            overrideProps={FIRST_RENDER_PROPS}
            drawDistance={DRAW_DISTANCE}
            maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
            onEndReachedThreshold={2}
            {...listProps}
        />
    );
}

export default PeriodList;
