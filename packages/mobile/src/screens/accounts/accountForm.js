import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import { ACCOUNT_COLORS } from '../../constants/theme';
import { balanceSchema } from '../../records/fieldSchemas';
import { RECORD_SCHEMAS } from '../../records/schemas';
import { selectAccountById, selectAccounts, selectScope } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { pickFields } from '../../utils/collections';
import { formatAmountInput } from '../../utils/moneyFormat';

const EDITED_FIELDS = [
    'name',
    'kind',
    'currency',
    'startDate',
    'colour',
    'includeInCombined',
    'includedOccurrenceKeys',
];

/** An empty starting balance is zero. */
export function createAccountFormSchema({ locale, currency }) {
    return z.object({
        ...pickFields(RECORD_SCHEMAS.accounts.shape, EDITED_FIELDS),
        startBalance: createAmountTextSchema(balanceSchema, { locale, currency, emptyAmount: 0 }),
    });
}

function getAccountFormValues(account, { locale }) {
    const startBalance = formatAmountInput(account.startBalance, {
        locale,
        currency: account.currency,
    });
    return { ...account, startBalance };
}

/** A new account takes the first colour that `accounts` do not use. */
function getNewAccountFormValues(accounts, { currency, today }) {
    const colors = Object.values(ACCOUNT_COLORS);
    const unusedColor = colors.find((color) => accounts.every(({ colour }) => colour !== color));
    return {
        name: '',
        kind: 'personal',
        currency,
        startBalance: '',
        startDate: today,
        colour: unusedColor ?? colors[0],
        includeInCombined: true,
        includedOccurrenceKeys: [],
    };
}

/**
 * Reads what the editor starts from, or null when the account `accountId` does not exist. Without
 * `accountId`, the draft is that of a new account and has no `account`.
 */
export function selectAccountDraft(state, accountId) {
    const account = selectAccountById(state, accountId);
    if (accountId && !account) {
        return null;
    }
    const accounts = selectAccounts(state);
    const { currency } = selectScope(state);
    return {
        account,
        hasOtherAccounts: accounts.some(({ id }) => id !== accountId),
        defaultValues: account
            ? getAccountFormValues(account, { locale: selectLocale(state) })
            : getNewAccountFormValues(accounts, { currency, today: selectToday(state) }),
    };
}
