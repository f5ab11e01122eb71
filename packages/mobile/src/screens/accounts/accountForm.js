import { z } from 'zod';

import { createAmountTextSchema } from '../../components/fields/amountTextSchema';
import { ACCOUNT_COLORS } from '../../constants/theme';
import { balanceSchema } from '../../records/fieldSchemas';
import { RECORD_SCHEMAS } from '../../records/schemas';
import { formatAmountInput } from '../../utils/moneyFormat';

const EDITED_FIELDS = {
    name: true,
    kind: true,
    currency: true,
    startDate: true,
    colour: true,
    includeInCombined: true,
    includedOccurrenceKeys: true,
};

/** An empty starting balance is zero. */
export function createAccountFormSchema({ locale, currency }) {
    return z.object({
        ...RECORD_SCHEMAS.accounts.pick(EDITED_FIELDS).shape,
        startBalance: createAmountTextSchema(balanceSchema, { locale, currency, emptyAmount: 0 }),
    });
}

export function getAccountFormValues(account, { locale }) {
    const startBalance = formatAmountInput(account.startBalance, {
        locale,
        currency: account.currency,
    });
    return { ...account, startBalance };
}

/** A new account takes the first colour that `accounts` do not use. */
export function getNewAccountFormValues(accounts, { currency, today }) {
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
