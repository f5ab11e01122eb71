import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import AmountField from '../../components/fields/AmountField';
import { SPACING } from '../../constants/theme';

/** The field under a BalanceRow that corrects its amount. `name` is that of the form value. */
function AmountCorrection({ row, onSkip, onDone, ...fieldProps }) {
    const { t } = useTranslation();
    return (
        <View>
            <AmountField
                label={t('balance.actualAmount')}
                aria-label={`${t('balance.actualAmount')}, ${row.name}`}
                hint={t('balance.correctionHint', { context: row.type })}
                returnKeyType="done"
                onSubmitEditing={onDone}
                {...fieldProps}
            />
            <View style={styles.actions}>
                <Button variant="link" label={t('balance.skip')} onPress={onSkip} />
                <Button variant="link" label={t('common.done')} onPress={onDone} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
});

export default AmountCorrection;
