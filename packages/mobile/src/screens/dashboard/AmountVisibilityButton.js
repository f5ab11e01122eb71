import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import { SPACING } from '../../constants/theme';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { selectSettings } from '../../store/settingsSlice';

/** Hides or shows every amount, from the top corner of a card. */
function AmountVisibilityButton() {
    const { t } = useTranslation();
    const changeSettings = useSettingsUpdate();
    const hideAmounts = useSelector((state) => selectSettings(state).hideAmounts);
    return (
        <IconButton
            icon={hideAmounts ? 'eye-off-outline' : 'eye-outline'}
            label={t(hideAmounts ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
            color="textSecondary"
            size={20}
            style={styles.button}
            onPress={() => changeSettings({ hideAmounts: !hideAmounts })}
        />
    );
}

const styles = StyleSheet.create({
    button: { position: 'absolute', top: SPACING.xs, right: SPACING.xs + 2 },
});

export default AmountVisibilityButton;
