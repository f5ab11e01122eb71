import { memo, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { countDaysBetween } from '../../utils/calendar';
import AppText from '../AppText';
import { createScale, createValueAxis, findExtent } from './chartGeometry';
import ChartPlot from './ChartPlot';
import ChartReadout from './ChartReadout';
import DateAxis from './DateAxis';
import TickLabel from './TickLabel';

const LABEL_HEIGHT = TYPOGRAPHY.small.lineHeight;
const LABEL_CHARACTER_WIDTH = 7;
const TICK_SPACING = 36;
/** Room around the plot for a dot, and for half of a tick label. */
const PLOT_INSET = LABEL_HEIGHT / 2;

/**
 * A chart of daily amounts from `fromDate`. Each of `series` is `{label, values, color, isDashed?,
 * hasFill?}`, with one value per day and the name of a theme colour. `height` includes the date
 * labels, `summary` is the text for screen readers, and `markerDate` puts a dot on
 * the first series.
 */
function BalanceChart({ fromDate, series, height, summary, markerDate, currency }) {
    const { t } = useTranslation();
    const { formatCompactMoney } = useFormatters();
    const [width, setWidth] = useState(0);
    const chartRef = useRef(null);
    // onLayout follows the first paint, which would then lack the plot.
    useLayoutEffect(() => setWidth(chartRef.current?.clientWidth ?? 0), []);

    const extent = findExtent(series.map(({ values }) => values));
    if (!extent) {
        return (
            <View style={[styles.overflow, { height }]}>
                <AppText variant="caption">{t('common.amountTooLarge')}</AppText>
            </View>
        );
    }

    const valueCount = series[0].values.length;
    const plotHeight = height - LABEL_HEIGHT;
    const axis = createValueAxis(extent, Math.max(Math.floor(plotHeight / TICK_SPACING), 2));
    const tickTexts = axis.ticks.map((tick) => formatCompactMoney(tick, { currency }));
    const plot = {
        left:
            Math.max(...tickTexts.map(({ length }) => length)) * LABEL_CHARACTER_WIDTH + SPACING.sm,
        right: width - PLOT_INSET,
        top: PLOT_INSET,
        bottom: plotHeight - PLOT_INSET,
    };
    const scale = createScale(axis, valueCount, plot);

    return (
        <View
            ref={chartRef}
            accessible
            role="img"
            aria-label={summary}
            onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
        >
            <View style={{ height: plotHeight }}>
                {axis.ticks.map((tick, index) => (
                    <TickLabel key={tick} style={[styles.tick, { top: scale.getY(tick) }]}>
                        {tickTexts[index]}
                    </TickLabel>
                ))}
                {width > 0 && (
                    <>
                        <ChartPlot
                            {...{ series, axis, scale, plot, width }}
                            height={plotHeight}
                            markerIndex={markerDate && countDaysBetween(fromDate, markerDate)}
                        />
                        <ChartReadout {...{ fromDate, series, scale, currency }} />
                    </>
                )}
            </View>
            <DateAxis
                fromDate={fromDate}
                valueCount={valueCount}
                style={{ marginLeft: plot.left }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    overflow: { alignItems: 'center', justifyContent: 'center' },
    tick: { position: 'absolute', marginTop: -LABEL_HEIGHT / 2 },
});

export default memo(BalanceChart);
