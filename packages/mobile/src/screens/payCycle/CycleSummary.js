import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HeroAmount from '../../components/HeroAmount';
import SplitBar from '../../components/SplitBar';
import Stat from '../../components/Stat';
import { SPACING } from '../../constants/theme';

/** What is left of a cycle's pay, and where the rest goes. */
function CycleSummary({ cycle }) {
    const { t } = useTranslation();
    const stats = [
        { name: 'pay', value: cycle.pay, color: 'income' },
        { name: 'bills', value: -cycle.bills, color: 'text' },
        { name: 'setAside', value: -cycle.allocations, color: 'savings' },
    ];
    if (cycle.transfers !== 0) {
        stats.push({ name: 'transfers', value: cycle.transfers, color: 'transfer' });
    }
    return (
        <View style={styles.summary}>
            <View accessible>
                <AppText variant="label">{t('payCycle.leftOver')}</AppText>
                <HeroAmount value={cycle.leftOver} maxFontSize={32} testID="leftOver" />
            </View>
            <SplitBar
                segments={[
                    { amount: cycle.bills, color: 'textSecondary' },
                    { amount: cycle.allocations, color: 'savings' },
                    { amount: cycle.leftOver, color: 'income' },
                ]}
            />
            <View style={styles.stats}>
                {stats.map(({ name, value, color }) => (
                    <Stat
                        key={name}
                        label={t(`payCycle.${name}`)}
                        value={value}
                        color={color}
                        showPlus
                        style={styles.stat}
                        testID={name}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.sm, paddingBottom: 2 },
    stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
    stat: { flexGrow: 1, maxWidth: '100%' },
});

export default CycleSummary;
