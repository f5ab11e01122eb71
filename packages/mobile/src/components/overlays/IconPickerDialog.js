import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ITEM_ICONS } from '../../constants/itemIcons';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { isKnownIconKey } from '../../utils/iconSuggestion';
import Button from '../Button';
import Divider from '../Divider';
import ItemTile from '../ItemTile';
import Touchable from '../Touchable';
import AppDialog from './AppDialog';
import OptionRow from './OptionRow';

/** Picks a key of ITEM_ICONS for an item, or null for the icon that `name` and `type` suggest. */
function IconPickerDialog({ icon, name, type, onSelect, onDismiss }) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <AppDialog title={t('icons.title')} onDismiss={onDismiss}>
            <ScrollView role="radiogroup" aria-label={t('icons.title')}>
                <OptionRow
                    leading={<ItemTile name={name} type={type} />}
                    title={t('icons.automatic')}
                    subtitle={t('icons.automaticDetail')}
                    isSelected={!isKnownIconKey(icon)}
                    onPress={() => onSelect(null)}
                />
                <Divider />
                <View style={styles.grid}>
                    {Object.keys(ITEM_ICONS).map((key) => (
                        <Touchable
                            key={key}
                            role="radio"
                            aria-label={t(`icons.names.${key}`)}
                            aria-checked={key === icon}
                            style={[styles.cell, key === icon && styles.selected]}
                            onPress={() => onSelect(key)}
                        >
                            <ItemTile icon={key} size={40} />
                        </Touchable>
                    ))}
                </View>
            </ScrollView>
            <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        </AppDialog>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingTop: SPACING.sm,
    },
    cell: { padding: 2, borderRadius: RADII.list, borderWidth: 2, borderColor: 'transparent' },
    selected: { borderColor: colors.balanceLine },
}));

export default IconPickerDialog;
