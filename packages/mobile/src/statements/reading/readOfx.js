import { Parser } from 'htmlparser2';

import { getLatestDate } from '../../utils/calendar';
import { toDate } from '../dates';
import { checkRowCount } from '../limits';
import { yieldProgress } from '../progress';
import { StatementError } from '../StatementError';
import { findBest, sumNumbers } from '../statistics';
import { cleanText, joinDescription, memoize } from '../text';
import { createAmountSplitter, toMinorUnits } from './amountCells';

const CHUNK_LENGTH = 100_000;
const ISO_DATE_LENGTH = 10;

/** The elements that hold one account's statement: a bank account, a card, an investment. */
const ACCOUNT_TAGS = ['STMTRS', 'CCSTMTRS', 'INVSTMTRS'];
const DESCRIPTION_TAGS = ['NAME', 'MEMO'];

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
    const appendText = (value) => {
        if (openTag !== null) {
            fields[openTag] = (fields[openTag] ?? '') + value;
        }
    };
    // OFX tags are in capitals, so another tag within a description is the payee's own text.
    const isText = (tag) => DESCRIPTION_TAGS.includes(openTag) && tag !== tag.toUpperCase();

    function openElement(tag) {
        if (isText(tag)) {
            appendText(`<${tag}>`);
            return;
        }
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
    }

    function closeElement(tag, isImplied) {
        if (isText(tag)) {
            appendText(isImplied ? '' : `</${tag}>`);
            return;
        }
        openTag = null;
        if (tag === 'STMTTRN' || tag === 'LEDGERBAL') {
            fields = account;
        }
    }

    const parser = new Parser(
        { onopentagname: openElement, ontext: appendText, onclosetag: closeElement },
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
        return toMinorUnits(amount, { decimalSeparator, currency: options.currency });
    };
}

function readClosingBalance({ BALAMT, DTASOF } = {}, transactions, readAmount) {
    const amount = readAmount(BALAMT);
    if (amount === null || transactions.length === 0) {
        return null;
    }
    return {
        date: readDate(DTASOF) ?? getLatestDate(transactions.map(({ date }) => date)),
        amount,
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
    const readPostedDate = memoize(readDate);
    const datedRows = entries
        .map(({ DTPOSTED = '', NAME = '', MEMO = '', TRNTYPE = '', TRNAMT }) => ({
            date: readPostedDate(DTPOSTED.trimStart().slice(0, ISO_DATE_LENGTH)),
            description: joinDescription([cleanText(NAME), cleanText(MEMO)]) || TRNTYPE.trim(),
            amount: readAmount(TRNAMT),
        }))
        .filter(({ date }) => date !== null);
    const transactions = datedRows.filter(({ amount }) => amount !== null);
    return {
        format: 'ofx',
        transactions,
        closingBalance: readClosingBalance(ledgerBalance, transactions, readAmount),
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
