import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isKnownIconKey, resolveIconKey } from '../../utils/iconSuggestion';
import ItemTile from '../ItemTile';
import IconPickerDialog from '../overlays/IconPickerDialog';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';
import { INPUT_HEIGHT } from './fieldStyles';
import Input from './Input';

/**
 * The form values `name` and `icon` of an item of `type`. While `icon` is null the tile follows the
 * typed name, and a tap on the tile opens the picker. An item that stores no icon sets
 * `hasIconPicker` to false. Other props go to the input.
 */
function IconNameField({ control, type, label, hint, hasIconPicker = true, ...inputProps }) {
    const { t } = useTranslation();
    const {
        field: { ref, value: name, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name: 'name' });
    const {
        field: { value: icon, onChange: onIconChange },
    } = useController({ control, name: 'icon' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const item = { icon, name, type };
    const tile = <ItemTile {...item} size={INPUT_HEIGHT} />;
    const tileLabel = t(isKnownIconKey(icon) ? 'icons.change' : 'icons.changeAutomatic', {
        name: t(`icons.names.${resolveIconKey(item)}`),
    });

    function selectIcon(iconKey) {
        setIsPickerOpen(false);
        onIconChange(iconKey);
    }

    return (
        <View style={styles.field}>
            {hasIconPicker ? (
                <Touchable aria-label={tileLabel} onPress={() => setIsPickerOpen(true)}>
                    {tile}
                </Touchable>
            ) : (
                tile
            )}
            <View style={styles.input}>
                <Input
                    ref={ref}
                    aria-label={label}
                    placeholder={label}
                    isInvalid={Boolean(error)}
                    value={name}
                    onChangeText={onChange}
                    onBlur={onBlur}
                    {...inputProps}
                />
                <FieldMessage hint={hint} error={error} style={styles.message} />
            </View>
            {isPickerOpen && (
                <IconPickerDialog
                    {...item}
                    onSelect={selectIcon}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    input: { flex: 1, gap: SPACING.xs + 2 },
    message: { paddingHorizontal: SPACING.xs },
});

export default IconNameField;
