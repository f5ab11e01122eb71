import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import { createChartData } from './chartData';
import { createScale, createValueAxis, findExtent } from './chartGeometry';
import ChartPlot from './ChartPlot';
import ChartReadout from './ChartReadout';
import DateAxis from './DateAxis';
import TickLabel, { TICK_LABEL_HEIGHT } from './TickLabel';
import ValueAxis from './ValueAxis';

const TICK_SPACING = 36;
/** Room around the plot for a dot, and for half of a tick label. */
const PLOT_INSET = TICK_LABEL_HEIGHT / 2;
const CAPTION_HEIGHT = TICK_LABEL_HEIGHT + SPACING.xs;

/**
 * A chart of daily amounts from `fromDate`. Each of `series` is `{label, values, color, isDashed?,
 * hasFill?, isBalance? (default true)}`, with one value per day and the name of a theme colour.
 * `height` includes the labels, and `summary` is the text for screen readers. A `minimum` other
 * than zero is a dotted line.
 * `paydays` and `markerDate`, the date of the lowest point, put dots on the first series.
 * A long range draws each month's lowest value, or with `usesMonthEnds` its last.
 */
function BalanceChart({
    fromDate,
    series,
    height,
    summary,
    currency,
    minimum = 0,
    paydays = [],
    markerDate,
    usesMonthEnds = false,
}) {
    const { t } = useTranslation();
    const data = useMemo(
        () => createChartData(fromDate, series, usesMonthEnds),
        [fromDate, series, usesMonthEnds],
    );
    const [width, setWidth] = useState(0);
    const plotRef = useRef(null);
    // onLayout follows the first paint, which would then lack the plot. New data can change the
    // width of the value labels.
    useLayoutEffect(() => setWidth((current) => plotRef.current?.clientWidth ?? current), [data]);

    const drawnValues = data.series.flatMap(({ values, highs = [] }) => [...values, ...highs]);
    const extent = findExtent(minimum === 0 ? drawnValues : [...drawnValues, minimum]);
    if (!extent) {
        return (
            <View style={[styles.overflow, { height }]}>
                <AppText variant="caption">{t('common.amountTooLarge')}</AppText>
            </View>
        );
    }

    const plotHeight = height - TICK_LABEL_HEIGHT - (data.isMonthlyLowest ? CAPTION_HEIGHT : 0);
    const axis = createValueAxis(extent, Math.max(Math.floor(plotHeight / TICK_SPACING), 2));
    const plot = {
        left: PLOT_INSET,
        right: width - PLOT_INSET,
        top: PLOT_INSET,
        bottom: plotHeight - PLOT_INSET,
    };
    const scale = createScale(axis, data.series[0].values.length, plot);

    return (
        <View accessible role="img" aria-label={summary} style={[styles.chart, { height }]}>
            <ValueAxis ticks={axis.ticks} scale={scale} currency={currency} />
            <View style={styles.body}>
                <View
                    ref={plotRef}
                    testID="chart-plot"
                    style={{ height: plotHeight }}
                    onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
                >
                    {width > 0 && (
                        <>
                            <ChartPlot
                                {...{ data, axis, scale, plot, minimum, paydays, markerDate }}
                                width={width}
                                height={plotHeight}
                            />
                            <ChartReadout {...{ data, scale, currency }} />
                        </>
                    )}
                </View>
                <DateAxis data={data} style={styles.dateAxis} />
                {data.isMonthlyLowest && (
                    <TickLabel style={styles.caption}>
                        {t(data.series[0].highs ? 'chart.rangeCaption' : 'chart.lowestCaption')}
                    </TickLabel>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    overflow: { alignItems: 'center', justifyContent: 'center' },
    // The plot's inset extends into the card's padding, so that the line ends at the content's edge.
    chart: { flexDirection: 'row', marginRight: -PLOT_INSET },
    body: { flex: 1 },
    dateAxis: { marginHorizontal: PLOT_INSET },
    caption: { marginTop: SPACING.xs, textAlign: 'center' },
});

export default memo(BalanceChart);
