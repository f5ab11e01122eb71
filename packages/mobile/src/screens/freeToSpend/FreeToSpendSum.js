import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import { SPENDING_DAY_COUNT, sumAmounts } from '../../forecast';
import { showSaveError, useCommit } from '../../hooks/useCommit';
import { useFormatters } from '../../hooks/useFormatters';
import { saveAccount } from '../../records';
import { selectEntryContext } from '../../store/timelineSelectors';
import MinimumBalanceSheet from '../accounts/MinimumBalanceSheet';
import SumRow from './SumRow';

/** The sum behind `freeToSpend`: each account's lowest balance less its minimum, which can be changed. */
function FreeToSpendSum({ freeToSpend: { amount, includesOverdraft, accounts: parts } }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const { formatDate, formatMoney } = useFormatters();
    const { accounts, isCombined, today } = useSelector(selectEntryContext);
    const [editedAccountId, setEditedAccountId] = useState(null);
    const editedAccount = accounts[editedAccountId];

    function saveMinimum(minimumBalance) {
        const input = { id: editedAccountId, isExisting: true, minimumBalance };
        return commit(saveAccount, input, { undoMessage: t('minimumBalance.saved') }).then(
            () => setEditedAccountId(null),
            showSaveError,
        );
    }

    function describeLowest({ lowest, limitingEntry }) {
        if (lowest.date === today) {
            return t('freeToSpend.lowest_today');
        }
        const date = formatDate(lowest.date, 'monthDay');
        return limitingEntry
            ? t('freeToSpend.lowest_after', { date, name: limitingEntry.name })
            : t('freeToSpend.lowest', { date });
    }

    function describeTotal() {
        const difference = sumAmounts(parts.map((part) => part.difference));
        if (difference < 0) {
            const values = { amount: formatMoney(-difference), count: SPENDING_DAY_COUNT };
            return t('freeToSpend.shortfallNote', values);
        }
        return includesOverdraft ? t('freeToSpend.overdraftNote') : undefined;
    }

    function renderRows(part) {
        const { accountId, lowest, minimumBalance } = part;
        return [
            <SumRow
                key="lowest"
                label={describeLowest(part)}
                value={lowest.balance}
                isBalance
                accounts={[accounts[accountId]]}
            />,
            <SumRow
                key="minimum"
                label={t('freeToSpend.minimum', {
                    context: minimumBalance < 0 ? 'overdraft' : undefined,
                })}
                actionLabel={t('freeToSpend.change')}
                value={0 - minimumBalance}
                showPlus
                onPress={() => setEditedAccountId(accountId)}
            />,
        ];
    }

    return (
        <>
            {isCombined &&
                parts.map((part) => (
                    <Section key={part.accountId} title={accounts[part.accountId].name}>
                        <ListGroup>{renderRows(part)}</ListGroup>
                    </Section>
                ))}
            <ListGroup note={describeTotal()}>
                {!isCombined && parts.flatMap(renderRows)}
                <SumRow
                    isTotal
                    label={t('freeToSpend.total')}
                    value={amount}
                    testID="free-to-spend-total"
                />
            </ListGroup>
            {editedAccount && (
                <MinimumBalanceSheet
                    minimumBalance={editedAccount.minimumBalance}
                    currency={editedAccount.currency}
                    onSubmit={saveMinimum}
                    onDismiss={() => setEditedAccountId(null)}
                />
            )}
        </>
    );
}

export default FreeToSpendSum;
