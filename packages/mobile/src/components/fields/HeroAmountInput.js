import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
    applyOpacity,
    FONT_FAMILIES,
    FRACTION_SCALE,
    MIN_TOUCH_SIZE,
    RADII,
    SPACING,
} from '../../constants/theme';
import { useFittedFontSize } from '../../hooks/useFittedFontSize';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectLocale } from '../../store/sessionSlice';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { getCurrencyAffixes, splitTypedAmount } from './amountDisplay';
import { useTextInputProps } from './fieldStyles';

export const HERO_LINE_HEIGHT = 56;

const MINUS_SIGN = '−';
const LEADING_MINUS = /^\s*[-−]/;
const PLACEHOLDER = '0';

/**
 * A large, centred input for an amount. `hasSignControl` adds a button that toggles a leading
 * minus sign, which the iOS decimal pad lacks.
 */
function HeroAmountInput({
    value,
    currency,
    hasSignControl = false,
    onChangeText,
    onBlur,
    ...inputProps
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const sharedProps = useTextInputProps();
    const locale = useSelector(selectLocale);
    const [isFocused, setIsFocused] = useState(false);

    const sign = hasSignControl && LEADING_MINUS.test(value) ? MINUS_SIGN : '';
    const digits = sign ? value.replace(LEADING_MINUS, '') : value;
    const { prefix, suffix } = getCurrencyAffixes({ locale, currency });
    const formattedParts = isFocused ? null : splitTypedAmount(digits, { locale, currency });
    const { whole, fraction } = formattedParts ?? { whole: digits || PLACEHOLDER, fraction: '' };
    const fontSize = useFittedFontSize({
        characterCount: sign.length + (prefix ?? suffix).length + (whole + fraction).length + 1,
        maxFontSize: 42,
        inset: SPACING.xl + SPACING.lg + (hasSignControl ? MIN_TOUCH_SIZE + SPACING.md : 0),
    });
    const textStyle = [styles.text, { fontSize }, sign && styles.negative];

    return (
        <View style={[styles.row, !suffix && styles.balancedRow]}>
            {hasSignControl && (
                <Touchable
                    role="switch"
                    aria-label={t('common.belowZero')}
                    aria-checked={Boolean(sign)}
                    style={styles.signControl}
                    onPress={() => onChangeText(sign ? digits : MINUS_SIGN + digits)}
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
                    style={[textStyle, styles.line, styles.sizer, !formattedParts && styles.hidden]}
                >
                    {whole}
                    <AppText
                        color={sign ? 'negative' : 'textSecondary'}
                        style={[
                            styles.fraction,
                            styles.line,
                            { fontSize: fontSize * FRACTION_SCALE },
                        ]}
                    >
                        {fraction}
                    </AppText>
                </AppText>
                <TextInput
                    {...sharedProps}
                    placeholder={PLACEHOLDER}
                    // With this on, Android also selects all when a typed digit resizes the input.
                    selectTextOnFocus={!isFocused}
                    style={[textStyle, styles.input, formattedParts && styles.transparentText]}
                    value={digits}
                    onChangeText={(text) =>
                        onChangeText(LEADING_MINUS.test(text) ? text : sign + text)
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
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    // The padding balances the sizer's, so that the figure is centred under its label.
    balancedRow: { paddingLeft: SPACING.lg },
    signControl: {
        alignItems: 'center',
        justifyContent: 'center',
        marginRight: SPACING.sm + SPACING.xs,
        borderRadius: RADII.pill,
        backgroundColor: colors.raised,
    },
    text: { color: colors.text, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
    negative: { color: colors.negative },
    fraction: { fontFamily: FONT_FAMILIES.bold, letterSpacing: 0 },
    // The input has no line height, which on iOS would push its text below the prefix.
    line: { lineHeight: HERO_LINE_HEIGHT },
    inputFrame: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE },
    // The padding holds the next character until the frame has grown.
    sizer: { paddingRight: SPACING.lg },
    hidden: { opacity: 0 },
    suffix: { marginLeft: -SPACING.md },
    // Screen readers skip a view without opacity, so only the input's text is hidden.
    transparentText: { color: applyOpacity(colors.text, 0) },
    input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
}));

export default HeroAmountInput;
