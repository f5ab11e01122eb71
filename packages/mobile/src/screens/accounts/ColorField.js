import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { ACCOUNT_COLORS, RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The account's colour, as a row of swatches in a ListGroup. */
function ColorField({ control, name, label }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { field } = useController({ control, name });
    return (
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
            {Object.entries(ACCOUNT_COLORS).map(([colorName, color]) => (
                <Touchable
                    key={colorName}
                    role="radio"
                    aria-label={t(`accounts.colors.${colorName}`)}
                    aria-checked={color === field.value}
                    style={[
                        styles.target,
                        color === field.value && { borderColor: colors[colorName] },
                    ]}
                    onPress={() => field.onChange(color)}
                >
                    <View style={[styles.swatch, { backgroundColor: color }]}>
                        {color === field.value && <Icon name="checkmark" color="onAccent" />}
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    swatches: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        paddingVertical: SPACING.sm + SPACING.xs,
    },
    target: { padding: 3, borderRadius: RADII.pill, borderWidth: 2, borderColor: 'transparent' },
    swatch: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 34,
        height: 34,
        borderRadius: RADII.pill,
    },
});

export default ColorField;
