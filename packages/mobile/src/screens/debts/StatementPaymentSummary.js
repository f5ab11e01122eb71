import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HeroAmount from '../../components/HeroAmount';
import { SPACING } from '../../constants/theme';

/** Stands in for the amount field of a statement payment, whose `next` amount is computed. */
function StatementPaymentSummary({ next, currency }) {
    const { t } = useTranslation();
    const label = t('debts.dashboard.nextPayment');
    return (
        <View style={styles.summary}>
            {next && (
                <>
                    <AppText variant="label">{label}</AppText>
                    <HeroAmount label={label} value={next.amount} currency={currency} />
                </>
            )}
            <AppText variant="caption" style={styles.hint}>
                {t('debts.statement.editorHint')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', paddingTop: SPACING.sm },
    hint: { textAlign: 'center' },
});

export default StatementPaymentSummary;
