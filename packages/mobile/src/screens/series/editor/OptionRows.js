import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SwitchField from '../../../components/fields/SwitchField';
import ListGroup from '../../../components/ListGroup';
import { isDebtAccount } from '../../../forecast';
import AccountField from './AccountField';
import AmountChangesField from './AmountChangesField';
import GoalField from './GoalField';
import OverridesRow from './OverridesRow';
import PayCycleField from './PayCycleField';
import PaymentsField from './PaymentsField';
import { listSourceAccounts, usesAmountChanges, usesPayments } from './seriesForm';

/** The editor's last group: those of its optional rows that apply to the series. */
function OptionRows({ form, draft, stored, newPayment }) {
    const { t } = useTranslation();
    const { control, setValue } = form;
    const [type, frequency, accountId, goalId] = useWatch({
        control,
        name: ['type', 'schedule.frequency', 'accountId', 'goalId'],
    });
    const accounts = listSourceAccounts(draft, type);
    const isOnDebt = accounts.some((account) => account.id === accountId && isDebtAccount(account));
    const goals = draft.goals.filter((goal) => goal.accountId === accountId);
    const isGoalValid = goalId === null || goals.some(({ id }) => id === goalId);

    // A goal belongs to one account, so choosing another account clears it.
    useEffect(() => {
        if (!isGoalValid) {
            setValue('goalId', null);
        }
    }, [isGoalValid, setValue]);

    return (
        <ListGroup>
            {usesPayments(frequency, draft) && (
                <PaymentsField
                    control={control}
                    draft={draft}
                    storedPayments={stored.values.payments}
                    newPayment={newPayment}
                />
            )}
            {usesAmountChanges(frequency, draft) && (
                <AmountChangesField control={control} draft={draft} storedValues={stored.values} />
            )}
            {(type === 'bill' || type === 'allocation') && goals.length > 0 && (
                <GoalField control={control} type={type} goals={goals} />
            )}
            {type !== 'transfer' && accounts.length > 1 && (
                <AccountField
                    control={control}
                    name="accountId"
                    label={t('series.editor.account')}
                    accounts={accounts}
                />
            )}
            {type === 'income' && frequency !== 'once' && !isOnDebt && (
                <PayCycleField
                    control={control}
                    accountId={accountId}
                    frequency={frequency}
                    today={draft.today}
                />
            )}
            {draft.values.id !== null && draft.values.isEverydaySpending && (
                <SwitchField
                    control={control}
                    name="isEverydaySpending"
                    label={t('series.editor.isEverydaySpending')}
                    hint={t('series.editor.isEverydaySpendingHint')}
                />
            )}
            {stored.overriddenOccurrences.length > 0 && (
                <OverridesRow
                    form={form}
                    draft={draft}
                    occurrences={stored.overriddenOccurrences}
                />
            )}
        </ListGroup>
    );
}

export default OptionRows;
