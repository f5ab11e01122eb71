import { StyleSheet } from 'react-native';

import { FRACTION_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { useFormatters } from '../hooks/useFormatters';
import AppText from './AppText';
import { getBalanceColor } from './getBalanceColor';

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
    const lineHeight = maxFontSize * 1.2;
    const balanceColor = isBalance && getBalanceColor(value);
    return (
        <AppText
            variant="hero"
            color={balanceColor}
            style={[styles.amount, { fontSize, lineHeight }]}
            {...textProps}
        >
            {whole}
            <AppText
                variant="hero"
                color={balanceColor || 'textSecondary'}
                style={[
                    styles.amount,
                    styles.fraction,
                    { fontSize: fontSize * FRACTION_SCALE, lineHeight },
                ]}
            >
                {fraction}
            </AppText>
        </AppText>
    );
}

const styles = StyleSheet.create({
    amount: { fontVariant: ['tabular-nums'] },
    fraction: { letterSpacing: 0 },
});

export default HeroAmount;
