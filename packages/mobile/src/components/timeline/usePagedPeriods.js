import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

/**
 * Reads periods one page at a time. `selectPage(state, pageIndex)` must return a memoized array,
 * which is empty after the last page.
 */
export function usePagedPeriods(selectPage) {
    const [pageCount, setPageCount] = useState(1);
    const pages = useSelector(
        (state) => Array.from({ length: pageCount }, (_, index) => selectPage(state, index)),
        shallowEqual,
    );
    const periods = useMemo(() => pages.flat(), [pages]);
    const isComplete = pages[pageCount - 1].length === 0;

    function loadNextPage() {
        if (!isComplete) {
            setPageCount(pageCount + 1);
        }
    }

    return { periods, isComplete, loadNextPage };
}
