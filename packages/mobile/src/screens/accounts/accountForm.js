import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import { ACCOUNT_COLORS } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import { balanceSchema, minimumBalanceSchema } from '../../records/fieldSchemas';
import { RECORD_SCHEMAS } from '../../records/schemas';
import { selectAccountById, selectAccounts, selectScope } from '../../store/selectors';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { pickFields } from '../../utils/collections';
import { formatAmountInput } from '../../utils/moneyFormat';
import { pickChangedValues } from '../series/pickChangedValues';

/** The fields whose form value is the stored value. */
const PLAIN_FIELDS = ['name', 'kind', 'currency', 'startDate', 'colour', 'includeInCombined'];

/** An empty starting balance is zero. `isClearedByKey` holds only the ticks that the user changed. */
export function createAccountFormSchema({ locale, currency }) {
    return z.object({
        ...pickFields(RECORD_SCHEMAS.accounts.shape, PLAIN_FIELDS),
        startBalance: createAmountTextSchema(balanceSchema, { locale, currency, emptyAmount: 0 }),
        minimumBalance: createAmountTextSchema(minimumBalanceSchema, {
            locale,
            currency,
            emptyAmount: 0,
        }),
        isClearedByKey: z.record(z.string(), z.boolean()),
    });
}

/** Returns the input of saveAccount with those parsed `values` that differ from `openedAccount`. */
export function toAccountUpdate(openedAccount, { isClearedByKey, ...values }) {
    return {
        id: openedAccount.id,
        isExisting: true,
        ...pickChangedValues(openedAccount, values, Object.keys(values)),
        ...(Object.keys(isClearedByKey).length > 0 && { isClearedByKey }),
    };
}

function getAccountFormValues(account, locale) {
    const { startBalance, minimumBalance, currency } = account;
    return {
        ...pickFields(account, PLAIN_FIELDS),
        startBalance: formatAmountInput(startBalance, { locale, currency }),
        minimumBalance:
            minimumBalance === 0 ? '' : formatAmountInput(minimumBalance, { locale, currency }),
        isClearedByKey: {},
    };
}

/** A new account takes the first colour that `accounts` do not use. Only the first has a name. */
function getNewAccountFormValues(accounts, { currency, today }) {
    const colors = Object.values(ACCOUNT_COLORS);
    const unusedColor = colors.find((color) => accounts.every(({ colour }) => colour !== color));
    return {
        name: accounts.length === 0 ? i18n.t('accounts.defaultName') : '',
        kind: 'personal',
        currency,
        startBalance: '',
        minimumBalance: '',
        startDate: today,
        colour: unusedColor ?? colors[0],
        includeInCombined: true,
        isClearedByKey: {},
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
            ? getAccountFormValues(account, selectLocale(state))
            : getNewAccountFormValues(accounts, { currency, today: selectToday(state) }),
    };
}
