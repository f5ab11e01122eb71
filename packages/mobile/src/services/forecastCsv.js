import Papa from 'papaparse';

import { buildTimeline } from '../forecast';
import { i18n } from '../locales/i18n';
import { formatAmountInput } from '../utils/moneyFormat';
import { getNumberSymbols } from '../utils/moneyLocale';

const COLUMNS = [
    'date',
    'name',
    'type',
    'account',
    'amount',
    'balance',
    'currency',
    'fullAmount',
    'otherAccount',
    'status',
    'dueDate',
];

/** Excel reads a file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Matches a cell that a spreadsheet would evaluate, unless it is a plain negative number. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r＝＋－＠]/;

/** A spreadsheet expects semicolons between cells where the decimal separator is a comma. */
function getSeparators(locale) {
    return getNumberSymbols(locale).decimalSeparator === ','
        ? { delimiter: ';', decimalSeparator: ',' }
        : { delimiter: ',', decimalSeparator: '.' };
}

/**
 * Returns the `{name, mimeType, text}` of a CSV file with the opening balance and the timeline
 * entries of `accountIds` from `fromDate` to `toDate`.
 */
export function createForecastCsvFile(records, { accountIds, currency, fromDate, toDate, locale }) {
    const { delimiter, decimalSeparator } = getSeparators(locale);
    const accountNames = new Map(records.accounts.map(({ id, name }) => [id, name]));
    const { openingBalance, entries } = buildTimeline(records, { accountIds, fromDate, toDate });

    function formatNumber(amount) {
        return Number.isSafeInteger(amount)
            ? formatAmountInput(amount, { locale: 'en', currency }).replace('.', decimalSeparator)
            : i18n.t('common.amountTooLarge');
    }

    function getAccountName(accountId) {
        return accountNames.get(accountId) ?? i18n.t('csv.deletedAccount');
    }

    const openingRow = {
        date: fromDate,
        name: i18n.t('timeline.openingBalance'),
        balance: formatNumber(openingBalance),
        currency,
    };
    const typeNames = i18n.t('csv.types', { returnObjects: true });
    const entryRows = entries.map((entry) => ({
        date: entry.date,
        name: entry.name ?? typeNames[entry.kind],
        type: typeNames[entry.kind],
        account: getAccountName(entry.accountId),
        amount: formatNumber(entry.delta),
        balance: formatNumber(entry.balance),
        currency,
        fullAmount: formatNumber(entry.amount),
        otherAccount: entry.otherAccountId && getAccountName(entry.otherAccountId),
        status: entry.timing && i18n.t(`csv.statuses.${entry.timing}`),
        dueDate: entry.dueDate,
    }));
    const table = {
        fields: COLUMNS.map((column) => i18n.t(`csv.columns.${column}`)),
        data: [openingRow, ...entryRows].map((row) => COLUMNS.map((column) => row[column])),
    };
    return {
        name: `paytide-forecast-${fromDate}.csv`,
        mimeType: 'text/csv',
        text: BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN }),
    };
}
