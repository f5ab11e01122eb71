import { buildIncomeTables, buildRecords } from '../../testing/recordFactories';
import { createSeries, resetOccurrence, saveOccurrence, updateSeries } from './index';
import { applyEdit, createContext, getBalance, updateBalance } from './testing/editHelpers';
import {
    ACCOUNTS,
    buildInputSchedule,
    buildMove,
    buildRent,
    editSeries,
    NEW_BILL,
    TODAY,
} from './testing/seriesFixtures';

const BALANCE = { accountId: 'personal', date: TODAY };
const MARCH_RENT = { seriesId: 'rent', key: 'rent:2027-03-01' };

const listQuestions = (records, edit, input) =>
    edit(records, input, createContext(TODAY)).questions;

describe('a new item', () => {
    const records = updateBalance(buildRecords(ACCOUNTS), TODAY, 300);
    const createInput = (date, fields) => ({
        ...NEW_BILL,
        schedule: buildInputSchedule(date),
        ...fields,
    });

    test('on the day of the latest balance asks whether that includes it', () => {
        expect(listQuestions(records, createSeries, createInput(TODAY))).toMatchObject({
            askedBalances: [BALANCE],
            laterBalances: [],
        });
    });

    test('on an earlier day reports the later balance', () => {
        expect(listQuestions(records, createSeries, createInput('2027-03-19'))).toMatchObject({
            askedBalances: [],
            laterBalances: [BALANCE],
        });
    });

    test.each([
        [['personal'], 300],
        [[], 260],
    ])('with the answer %j gives a balance of %i', (includedAccountIds, expected) => {
        const input = createInput(TODAY, { includedAccountIds });
        expect(getBalance(applyEdit(records, createSeries, input, TODAY), TODAY)).toBe(expected);
    });
});

describe("a transfer that the sender's update included, moved to March 25", () => {
    const transfer = buildRent({ type: 'transfer', toAccountId: 'business' });
    const records = updateBalance(transfer, TODAY, 2300);
    const input = { ...MARCH_RENT, date: '2027-03-25' };
    const moveTransfer = (includedAccountIds) =>
        applyEdit(records, saveOccurrence, { ...input, includedAccountIds }, TODAY);

    test("asks about the sender's balance", () => {
        expect(listQuestions(records, saveOccurrence, input).askedBalances).toEqual([BALANCE]);
    });

    test.each([
        ['included', ['personal'], 2300],
        ['not included', [], 1400],
        ['not answered', undefined, 2300],
    ])('is deducted once when %s', (_, includedAccountIds, expected) => {
        expect(getBalance(moveTransfer(includedAccountIds), '2027-03-31')).toBe(expected);
    });

    test('reaches the receiver on its new date', () => {
        const moved = moveTransfer(['personal']);
        const balances = ['2027-03-24', '2027-03-25'].map((date) =>
            getBalance(moved, date, 'business'),
        );
        expect(balances).toEqual([1800, 2700]);
    });
});

describe.each([
    ['one-time', { frequency: 'once', dayA: null }, '2027-03-25'],
    ['monthly', {}, '2027-04-25'],
])('a %s bill that an update included, corrected to the 25th for all', (_, fields, nextDate) => {
    const records = updateBalance(buildRent({ anchorDate: '2027-03-15', ...fields }), TODAY, 4100);
    const input = { id: 'rent', schedule: buildInputSchedule(nextDate, fields), applyTo: 'all' };

    test('asks about that balance', () => {
        expect(listQuestions(records, updateSeries, input).askedBalances).toEqual([BALANCE]);
    });

    test.each([
        [['personal'], 4100],
        [[], 3200],
    ])('with the answer %j leaves %i on March 31', (includedAccountIds, expected) => {
        const corrected = editSeries(records, { ...input, includedAccountIds });
        expect(getBalance(corrected, '2027-03-31')).toBe(expected);
    });
});

test('a reset that takes a payment out of a balance asks whether that included it', () => {
    const records = updateBalance(buildRent({}, buildMove('2027-04-01', '2027-03-18')), TODAY, 0);
    const input = { seriesId: 'rent', key: 'rent:2027-04-01' };
    expect(listQuestions(records, resetOccurrence, input).askedBalances).toEqual([BALANCE]);
});

describe('a late bill', () => {
    const late = updateBalance(buildRent(), TODAY, 3200, {
        isClearedByKey: { [MARCH_RENT.key]: false },
    });

    test.each([
        ['2027-03-10', 2300],
        ['2027-03-25', 3200],
    ])('moved to %s leaves %i today', (date, expected) => {
        const records = applyEdit(late, saveOccurrence, { ...MARCH_RENT, date }, TODAY);
        expect(getBalance(records, TODAY)).toBe(expected);
    });

    test('stays late when its day changes for all', () => {
        const input = { schedule: buildInputSchedule('2027-04-05'), applyTo: 'all' };
        expect(getBalance(editSeries(late, input), TODAY)).toBe(2300);
    });
});

test('late income that is given its own date counts on that date', () => {
    const key = 'pay:2027-03-15';
    const pay = buildRecords(
        ACCOUNTS,
        buildIncomeTables({ amount: 400, anchorDate: '2027-03-15' }),
    );
    const awaited = updateBalance(pay, TODAY, 5400, { isClearedByKey: { [key]: false } });
    const input = { seriesId: 'pay', key, date: '2027-03-15' };
    expect(getBalance(awaited, '2027-03-15')).toBe(5000);
    expect(getBalance(applyEdit(awaited, saveOccurrence, input, TODAY), '2027-03-15')).toBe(5400);
});

describe("April's rent, ticked as paid early on March 28", () => {
    const today = '2027-03-28';
    const early = updateBalance(buildRent(), today, 1400, {
        isClearedByKey: { 'rent:2027-04-01': true },
    });

    test.each([
        ['2027-05-05', '2027-05-04'],
        ['2027-04-05', '2027-05-04'],
        ['2027-05-25', '2027-05-24'],
        ['2027-04-29', '2027-04-28'],
    ])('is paid once when the next date becomes %s for all', (anchorDate, dayBeforeNext) => {
        const input = { schedule: buildInputSchedule(anchorDate), applyTo: 'all' };
        expect(getBalance(editSeries(early, input, today), dayBeforeNext)).toBe(1400);
    });
});
