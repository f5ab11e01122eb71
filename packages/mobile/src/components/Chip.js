import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pill-shaped control, filled while `isSelected`. */
function Chip({ label, icon, isSelected = false, ...props }) {
    return (
        <Touchable
            aria-label={label}
            style={[styles.chip, isSelected && styles.selected]}
            {...props}
        >
            {icon && (
                <Icon name={icon} size={16} color={isSelected ? COLORS.onAccent : undefined} />
            )}
            <AppText variant="row" color={isSelected && COLORS.onAccent} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs + 2,
        maxWidth: '100%',
        paddingHorizontal: SPACING.md - 2,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: COLORS.inputBorder,
    },
    selected: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
    label: { flexShrink: 1, fontSize: 14 },
});

export default Chip;
