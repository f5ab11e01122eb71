import { View } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** The segments share this percentage of the width equally, and long labels take the rest. */
const EQUAL_WIDTH_PCT = 90;

/**
 * A choice among a few `options`, each `{value, label, accessibilityLabel?}`, on one line.
 * `isCompact` draws it lower and only as wide as its labels, with the same touch targets.
 */
function SegmentedControl({ label, options, value, onChange, isCompact = false, style }) {
    const styles = useStyles();
    const segmentStyle = isCompact
        ? styles.compactSegment
        : { minWidth: `${EQUAL_WIDTH_PCT / options.length}%` };
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
            <View style={[styles.track, isCompact && styles.compactTrack]} />
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.accessibilityLabel ?? option.label}
                        aria-checked={isSelected}
                        style={[styles.segment, segmentStyle]}
                        onPress={() => onChange(option.value)}
                    >
                        <View
                            style={[
                                styles.content,
                                isCompact && styles.compactContent,
                                isSelected && styles.selected,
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
