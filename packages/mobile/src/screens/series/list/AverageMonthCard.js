import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import HeroAmount from '../../../components/HeroAmount';
import SplitBar from '../../../components/SplitBar';
import PeriodTotals from '../../../components/timeline/PeriodTotals';
import { SPACING } from '../../../constants/theme';
import { selectScope } from '../../../store/selectors';
import { selectAverageMonth, selectIrregularSources } from '../../../store/seriesSelectors';
import { splitPay } from '../../payCycle/splitPay';

function listTotals({ income, bills, allocations, transfers }) {
    return [
        { name: 'income', value: income, color: 'income' },
        { name: 'bills', value: -bills },
        { name: 'setAside', value: -allocations, color: 'savings', isOptional: true },
        { name: 'transfers', value: transfers, color: 'transfer', isOptional: true },
    ].map((total) => ({
        ...total,
        name: `average-${total.name}`,
        labelKey: `seriesList.average.${total.name}`,
    }));
}

/** In the bar, transfers count as pay when more comes in than goes out, and otherwise as bills. */
function splitIncome({ income, bills, allocations, transfers, leftOver }) {
    return splitPay({
        pay: income + Math.max(transfers, 0),
        bills: bills - Math.min(transfers, 0),
        allocations,
        leftOver,
    });
}

/** What the active scope's repeating series leave in an average month, or in the next 12. */
function AverageMonthCard() {
    const { t } = useTranslation();
    const average = useSelector((state) =>
        selectAverageMonth(state, selectScope(state).accountIds),
    );
    const hasIrregularIncome = useSelector((state) => selectIrregularSources(state).length > 0);
    const [period, setPeriod] = useState('month');
    const otherPeriod = period === 'month' ? 'year' : 'month';
    const totals = average[period];
    const title = t(`seriesList.average.title.${period}`);

    if (Object.values(average.year).every((amount) => amount === 0)) {
        return null;
    }
    return (
        <Card>
            <View>
                <View style={styles.header}>
                    <AppText role="heading" variant="label" style={styles.title}>
                        {title}
                    </AppText>
                    <Button
                        variant="link"
                        label={t(`seriesList.average.switchTo.${otherPeriod}`)}
                        onPress={() => setPeriod(otherPeriod)}
                    />
                </View>
                <HeroAmount
                    label={title}
                    value={totals.leftOver}
                    maxFontSize={34}
                    testID="average-left"
                />
                <AppText variant="caption">
                    {t('seriesList.average.left', {
                        context: totals.transfers === 0 ? undefined : 'transfers',
                    })}
                </AppText>
            </View>
            <SplitBar segments={splitIncome(totals)} />
            <PeriodTotals totals={listTotals(totals)} />
            {hasIrregularIncome && (
                <AppText variant="caption">{t('seriesList.average.irregularNote')}</AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    // The link's touch target is taller than the line, and extends into the card's padding.
    header: {
        zIndex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        marginVertical: -(SPACING.md - 2),
    },
    title: { flex: 1 },
});

export default AverageMonthCard;
