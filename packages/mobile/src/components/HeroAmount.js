import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { FRACTION_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useChangeAnnouncement } from '../hooks/useAnnouncement';
import { useBalanceColor } from '../hooks/useBalanceColor';
import { useChangeMotion } from '../hooks/useChangeMotion';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { useFormatters } from '../hooks/useFormatters';
import AppText from './AppText';

/** Horizontal space that the screen's margins and a card's padding take. */
const CARD_INSET = 76;

const AnimatedText = Animated.createAnimatedComponent(AppText);

/**
 * The main figure of a card, with smaller decimals. It shrinks to stay on one line. Screen readers
 * announce a new value after `label`, the text that the card shows with it.
 */
function HeroAmount({
    label,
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
    const getBalanceColor = useBalanceColor();
    const balanceColor = isBalance && getBalanceColor(value);
    const motionStyle = useChangeMotion(whole + fraction);
    useChangeAnnouncement([label, whole + fraction].filter(Boolean).join(', '));
    return (
        <AnimatedText
            variant="hero"
            color={balanceColor}
            style={[styles.amount, { fontSize, lineHeight }, motionStyle]}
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
        </AnimatedText>
    );
}

const styles = StyleSheet.create({
    amount: { fontVariant: ['tabular-nums'] },
    fraction: { letterSpacing: 0 },
});

export default HeroAmount;
