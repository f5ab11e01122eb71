import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
    applyOpacity,
    COLORS,
    FONT_FAMILIES,
    MIN_TOUCH_SIZE,
    RADII,
    SPACING,
} from '../../constants/theme';
import { useFittedFontSize } from '../../hooks/useFittedFontSize';
import { selectLocale } from '../../store/sessionSlice';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { formatTypedAmount, getCurrencyAffixes } from './amountDisplay';
import FieldMessage from './FieldMessage';
import { fieldStyles, TEXT_INPUT_PROPS } from './fieldStyles';

const MINUS_SIGN = '−';
const LEADING_MINUS = /^\s*[-−]/;
const PLACEHOLDER = '0';

/**
 * The main amount of a form, as typed text. `hasSignControl` adds a button that toggles a leading
 * minus sign, which the iOS decimal pad lacks.
 */
function HeroAmountField({
    control,
    name,
    label,
    hint,
    currency,
    hasSignControl = false,
    ...inputProps
}) {
    const { t } = useTranslation();
    const locale = useSelector(selectLocale);
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const [isFocused, setIsFocused] = useState(false);
    const inputRef = useRef(null);
    useImperativeHandle(ref, () => inputRef.current);

    const sign = hasSignControl && LEADING_MINUS.test(value) ? MINUS_SIGN : '';
    const digits = sign ? value.replace(LEADING_MINUS, '') : value;
    const { prefix, suffix } = getCurrencyAffixes({ locale, currency });
    const formattedDigits = isFocused ? null : formatTypedAmount(digits, { locale, currency });
    const figure = formattedDigits ?? (digits || PLACEHOLDER);
    const fontSize = useFittedFontSize({
        characterCount: sign.length + (prefix ?? suffix).length + figure.length + 1,
        maxFontSize: 44,
        inset: SPACING.xl + SPACING.lg + (hasSignControl ? MIN_TOUCH_SIZE + SPACING.md : 0),
    });
    const textStyle = [styles.text, { fontSize }, sign && { color: COLORS.negative }];

    return (
        // The input is only as wide as its digits, so a tap anywhere on the field focuses it.
        <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.field}
            onPress={() => inputRef.current.focus()}
        >
            <AppText aria-hidden variant="label">
                {label}
            </AppText>
            <View style={[styles.row, !suffix && styles.balancedRow]}>
                {hasSignControl && (
                    <Touchable
                        role="switch"
                        aria-label={t('common.belowZero')}
                        aria-checked={Boolean(sign)}
                        style={styles.signControl}
                        onPress={() => onChange(sign ? digits : MINUS_SIGN + digits)}
                    >
                        <AppText variant="title">±</AppText>
                    </Touchable>
                )}
                <AppText aria-hidden style={[textStyle, styles.line]}>
                    {sign}
                    {prefix}
                </AppText>
                {/* A copy of the text sizes the input, which keeps the figure centred. Without the
                    focus, that copy is formatted and shows in place of the input's own text. */}
                <View style={styles.inputFrame}>
                    <AppText
                        aria-hidden
                        numberOfLines={1}
                        style={[
                            textStyle,
                            styles.line,
                            styles.sizer,
                            !formattedDigits && styles.hidden,
                        ]}
                    >
                        {figure}
                    </AppText>
                    <TextInput
                        {...TEXT_INPUT_PROPS}
                        ref={inputRef}
                        aria-label={label}
                        inputMode="decimal"
                        placeholder={PLACEHOLDER}
                        // With this on, Android also selects all when a typed digit resizes the input.
                        selectTextOnFocus={!isFocused}
                        style={[
                            fieldStyles.input,
                            textStyle,
                            styles.input,
                            formattedDigits && styles.transparentText,
                        ]}
                        value={digits}
                        onChangeText={(text) =>
                            onChange(LEADING_MINUS.test(text) ? text : sign + text)
                        }
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => {
                            setIsFocused(false);
                            onBlur();
                        }}
                        {...inputProps}
                    />
                </View>
                {suffix && (
                    <AppText aria-hidden style={[textStyle, styles.line, styles.suffix]}>
                        {suffix}
                    </AppText>
                )}
            </View>
            <FieldMessage hint={hint} error={error} style={styles.message} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    field: { alignItems: 'center', paddingVertical: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    // The padding balances the sizer's, so that the figure is centred under its label.
    balancedRow: { paddingLeft: SPACING.lg },
    signControl: {
        alignItems: 'center',
        justifyContent: 'center',
        marginRight: SPACING.sm + SPACING.xs,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: COLORS.inputBorder,
    },
    text: { fontFamily: FONT_FAMILIES.bold },
    // The input has no line height, which on iOS would push its text below the prefix.
    line: { lineHeight: 56 },
    inputFrame: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE },
    // The padding holds the next character until the frame has grown.
    sizer: { paddingRight: SPACING.lg },
    hidden: { opacity: 0 },
    suffix: { marginLeft: -SPACING.md },
    // Screen readers skip a view without opacity, so only the input's text is hidden.
    transparentText: { color: applyOpacity(COLORS.text, 0) },
    input: { position: 'absolute', width: '100%', height: '100%' },
    message: { textAlign: 'center' },
});

export default HeroAmountField;
