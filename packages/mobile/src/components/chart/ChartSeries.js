import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColor } from '../../hooks/useTheme';
import { createSeriesPaths } from './chartGeometry';

/** One series of ChartPlot: its line, over its band or a fill that fades towards `baselineY`. */
function ChartSeries({ series, scale, baselineY, isStepped }) {
    const color = useColor(series.color);
    const gradientId = useId();
    const { line, area, band } = createSeriesPaths(series, { scale, baselineY, isStepped });
    return (
        <>
            {band && <Path testID="chart-band" d={band} fill={color} fillOpacity={0.18} />}
            {series.hasFill && !band && (
                <>
                    <Defs>
                        <LinearGradient
                            id={gradientId}
                            gradientUnits="userSpaceOnUse"
                            x2={0}
                            y2={baselineY}
                        >
                            <Stop offset={0} stopColor={color} stopOpacity={0.34} />
                            <Stop offset={1} stopColor={color} stopOpacity={0.02} />
                        </LinearGradient>
                    </Defs>
                    <Path d={area} fill={`url(#${gradientId})`} />
                </>
            )}
            <Path
                d={line}
                fill="none"
                stroke={color}
                strokeWidth={series.isDashed ? 1.75 : 2}
                strokeLinejoin="round"
                strokeDasharray={series.isDashed ? [3, 3.5] : undefined}
            />
        </>
    );
}

export default ChartSeries;
