import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import Amount from '../Amount';
import AppText from '../AppText';
import LegendItem from './LegendItem';

const DOT_SIZE = 12;

/** A drag that first moves this far sideways reads the chart; up or down, it scrolls the screen. */
const HORIZONTAL_THRESHOLD = 4;
const VERTICAL_THRESHOLD = 10;

/** Covers the plot, and shows the date and the amounts under the finger, above the chart. */
function ChartReadout({ data, scale, currency }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const { formatDate } = useFormatters();
    const [index, setIndex] = useState(null);
    const gesture = useMemo(() => {
        const selectIndex = ({ x }) => setIndex(scale.getIndex(x));
        return Gesture.Pan()
            .withTestId('chart-readout')
            .runOnJS(true)
            .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
            .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD])
            .onBegin(selectIndex)
            .onUpdate(selectIndex)
            .onFinalize(() => setIndex(null));
    }, [scale]);
    const { series, isMonthly, getDate } = data;
    const valueCount = series[0].values.length;
    const describeBucket = () =>
        isMonthly
            ? t(data.isMonthlyLowest ? 'chart.lowestInMonth' : 'chart.endOfMonth', {
                  month: formatDate(getDate(index), 'monthYear'),
              })
            : formatDate(getDate(index));

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                {index !== null && index < valueCount && (
                    <>
                        <View style={[styles.cursor, { left: scale.getX(index) }]} />
                        {series.map(({ label, values, color }) => (
                            <View
                                key={label}
                                style={[
                                    styles.dot,
                                    {
                                        left: scale.getX(index),
                                        top: scale.getY(values[index]),
                                        backgroundColor: colors[color],
                                    },
                                ]}
                            />
                        ))}
                        {/* The spacers move the box with the finger and keep it within the chart. */}
                        <View style={styles.track}>
                            <View style={{ flexGrow: index }} />
                            <View testID="chart-readout" style={styles.box}>
                                <AppText variant="captionStrong">{describeBucket()}</AppText>
                                {series.map(
                                    ({ label, values, color, isDashed, isBalance = true }) => (
                                        <LegendItem key={label} {...{ label, color, isDashed }}>
                                            <Amount
                                                isBalance={isBalance}
                                                variant="captionStrong"
                                                value={values[index]}
                                                currency={currency}
                                                style={styles.amount}
                                            />
                                        </LegendItem>
                                    ),
                                )}
                            </View>
                            <View style={{ flexGrow: valueCount - 1 - index }} />
                        </View>
                    </>
                )}
            </View>
        </GestureDetector>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    cursor: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 1,
        backgroundColor: colors.textSecondary,
    },
    dot: {
        position: 'absolute',
        width: DOT_SIZE,
        height: DOT_SIZE,
        margin: -DOT_SIZE / 2,
        borderRadius: RADII.pill,
        borderWidth: 2,
        borderColor: colors.surface,
    },
    track: { position: 'absolute', bottom: '100%', left: 0, right: 0, flexDirection: 'row' },
    box: {
        flexShrink: 1,
        paddingHorizontal: SPACING.sm + 2,
        paddingVertical: SPACING.xs + 2,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: colors.track,
        backgroundColor: colors.raised,
    },
    amount: { marginLeft: 'auto' },
}));

export default ChartReadout;
