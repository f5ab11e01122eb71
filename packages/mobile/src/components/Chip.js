import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A small filled control, tinted and outlined while `isSelected`. */
function Chip({ label, icon, isSelected = false, style, labelStyle, ...props }) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            style={[styles.chip, isSelected && styles.selected, style]}
            {...props}
        >
            {icon && <Icon name={icon} size={16} color={isSelected ? 'text' : 'textSecondary'} />}
            <AppText variant="link" color="text" style={[styles.label, labelStyle]}>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs + 2,
        maxWidth: '100%',
        paddingHorizontal: SPACING.sm + SPACING.xs,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: colors.raised,
        backgroundColor: colors.raised,
    },
    selected: { borderColor: colors.balanceLine, backgroundColor: colors.accentTint },
    label: { flexShrink: 1 },
}));

export default Chip;
