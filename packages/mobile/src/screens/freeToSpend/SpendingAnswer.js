import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ColumnRow from '../../components/ColumnRow';
import { SPENDING_DAY_COUNT } from '../../forecast';
import { useFormatters } from '../../hooks/useFormatters';
import { tryPurchase } from '../../store/sandbox/sandboxThunks';
import { selectToday } from '../../store/sessionSlice';
import { selectSpendingLimits } from '../../store/summarySelectors';

/** From when `amount` is affordable in `account`, and what to do with that. 0 is no amount yet. */
function SpendingAnswer({ account, amount }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const { formatDate, formatMoney } = useFormatters();
    const today = useSelector(selectToday);
    const accountId = account.id;
    const limits = useSelector((state) => selectSpendingLimits(state, accountId));
    const limit = amount > 0 ? limits.find((each) => each.amount >= amount) : undefined;

    function getDateValues({ date }) {
        return { date: formatDate(date), context: date === today ? 'today' : undefined };
    }

    function getBannerProps() {
        if (amount === 0) {
            return { color: 'textSecondary', message: t('freeToSpend.prompt'), isSilent: true };
        }
        if (limit) {
            return {
                color: 'income',
                title: t('freeToSpend.from', getDateValues(limit)),
                message: t('freeToSpend.lowestAfter', {
                    amount: formatMoney(account.minimumBalance + limit.amount - amount),
                    count: SPENDING_DAY_COUNT,
                }),
            };
        }
        const highestLimit = limits[limits.length - 1];
        return {
            color: 'warning',
            title: t('freeToSpend.never'),
            message:
                highestLimit &&
                t('freeToSpend.most', {
                    ...getDateValues(highestLimit),
                    amount: formatMoney(highestLimit.amount),
                }),
        };
    }

    function openSandbox() {
        const name = t('sandbox.startingPoints.purchaseName');
        dispatch(tryPurchase(account, { name, amount, date: limit?.date ?? today }));
        navigation.popTo('Home', { screen: 'Sandbox' });
    }

    return (
        <>
            <Banner icon="calendar-outline" testID="spending-answer" {...getBannerProps()} />
            <ColumnRow>
                <Button
                    label={t('freeToSpend.add')}
                    disabled={!limit}
                    onPress={() =>
                        navigation.replace('OneOff', { accountId, amount, date: limit.date })
                    }
                />
                <Button
                    variant="secondary"
                    label={t('freeToSpend.try')}
                    disabled={amount === 0}
                    onPress={openSandbox}
                />
            </ColumnRow>
        </>
    );
}

export default SpendingAnswer;
