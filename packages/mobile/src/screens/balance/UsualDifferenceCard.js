import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCommit } from '../../hooks/useCommit';
import { useFormatters } from '../../hooks/useFormatters';
import { createSeries, updateSeries } from '../../records';
import { selectScope } from '../../store/selectors';
import { selectToday } from '../../store/sessionSlice';
import { selectUsualDifference } from '../../store/summarySelectors';
import { getEverydaySpendingValues } from '../series/getEverydaySpendingValues';

/** The usual difference of `account`, if it has one, with the offer to put it into Everyday spending. */
function UsualDifferenceCard({ account: { id: accountId, name, type } }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const { formatDate, formatMoney } = useFormatters();
    const { runAction, isBusy, errorMessage } = useAsyncAction();
    const today = useSelector(selectToday);
    const isScopeAccount = useSelector((state) => selectScope(state).id === accountId);
    const assessment = useSelector((state) => selectUsualDifference(state, accountId));
    if (assessment === null) {
        return null;
    }
    const { difference, offer, laterChange } = assessment;

    function acceptOffer() {
        const { seriesId, amount } = offer;
        const options = {
            undoMessage: t('usualDifference.saved', { amount: formatMoney(amount) }),
        };
        if (seriesId) {
            return commit(updateSeries, { id: seriesId, amount }, options);
        }
        const input = { ...getEverydaySpendingValues(today), type: 'bill', accountId, amount };
        return commit(createSeries, input, options);
    }

    const sentences = [
        t(difference.weeklyAmount < 0 ? 'usualDifference.less' : 'usualDifference.more', {
            context: type,
            amount: formatMoney(Math.abs(difference.weeklyAmount)),
            count: difference.updateCount,
            date: formatDate(difference.sinceDate, 'monthDay'),
        }),
        laterChange &&
            t('usualDifference.alreadyChanged', {
                amount: formatMoney(laterChange.amount),
                date: formatDate(laterChange.fromDate, 'monthDay'),
            }),
    ];
    return (
        <Card testID="usual-difference">
            <View style={styles.text}>
                <AppText role="heading" variant="label">
                    {t('usualDifference.title', {
                        name,
                        context: isScopeAccount ? undefined : 'account',
                    })}
                </AppText>
                <AppText variant="detail">{sentences.filter(Boolean).join(' ')}</AppText>
            </View>
            <ErrorBanner message={errorMessage} />
            {offer && (
                <Button
                    variant="link"
                    label={t(offer.seriesId ? 'usualDifference.update' : 'usualDifference.create', {
                        amount: formatMoney(offer.amount),
                    })}
                    isBusy={isBusy}
                    style={styles.offer}
                    onPress={() => runAction(acceptOffer)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    text: { gap: SPACING.xs },
    offer: { justifyContent: 'flex-start', marginVertical: -SPACING.sm - 2 },
});

export default UsualDifferenceCard;
