import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Amount from '../../components/Amount';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { getAccountColorName } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { describeSchedule } from '../../locales/describeSchedule';
import { getSeriesType } from '../../records';
import { selectAccountById } from '../../store/selectors';

/** A SeriesItem that opens its editor. `showsAccount` adds its account's name and colour. */
function SeriesRow({ item: { series, nextDate, amount, isEnded }, showsAccount = false }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const account = useSelector((state) => selectAccountById(state, series.accountId));
    const destination = useSelector((state) => selectAccountById(state, series.toAccountId));
    const type = getSeriesType(series);
    const { icon, color, amountColor } = ENTRY_KINDS[type];
    const activeColor = showsAccount && account ? getAccountColorName(account.colour) : color;

    const accountText =
        type === 'transfer'
            ? t('series.list.transferAccounts', {
                  from: account?.name ?? t('series.deletedAccount'),
                  to: destination?.name ?? t('series.deletedAccount'),
              })
            : showsAccount && account?.name;
    const details = [
        describeSchedule(series),
        !isEnded && !nextDate && t('series.list.noPayment'),
        accountText,
    ];

    return (
        <ListRow
            icon={icon}
            iconColor={isEnded ? 'textSecondary' : activeColor}
            title={series.name}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={
                amount !== null && (
                    <View style={styles.figures}>
                        <Amount
                            value={amount}
                            currency={(account ?? destination)?.currency}
                            color={isEnded ? 'textSecondary' : amountColor}
                        />
                        {nextDate && (
                            <AppText variant="caption">
                                {t('series.list.next', { date: formatDate(nextDate, 'monthDay') })}
                            </AppText>
                        )}
                    </View>
                )
            }
            onPress={() => navigation.navigate('SeriesEditor', { seriesId: series.id })}
        />
    );
}

const styles = StyleSheet.create({
    figures: { alignItems: 'flex-end' },
});

export default memo(SeriesRow);
