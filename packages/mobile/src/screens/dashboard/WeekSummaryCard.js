import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import HeroAmount from '../../components/HeroAmount';
import IconButton from '../../components/IconButton';
import Stat from '../../components/Stat';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import BalanceActions from './BalanceActions';

/** What is left at the end of this week, and the figures that lead to it. */
function WeekSummaryCard({ summary }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const changeSettings = useSettingsUpdate();
    const hideAmounts = useSelector((state) => selectSettings(state).hideAmounts);
    const today = useSelector(selectToday);
    const { week, todayBalance, lowestBeforePayday } = summary;
    const { firstNegativeDate } = summary.projection;
    return (
        <Card>
            <View>
                <AppText variant="label" style={styles.label}>
                    {t('dashboard.leftAtWeekEnd', { date: formatDate(week.toDate) })}
                </AppText>
                <HeroAmount testID="week-closing-balance" value={week.closingBalance} isBalance />
            </View>
            <IconButton
                icon={hideAmounts ? 'eye-off-outline' : 'eye-outline'}
                label={t(hideAmounts ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
                size={20}
                style={styles.visibilityButton}
                onPress={() => changeSettings({ hideAmounts: !hideAmounts })}
            />
            <View style={styles.stats}>
                <Stat
                    testID="week-incoming"
                    label={t('dashboard.comingIn')}
                    value={week.incoming}
                    showPlus
                    color={week.incoming > 0 && 'income'}
                    style={styles.stat}
                />
                <Stat
                    testID="week-outgoing"
                    label={t('dashboard.goingOut')}
                    value={0 - week.outgoing}
                    style={styles.stat}
                />
                <Stat
                    testID="today-balance"
                    label={t('dashboard.today')}
                    value={todayBalance}
                    isBalance
                    style={styles.stat}
                />
            </View>
            {lowestBeforePayday && (
                <>
                    <Divider />
                    <View accessible testID="lowest-before-payday" style={styles.lowest}>
                        <AppText variant="caption">{t('dashboard.lowestBeforePayday')}</AppText>
                        <AppText variant="caption">
                            <Amount variant="strong" value={lowestBeforePayday.balance} isBalance />{' '}
                            {lowestBeforePayday.date === today
                                ? t('calendar.today')
                                : t('dashboard.onDate', {
                                      date: formatDate(lowestBeforePayday.date),
                                  })}
                        </AppText>
                    </View>
                </>
            )}
            {firstNegativeDate && (
                <Banner
                    icon="trending-down"
                    color="negative"
                    message={t('timeline.belowZeroFrom', { date: formatDate(firstNegativeDate) })}
                    action={{
                        label: t('dashboard.view'),
                        onPress: () => navigation.navigate('Weekly', { date: firstNegativeDate }),
                    }}
                />
            )}
            <BalanceActions />
        </Card>
    );
}

const styles = StyleSheet.create({
    label: { marginRight: SPACING.lg },
    visibilityButton: { position: 'absolute', top: SPACING.xs + 2, right: SPACING.sm },
    stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
    stat: { flexGrow: 1 },
    lowest: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
});

export default WeekSummaryCard;
