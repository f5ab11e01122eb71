import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BalanceChart from '../../components/chart/BalanceChart';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/sessionSlice';
import { addDays } from '../../utils/calendar';

/** What is owed on each day from today. */
function OwedChart({ owedAmounts, height }) {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatters();
    const today = useSelector(selectToday);
    const series = useMemo(
        () => [{ label: t('debts.owed'), values: owedAmounts, color: 'violet', hasFill: true }],
        [owedAmounts, t],
    );
    const lastIndex = owedAmounts.length - 1;
    return (
        <BalanceChart
            fromDate={today}
            series={series}
            height={height}
            usesMonthEnds
            summary={t('debts.chartSummary', {
                first: formatMoney(owedAmounts[0]),
                last: formatMoney(owedAmounts[lastIndex]),
                date: formatDate(addDays(today, lastIndex), 'monthDayYear'),
            })}
        />
    );
}

export default OwedChart;
