import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import ItemTile from '../../../components/ItemTile';
import ListRow from '../../../components/ListRow';
import RowAmount from '../../../components/RowAmount';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectAccountById, selectScope } from '../../../store/selectors';
import { selectLocale } from '../../../store/sessionSlice';
import { describeSeriesItem } from './describeSeriesItem';

/** A SeriesItem that opens its editor. It names its account unless that is the active scope. */
function SeriesRow({ item, showsMonthlyAmount = false }) {
    const { series, name, type, date, amount, isEnded, isIncoming, status } = item;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatMoney } = useFormatters();
    const locale = useSelector(selectLocale);
    const scopeId = useSelector((state) => selectScope(state).id);
    const account = useSelector((state) => selectAccountById(state, series.accountId));
    const destination = useSelector((state) => selectAccountById(state, series.toAccountId));
    const currency = (account ?? destination)?.currency;
    const accountText =
        type === 'transfer'
            ? t('seriesList.row.transferAccounts', {
                  from: account?.name ?? t('series.deletedAccount'),
                  to: destination?.name ?? t('series.deletedAccount'),
              })
            : series.accountId !== scopeId && account?.name;
    const { lines, postponedLine } = describeSeriesItem(item, {
        accountText,
        showsMonthlyAmount,
        locale,
        formatAmount: (value) => formatMoney(value, { currency }),
        formatDate,
    });
    const dateText = date && formatDate(date, 'monthDay');

    return (
        <ListRow
            leading={
                <ItemTile icon={series.icon} name={name} type={type} color={isEnded && 'grey'} />
            }
            title={name}
            subtitle={
                <>
                    {lines.join('\n')}
                    {postponedLine && (
                        <AppText variant="caption" color="warning">{`\n${postponedLine}`}</AppText>
                    )}
                </>
            }
            trailing={
                amount !== null && (
                    <RowAmount
                        value={amount}
                        currency={currency}
                        showPlus={isIncoming}
                        color={isEnded ? 'textSecondary' : isIncoming && 'income'}
                        caption={
                            status === 'stopped'
                                ? t('seriesList.row.last', { date: dateText })
                                : dateText
                        }
                    />
                )
            }
            onPress={() => navigation.navigate('SeriesEditor', { seriesId: series.id })}
        />
    );
}

export default memo(SeriesRow);
