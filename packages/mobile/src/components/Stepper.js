import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import FieldMessage from './fields/FieldMessage';
import { useTextInputProps } from './fields/fieldStyles';
import IconButton from './IconButton';

const MAX_DIGIT_COUNT = 3;
const INPUT_WIDTH = 52;

/**
 * A row with a whole number between minus and plus buttons. The number can also be typed, so
 * `onChange` can receive a value outside `min` to `max`, and 0 for no digits.
 */
function Stepper({ label, value, min = 1, max, hint, error, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const sharedProps = useTextInputProps();
    const width = INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    // Local, because a Portal passes `value` on one commit late, which moves the caret.
    const [typedText, setTypedText] = useState(null);

    function typeText(text) {
        const digits = text.replace(/\D/g, '');
        setTypedText(digits);
        onChange(Number(digits));
    }

    function stepBy(step) {
        setTypedText(null);
        onChange(Math.min(Math.max(value + step, min), max));
    }

    return (
        <View>
            <View style={styles.row}>
                <AppText aria-hidden variant="row" style={styles.label}>
                    {label}
                </AppText>
                <IconButton
                    icon="remove-circle-outline"
                    size={28}
                    isRepeatable
                    color="accentText"
                    label={t('stepper.decrease', { label })}
                    disabled={value <= min}
                    onPress={() => stepBy(-1)}
                />
                <TextInput
                    {...sharedProps}
                    aria-label={label}
                    inputMode="numeric"
                    maxLength={MAX_DIGIT_COUNT}
                    selectTextOnFocus
                    value={typedText ?? String(value)}
                    style={[styles.input, error && styles.invalid, { width }]}
                    onChangeText={typeText}
                />
                <IconButton
                    icon="add-circle-outline"
                    size={28}
                    isRepeatable
                    color="accentText"
                    label={t('stepper.increase', { label })}
                    disabled={value >= max}
                    onPress={() => stepBy(1)}
                />
            </View>
            <FieldMessage hint={hint} error={error} style={styles.message} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs + 2 },
    label: { flex: 1 },
    input: {
        height: MIN_TOUCH_SIZE,
        padding: 0,
        borderRadius: RADII.input,
        backgroundColor: colors.raised,
        color: colors.text,
        fontFamily: TYPOGRAPHY.title.fontFamily,
        fontSize: TYPOGRAPHY.title.fontSize,
        textAlign: 'center',
    },
    invalid: { borderWidth: 1, borderColor: colors.negative },
    message: { paddingBottom: SPACING.sm + 2 },
}));

export default Stepper;
