import { StyleSheet, Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { useFormatters } from '../hooks/useFormatters';
import AppText from './AppText';

/** Horizontal space that the screen's margins and a card's padding take. */
const CARD_INSET = 76;

/** The main figure of a card, with smaller decimals. It shrinks to stay on one line. */
function HeroAmount({
    value,
    currency,
    showPlus,
    isBalance = false,
    maxFontSize = TYPOGRAPHY.hero.fontSize,
    ...textProps
}) {
    const { whole, fraction } = useFormatters().splitMoney(value, { currency, showPlus });
    const fontSize = useFittedFontSize({
        characterCount: whole.length + fraction.length,
        maxFontSize,
        inset: CARD_INSET,
    });
    const isNegative = isBalance && value < 0;
    return (
        <AppText
            variant="hero"
            color={isNegative && COLORS.negative}
            style={[styles.amount, { fontSize, lineHeight: maxFontSize * 1.2 }]}
            {...textProps}
        >
            {whole}
            <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[{ fontSize: fontSize * 0.6 }, !isNegative && styles.fraction]}
            >
                {fraction}
            </Text>
        </AppText>
    );
}

const styles = StyleSheet.create({
    amount: { fontVariant: ['tabular-nums'] },
    fraction: { color: COLORS.textSecondary },
});

export default HeroAmount;
