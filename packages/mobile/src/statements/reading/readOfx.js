import { Parser } from 'htmlparser2';

import { toDate } from '../dates';
import { checkRowCount } from '../limits';
import { yieldProgress } from '../progress';
import { StatementError } from '../StatementError';
import { findBest, sumNumbers } from '../statistics';
import { cleanText, joinDescription } from '../text';
import { createAmountSplitter, toMinorUnits } from './amountCells';

const CHUNK_LENGTH = 100_000;

/** The elements that hold one account's statement: a bank account, a card, an investment. */
const ACCOUNT_TAGS = ['STMTRS', 'CCSTMTRS', 'INVSTMTRS'];

/**
 * Returns `{CURDEF, entries, ledgerBalance}` for each account of `text`. An entry maps the tags
 * within one STMTTRN to their text. Version 1 of OFX closes only the tags that contain others, so
 * a value is the text between its tag and the next one.
 */
async function parseAccounts(text, task) {
    const accounts = [];
    let account = { entries: [] };
    let fields = account;
    let openTag = null;
    const parser = new Parser(
        {
            onopentagname(tag) {
                openTag = tag;
                if (ACCOUNT_TAGS.includes(tag)) {
                    account = { entries: [] };
                    accounts.push(account);
                    fields = account;
                } else if (tag === 'STMTTRN') {
                    fields = {};
                    account.entries.push(fields);
                } else if (tag === 'LEDGERBAL') {
                    fields = {};
                    account.ledgerBalance = fields;
                }
            },
            ontext(value) {
                if (openTag !== null) {
                    fields[openTag] = (fields[openTag] ?? '') + value;
                }
            },
            onclosetag(tag) {
                openTag = null;
                if (tag === 'STMTTRN' || tag === 'LEDGERBAL') {
                    fields = account;
                }
            },
        },
        { xmlMode: true },
    );
    for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
        if (offset > 0) {
            await yieldProgress(task, offset / text.length);
        }
        parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    }
    parser.end();
    return accounts;
}

function readDate(value = '') {
    const match = /^\s*(\d{4})-?(\d{2})-?(\d{2})/.exec(value);
    return match && toDate(match.slice(1), 'ymd');
}

/** OFX has no thousands separators, and either decimal separator. */
function createAmountReader(options) {
    const splitAmount = createAmountSplitter(options);
    return (value = '') => {
        const amount = splitAmount(value.trim());
        const decimalSeparator = /,\d*$/.test(amount?.digits) ? ',' : '.';
        return amount && toMinorUnits(amount, { decimalSeparator, currency: options.currency });
    };
}

/**
 * Reads OFX or QFX `text` into the fields of a Statement. Of several accounts, it reads the one in
 * the account's currency with the most transactions.
 */
export async function readOfx(text, options) {
    checkRowCount(text.split('<STMTTRN>').length - 1);
    if (!text.includes('</OFX>')) {
        throw new StatementError('unreadable');
    }
    const accounts = await parseAccounts(text, options);
    const getCurrency = ({ CURDEF }) => CURDEF?.trim().toUpperCase() || options.currency;
    const ownAccounts = accounts.filter((account) => getCurrency(account) === options.currency);
    const foreignAccounts = accounts.filter((account) => !ownAccounts.includes(account));
    const { entries = [], ledgerBalance } =
        findBest(ownAccounts, (account) => account.entries.length) ?? {};
    const countEntries = (list) => sumNumbers(list.map((account) => account.entries.length));

    const readAmount = createAmountReader(options);
    const datedRows = entries
        .map(({ DTPOSTED, NAME = '', MEMO = '', TRNTYPE = '', TRNAMT }) => ({
            date: readDate(DTPOSTED),
            description: joinDescription([cleanText(NAME), cleanText(MEMO)]) || TRNTYPE.trim(),
            amount: readAmount(TRNAMT),
        }))
        .filter(({ date }) => date !== null);
    const transactions = datedRows.filter(({ amount }) => amount !== null);
    const balance = {
        date: readDate(ledgerBalance?.DTASOF),
        amount: readAmount(ledgerBalance?.BALAMT),
    };
    return {
        format: 'ofx',
        transactions,
        closingBalance: balance.date === null || balance.amount === null ? null : balance,
        isSignAmbiguous: transactions.every(({ amount }) => amount >= 0),
        isDateOrderAmbiguous: false,
        skippedRowCounts: {
            noDate: entries.length - datedRows.length,
            noAmount: datedRows.length - transactions.length,
            otherCurrency: countEntries(foreignAccounts),
            otherAccount: countEntries(ownAccounts) - entries.length,
        },
        foreignCurrency: foreignAccounts.map(getCurrency)[0],
        table: null,
    };
}
