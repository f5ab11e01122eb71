import { useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FONT_FAMILIES, RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import AppText from './AppText';
import Touchable from './Touchable';

/** The segments share this percentage of the width equally, and long labels take the rest. */
const EQUAL_WIDTH_PCT = 90;

/** Returns the `{left, width}` of the segment at `index`, or null until it has been measured. */
function getThumbPosition(widths, index) {
    if (index < 0 || widths.includes(undefined)) {
        return null;
    }
    const left = widths.slice(0, index).reduce((sum, width) => sum + width, TRACK_PADDING);
    return { left, width: widths[index] };
}

/**
 * A choice among a few `options`, each `{value, label, accessibilityLabel?}`, on one line.
 * `isCompact` draws it lower and only as wide as its labels, with the same touch targets.
 */
function SegmentedControl({ label, options, value, onChange, isCompact = false, style }) {
    const styles = useStyles();
    const transitionStyle = useTransitionStyle(['left', 'width']);
    const [widthsByValue, setWidthsByValue] = useState({});
    const thumbPosition = getThumbPosition(
        options.map((option) => widthsByValue[option.value]),
        options.findIndex((option) => option.value === value),
    );
    const segmentStyle = isCompact
        ? styles.compactSegment
        : { minWidth: `${EQUAL_WIDTH_PCT / options.length}%` };
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
            <View style={[styles.track, isCompact && styles.compactTrack]} />
            {thumbPosition && (
                <Animated.View
                    style={[
                        styles.thumb,
                        isCompact && styles.compactThumb,
                        thumbPosition,
                        transitionStyle,
                    ]}
                />
            )}
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.accessibilityLabel ?? option.label}
                        aria-checked={isSelected}
                        style={[styles.segment, segmentStyle]}
                        onLayout={({ nativeEvent: { layout } }) =>
                            setWidthsByValue((widths) => ({
                                ...widths,
                                [option.value]: layout.width,
                            }))
                        }
                        onPress={() => onChange(option.value)}
                    >
                        <View
                            style={[
                                styles.content,
                                isCompact && styles.compactContent,
                                isSelected && !thumbPosition && styles.selected,
                            ]}
                        >
                            <AppText
                                variant={isCompact ? 'captionStrong' : 'link'}
                                color={isSelected ? 'text' : 'textSecondary'}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                style={[styles.label, isSelected && styles.selectedLabel]}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const TRACK_PADDING = 3;
const COMPACT_MARGIN = 7;

const useStyles = createThemedStyles(({ colors }) => ({
    group: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: TRACK_PADDING },
    track: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        borderRadius: RADII.input,
        backgroundColor: colors.raised,
    },
    compactTrack: { top: COMPACT_MARGIN, bottom: COMPACT_MARGIN },
    thumb: {
        position: 'absolute',
        top: TRACK_PADDING,
        bottom: TRACK_PADDING,
        borderRadius: RADII.input - TRACK_PADDING,
        backgroundColor: colors.selectedSegment,
    },
    compactThumb: { top: COMPACT_MARGIN + TRACK_PADDING, bottom: COMPACT_MARGIN + TRACK_PADDING },
    segment: { flexGrow: 1, flexShrink: 1, paddingVertical: TRACK_PADDING },
    compactSegment: { paddingVertical: COMPACT_MARGIN + TRACK_PADDING },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.input - TRACK_PADDING,
    },
    compactContent: { paddingHorizontal: SPACING.sm + 2 },
    selected: { backgroundColor: colors.selectedSegment },
    label: { textAlign: 'center' },
    selectedLabel: { fontFamily: FONT_FAMILIES.bold },
}));

export default SegmentedControl;
