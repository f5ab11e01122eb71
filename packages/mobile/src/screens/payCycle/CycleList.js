import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListNote from '../../components/timeline/ListNote';
import PeriodList from '../../components/timeline/PeriodList';
import { usePagedPeriods } from '../../components/timeline/usePagedPeriods';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/sessionSlice';
import { selectPayCyclePage } from '../../store/timelineSelectors';
import CycleFooter from './CycleFooter';
import CycleHeader from './CycleHeader';
import NoCyclesState from './NoCyclesState';

/** The rows from today on that the current cycle shows at first, after its past ones. */
const UPCOMING_ROW_COUNT = 4;

/** `isExpanded` is the user's choice. Without one, only the current cycle shows rows. */
function countVisibleRows({ entries, isCurrent }, isExpanded, today) {
    if (isExpanded === undefined && isCurrent) {
        const rowCount = entries.filter(({ date }) => date < today).length + UPCOMING_ROW_COUNT;
        // "Show 1 more" would take the room of the row that it hides.
        return entries.length > rowCount + 1 ? rowCount : entries.length;
    }
    return isExpanded ? entries.length : 0;
}

/** The scope's pay cycles. Only the current one is expanded at first. */
function CycleList() {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const { periods, isComplete, loadNextPage } = usePagedPeriods(selectPayCyclePage);
    const [expansionByDate, setExpansionByDate] = useState({});

    const isExpanded = useCallback(
        (cycle) => expansionByDate[cycle.fromDate] ?? cycle.isCurrent,
        [expansionByDate],
    );
    const getRowCount = useCallback(
        (cycle) => countVisibleRows(cycle, expansionByDate[cycle.fromDate], today),
        [expansionByDate, today],
    );
    const setExpansion = useCallback(
        (cycle, value) => setExpansionByDate((values) => ({ ...values, [cycle.fromDate]: value })),
        [],
    );
    const renderHeader = useCallback(
        (cycle) => (
            <CycleHeader cycle={cycle} isExpanded={isExpanded(cycle)} onExpand={setExpansion} />
        ),
        [isExpanded, setExpansion],
    );
    const renderFooter = useCallback(
        (cycle) =>
            isExpanded(cycle) && (
                <CycleFooter
                    cycle={cycle}
                    hiddenRowCount={cycle.entries.length - getRowCount(cycle)}
                    onExpand={setExpansion}
                />
            ),
        [isExpanded, getRowCount, setExpansion],
    );

    const lastCycle = isComplete ? periods[periods.length - 1] : undefined;
    return (
        <PeriodList
            periods={periods}
            getRowCount={getRowCount}
            hasMonthLabels
            renderHeader={renderHeader}
            renderFooter={renderFooter}
            ListEmptyComponent={NoCyclesState}
            ListFooterComponent={
                lastCycle && (
                    <ListNote>
                        {lastCycle.nextPaydayDate === null
                            ? t('payCycle.noMorePaydays')
                            : t('payCycle.forecastEnd', { date: formatDate(lastCycle.toDate) })}
                    </ListNote>
                )
            }
            testID="cycleList"
            onEndReached={loadNextPage}
        />
    );
}

export default CycleList;
