import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import Surface from '../Surface';
import { INPUT_HEIGHT } from './fieldStyles';

/** The bordered row around a text input. */
function InputBox({ isFocused = false, isInvalid = false, children }) {
    const styles = useStyles();
    return (
        <Surface style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
            {children}
        </Surface>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        minHeight: INPUT_HEIGHT,
        paddingHorizontal: SPACING.md - 2,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: colors.inputBorder,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.negative },
}));

export default InputBox;
