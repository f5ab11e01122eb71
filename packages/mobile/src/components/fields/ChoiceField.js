import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Chip from '../Chip';
import Field from './Field';

/** A form value chosen from chips, one per `{value, label}` option. `children` follow the chips. */
function ChoiceField({ control, name, label, hint, options, children }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <Field label={label} hint={hint} error={fieldState.error}>
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        role="radio"
                        aria-checked={option.value === field.value}
                        label={option.label}
                        isSelected={option.value === field.value}
                        onPress={() => field.onChange(option.value)}
                    />
                ))}
                {children}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChoiceField;
