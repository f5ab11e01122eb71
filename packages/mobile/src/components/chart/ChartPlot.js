import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { getBalanceColor } from '../getBalanceColor';
import ChartSeries from './ChartSeries';

/** The drawing of BalanceChart: the grid, zero and minimum lines, each series, and the dots. */
function ChartPlot({ data, axis, scale, plot, minimum, paydays, markerDate, width, height }) {
    const { colors } = useTheme();
    const baselineY = Math.min(Math.max(scale.getY(0), plot.top), plot.bottom);
    const { values } = data.series[0];
    const markerIndex = markerDate && data.getIndex(markerDate);
    const paydayIndexes = data.isMonthly ? [] : [...new Set(paydays.map(data.getIndex))];

    const getLineProps = (value) => ({
        x1: plot.left,
        x2: plot.right,
        y1: scale.getY(value),
        y2: scale.getY(value),
    });
    const renderDot = (index, dotProps) =>
        values[index] !== undefined && (
            <Circle
                key={index}
                cx={scale.getX(index)}
                cy={scale.getY(values[index])}
                stroke={colors.surface}
                strokeWidth={1.5}
                {...dotProps}
            />
        );

    return (
        <Svg width={width} height={height}>
            {axis.min < 0 && (
                <Rect
                    x={plot.left}
                    y={baselineY}
                    width={plot.right - plot.left}
                    height={plot.bottom - baselineY}
                    fill={colors.negative}
                    fillOpacity={0.08}
                />
            )}
            {axis.ticks.map((tick) => (
                <Line
                    key={tick}
                    {...getLineProps(tick)}
                    stroke={tick === 0 && axis.min < 0 ? colors.inputBorder : colors.divider}
                />
            ))}
            {minimum !== 0 && (
                <Line
                    testID="chart-minimum"
                    {...getLineProps(minimum)}
                    stroke={colors.warning}
                    strokeWidth={1.25}
                    strokeLinecap="round"
                    strokeDasharray={[1, 4.5]}
                />
            )}
            {data.series.map((series) => (
                <ChartSeries
                    key={series.label}
                    {...{ series, scale, baselineY }}
                    isStepped={!data.isMonthly}
                />
            ))}
            {paydayIndexes.map((index) =>
                renderDot(index, { testID: 'chart-payday', r: 3.5, fill: colors.income }),
            )}
            {renderDot(markerIndex, {
                testID: 'chart-marker',
                r: 4.75,
                fill: colors[getBalanceColor(values[markerIndex], minimum) ?? 'text'],
            })}
        </Svg>
    );
}

export default ChartPlot;
