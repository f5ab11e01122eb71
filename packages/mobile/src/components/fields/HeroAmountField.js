import { Pressable, StyleSheet } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import AppText from '../AppText';
import FieldMessage from './FieldMessage';
import HeroAmountInput, { HERO_LINE_HEIGHT } from './HeroAmountInput';
import MaskedAmount from './MaskedAmount';
import { useAmountController } from './useAmountController';

/** The main amount of a form, as typed text. Other props go to HeroAmountInput. */
function HeroAmountField({ control, name, label, hint, ...otherInputProps }) {
    const { error, isMasked, focusInput, inputProps } = useAmountController({ control, name });
    return (
        // The input is only as wide as its digits, so a tap anywhere on the field focuses it.
        <Pressable accessible={false} style={styles.field} onPress={focusInput}>
            <AppText aria-hidden variant="label">
                {label}
            </AppText>
            {isMasked ? (
                <MaskedAmount label={label} textStyle={styles.mask} onPress={focusInput} />
            ) : (
                <HeroAmountInput aria-label={label} {...inputProps} {...otherInputProps} />
            )}
            <FieldMessage hint={hint} error={error} style={styles.message} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    field: { alignItems: 'center', paddingTop: SPACING.sm },
    mask: { ...TYPOGRAPHY.hero, lineHeight: HERO_LINE_HEIGHT },
    message: { textAlign: 'center' },
});

export default HeroAmountField;
