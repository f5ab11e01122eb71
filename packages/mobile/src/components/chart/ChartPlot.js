import { Fragment, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { createSeriesPaths } from './chartGeometry';

/** The drawing of BalanceChart: grid lines, the zero line, each series and an optional marker. */
function ChartPlot({ series, axis, scale, plot, markerIndex, width, height }) {
    const { colors } = useTheme();
    const gradientId = useId();
    const zeroY = Math.min(Math.max(scale.getY(0), plot.top), plot.bottom);
    const lineEnds = { x1: plot.left, x2: plot.right };
    const markerValue = series[0].values[markerIndex];
    return (
        <Svg width={width} height={height}>
            {axis.min < 0 && (
                <Rect
                    x={plot.left}
                    y={zeroY}
                    width={plot.right - plot.left}
                    height={plot.bottom - zeroY}
                    fill={colors.negative}
                    fillOpacity={0.08}
                />
            )}
            {axis.ticks.map((tick) => (
                <Line
                    key={tick}
                    {...lineEnds}
                    y1={scale.getY(tick)}
                    y2={scale.getY(tick)}
                    stroke={tick === 0 && axis.min < 0 ? colors.textSecondary : colors.divider}
                />
            ))}
            {series.map(({ label, values, color, isDashed, hasFill }, index) => {
                const { line, area, band } = createSeriesPaths(values, scale, zeroY);
                return (
                    <Fragment key={label}>
                        {hasFill && (
                            <>
                                <Defs>
                                    <LinearGradient
                                        id={gradientId + index}
                                        gradientUnits="userSpaceOnUse"
                                        x2={0}
                                        y2={zeroY}
                                    >
                                        <Stop
                                            offset={0}
                                            stopColor={colors[color]}
                                            stopOpacity={0.32}
                                        />
                                        <Stop
                                            offset={1}
                                            stopColor={colors[color]}
                                            stopOpacity={0.02}
                                        />
                                    </LinearGradient>
                                </Defs>
                                <Path d={area} fill={`url(#${gradientId}${index})`} />
                            </>
                        )}
                        {band && <Path d={band} fill={colors[color]} fillOpacity={0.16} />}
                        <Path
                            d={line}
                            fill="none"
                            stroke={colors[color]}
                            strokeWidth={2}
                            strokeLinejoin="round"
                            strokeDasharray={isDashed ? [4, 4] : undefined}
                        />
                    </Fragment>
                );
            })}
            {markerValue !== undefined && (
                <Circle
                    cx={scale.getX(markerIndex)}
                    cy={scale.getY(markerValue)}
                    r={5}
                    fill={markerValue < 0 ? colors.negative : colors.text}
                    stroke={colors.surface}
                    strokeWidth={2}
                />
            )}
        </Svg>
    );
}

export default ChartPlot;
