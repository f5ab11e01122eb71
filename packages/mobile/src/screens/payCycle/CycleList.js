import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListNote from '../../components/timeline/ListNote';
import PeriodList from '../../components/timeline/PeriodList';
import { usePagedPeriods } from '../../components/timeline/usePagedPeriods';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPayCyclePage } from '../../store/timelineSelectors';
import CycleFooter from './CycleFooter';
import CycleHeader from './CycleHeader';
import NoCyclesState from './NoCyclesState';

const renderFooter = (cycle) => <CycleFooter cycle={cycle} />;

/** The scope's pay cycles. Only the current one shows its rows at first. */
function CycleList() {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { periods, isComplete, loadNextPage } = usePagedPeriods(selectPayCyclePage);
    const [expansionByDate, setExpansionByDate] = useState({});

    const isExpanded = useCallback(
        (cycle) => expansionByDate[cycle.fromDate] ?? cycle.isCurrent,
        [expansionByDate],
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

    const lastCycle = isComplete ? periods[periods.length - 1] : undefined;
    return (
        <PeriodList
            periods={periods}
            isExpanded={isExpanded}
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
