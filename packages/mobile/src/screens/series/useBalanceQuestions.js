import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useDialog } from '../../components/overlays/DialogProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { requireRecord } from '../../records/recordQueries';
import { selectRecords } from '../../store/selectors';

/**
 * Returns `askBalanceQuestions(preview, name)`, which asks about the `sameDayBalances` and
 * `laterBalances` of a save's preview. It resolves to `includedAccountIds`, or to null on cancel.
 */
export function useBalanceQuestions() {
    const { t } = useTranslation();
    const store = useStore();
    const showDialog = useDialog();
    const { formatDate } = useFormatters();

    return async function askBalanceQuestions({ sameDayBalances, laterBalances }, name) {
        const describeBalance = (key, { accountId, date }) =>
            t(key, {
                account: requireRecord(selectRecords(store.getState()), 'accounts', accountId).name,
                date: formatDate(date),
                name,
            });

        if (laterBalances.length > 0) {
            const isConfirmed = await showDialog({
                title: t('series.questions.earlierTitle'),
                message: laterBalances
                    .map((balance) => describeBalance('series.questions.earlierMessage', balance))
                    .join('\n\n'),
                choices: [{ value: true, label: t('series.questions.earlierConfirm') }],
            });
            if (!isConfirmed) {
                return null;
            }
        }

        const includedAccountIds = [];
        for (const balance of sameDayBalances) {
            const isIncluded = await showDialog({
                title: t('series.questions.includedTitle'),
                message: describeBalance('series.questions.includedMessage', balance),
                choices: [
                    { value: true, label: t('series.questions.included'), variant: 'secondary' },
                    {
                        value: false,
                        label: t('series.questions.notIncluded'),
                        variant: 'secondary',
                    },
                ],
            });
            if (isIncluded === null) {
                return null;
            }
            if (isIncluded) {
                includedAccountIds.push(balance.accountId);
            }
        }
        return includedAccountIds;
    };
}
