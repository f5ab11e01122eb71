import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HeroAmount from '../../components/HeroAmount';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AmountVisibilityButton from './AmountVisibilityButton';
import BalanceActions from './BalanceActions';
import SummaryTiles from './SummaryTiles';

/** What is left at the end of this week, and the figures that lead to it. */
function WeekSummaryCard({ summary }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { toDate, closingBalance, incoming, outgoing } = summary.week;
    const label = t('dashboard.leftAtWeekEnd', { date: formatDate(toDate) });
    const totals = {
        incoming: (
            <Amount
                testID="week-incoming"
                variant="captionStrong"
                value={incoming}
                showPlus
                color={incoming > 0 && 'income'}
            />
        ),
        outgoing: <Amount testID="week-outgoing" variant="captionStrong" value={outgoing} />,
    };
    return (
        <Card>
            <View>
                <AppText variant="label" style={styles.label}>
                    {label}
                </AppText>
                <HeroAmount
                    testID="week-closing-balance"
                    label={label}
                    value={closingBalance}
                    isBalance
                />
                <AppText variant="caption">
                    <Trans i18nKey="dashboard.weekTotals" components={totals} />
                </AppText>
            </View>
            <AmountVisibilityButton />
            <SummaryTiles summary={summary} />
            <BalanceActions />
        </Card>
    );
}

const styles = StyleSheet.create({
    label: { marginRight: SPACING.lg },
});

export default WeekSummaryCard;
