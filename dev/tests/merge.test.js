import {
    archiveAccount,
    createSeries,
    deleteAccount,
    deleteGoal,
    deleteSeries,
    endSeries,
    reorderAccounts,
    saveAccount,
    saveOccurrence,
    saveReconciliation,
    updateSeries,
} from '@paytide/mobile/src/records';
import { selectScope } from '@paytide/mobile/src/store/selectors';
import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
} from '@paytide/mobile/testing/recordFactories';

import { freezeSyncTimers, syncInOrder } from './testing/phones';
import { createSyncedPhones, listExpenseNames } from './testing/syncedPhones';
import {
    buildBillInput,
    buildEditSchedule,
    editOnTwoPhones,
    getBalance,
    listPayments,
    listQuestions,
    PLAN_RECORDS,
} from './testing/twoPhonePlan';

const DAY_MS = 24 * 60 * 60 * 1000;
const REORDER = [reorderAccounts, { accountIds: ['joint', 'personal'] }];
const DELETE_JOINT = [deleteAccount, { id: 'joint' }];

const changeRent = (fields) => [updateSeries, { id: 'rent', ...fields }];
const changeRentPayment = (fields) => [
    saveOccurrence,
    { seriesId: 'rent', key: 'rent:2027-02-01', ...fields },
];
const changeAccount = (id, fields) => [saveAccount, { id, isExisting: true, ...fields }];

beforeAll(freezeSyncTimers);

describe.each([
    ['the earlier edit syncs first', false],
    ['the later edit syncs first', true],
])('when %s', (_order, isSecondSyncedFirst) => {
    const editBoth = (firstEdit, secondEdit, options) =>
        editOnTwoPhones(firstEdit, secondEdit, { isSecondSyncedFirst, ...options });

    test.each([
        ['a stop', [endSeries, { id: 'gym' }], []],
        ['an end date', [updateSeries, { id: 'gym', end: { date: '2027-01-20' } }], []],
        [
            'a new day',
            [
                updateSeries,
                { id: 'gym', schedule: buildEditSchedule({ anchorDate: '2027-02-05' }) },
            ],
            [['2027-02-05', 'Pool', 3000]],
        ],
    ])('%s and a new name both apply', async (_change, edit, expectedPayments) => {
        const { first, second } = await editBoth(edit, [updateSeries, { id: 'gym', name: 'Pool' }]);

        expect(listPayments(first, 'gym')).toEqual(expectedPayments);
        expect(listExpenseNames(first)).toContain('Pool');
        expect(listQuestions(first, second)).toEqual([]);
    });

    test('a change to 250.00 weekly survives a new name', async () => {
        const schedule = buildEditSchedule({ frequency: 'weekly', anchorDate: '2027-02-15' });

        const { first } = await editBoth(
            changeRent({ amount: 25_000, schedule }),
            changeRent({ name: 'Flat' }),
        );

        expect(listPayments(first, 'rent')).toEqual([
            ['2027-02-15', 'Flat', 25_000],
            ['2027-02-22', 'Flat', 25_000],
        ]);
    });

    test("one payment's amount and its new date both apply", async () => {
        const { first, second } = await editBoth(
            changeRentPayment({ amount: 19_000 }),
            changeRentPayment({ date: '2027-02-04' }),
        );

        expect(listPayments(first, 'rent')).toEqual([['2027-02-04', 'Rent', 19_000]]);
        expect(listQuestions(first, second)).toEqual([]);
    });

    test('a corrected starting balance survives a reorder', async () => {
        const { first } = await editBoth(changeAccount('personal', { startBalance: 7 }), REORDER);

        expect(first.getState().records.accounts.personal).toMatchObject({
            startBalance: 7,
            sortOrder: 1,
        });
    });

    test('a deleted account stays deleted after a reorder, with no question', async () => {
        const { first, second } = await editBoth(DELETE_JOINT, REORDER);

        expect(Object.keys(first.getState().records.accounts)).toEqual(['personal']);
        expect(listQuestions(first, second)).toEqual([]);
    });

    test('a phone is told that its new bill went with a deleted account', async () => {
        const { second } = await editBoth(DELETE_JOINT, [
            createSeries,
            buildBillInput({ accountId: 'joint' }),
        ]);

        expect(listExpenseNames(second).sort()).toEqual(['Loan', 'Rent']);
        expect(listQuestions(second)).toEqual(['deletion accounts/joint']);
    });

    test('a renamed series is wholly deleted, and one phone is told', async () => {
        const { first, second } = await editBoth(
            [deleteSeries, { id: 'rent' }],
            changeRent({ name: 'Flat' }),
        );

        expect(JSON.stringify(first.getState().records)).not.toContain('rent');
        expect(listQuestions(first, second)).toEqual(['deletion expenses/rent']);
    });

    test('a higher amount and a goal that pays it both apply', async () => {
        const { first } = await editBoth(
            [updateSeries, { id: 'loan', amount: 40_000 }],
            [updateSeries, { id: 'loan', links: { goalId: 'goal' } }],
        );

        expect(listPayments(first, 'loan')[0]).toEqual(['2027-01-20', 'Loan', 40_000]);
        expect(getBalance(first, '2027-01-20')).toBe(500_000);
    });

    test('a raise from Feb 1 and a move to Jan 28 ask for a check', async () => {
        const records = buildRecords(
            { accounts: [buildAccount()] },
            buildExpenseTables({ amount: 100_000 }),
        );

        const { first, second } = await editBoth(
            changeRent({ amount: 110_000 }),
            changeRent({ schedule: buildEditSchedule({ anchorDate: '2027-01-28' }) }),
            { records },
        );

        expect(listQuestions(first, second)).toEqual(['check expenses/rent']);
    });

    test('the later of two balance updates applies with its own ticks', async () => {
        const records = buildRecords(
            { accounts: [buildAccount({ startBalance: 300_000 })] },
            buildExpenseTables({ anchorDate: '2027-01-13', amount: 100_000 }),
        );
        const updateBalance = (reportedBalance, isCleared) => [
            saveReconciliation,
            {
                accountId: 'personal',
                reportedBalance,
                isClearedByKey: { 'rent:2027-01-13': isCleared },
            },
        ];

        const { first } = await editBoth(
            updateBalance(300_000, false),
            updateBalance(200_000, true),
            {
                records,
            },
        );

        expect(getBalance(first, '2027-01-14')).toBe(200_000);
    });

    describe('a balance update with the loan ticked early', () => {
        const tickLoan = [
            saveReconciliation,
            {
                accountId: 'personal',
                reportedBalance: 465_800,
                isClearedByKey: { 'loan:2027-01-20': true },
            },
        ];
        const schedule = buildEditSchedule({ anchorDate: '2027-01-22' });

        test.each([
            ['a new day asks for a check', { schedule }, ['check expenses/loan']],
            [
                'a new account asks for a check',
                { links: { accountId: 'joint' } },
                ['check expenses/loan'],
            ],
            ['a new amount asks nothing', { amount: 40_000 }, []],
        ])('and %s', async (_change, fields, expectedQuestions) => {
            const { first, second } = await editBoth(tickLoan, [
                updateSeries,
                { id: 'loan', ...fields },
            ]);

            expect(listQuestions(first, second)).toEqual(expectedQuestions);
        });
    });

    test('a new currency and a transfer in the old one ask for a check', async () => {
        const transfer = { type: 'transfer', accountId: 'personal', toAccountId: 'joint' };

        const { first, second } = await editBoth(changeAccount('joint', { currency: 'EUR' }), [
            createSeries,
            buildBillInput(transfer),
        ]);

        expect(listQuestions(first, second)).toEqual(['check accounts/joint']);
    });

    test('a link to a goal that was deleted asks for a check', async () => {
        const { first, second } = await editBoth(
            [deleteGoal, { id: 'goal' }],
            [updateSeries, { id: 'loan', links: { goalId: 'goal' } }],
        );

        expect(listQuestions(first, second)).toEqual(['check expenses/loan']);
    });

    test('a link to a deleted goal that has paid a bill asks for a check', async () => {
        const paidBill = { id: 'repair', goalId: 'goal', anchorDate: '2027-01-11', amount: 5000 };

        const { first, second } = await editBoth(
            [deleteGoal, { id: 'goal' }],
            [updateSeries, { id: 'loan', links: { goalId: 'goal' } }],
            { records: buildRecords(PLAN_RECORDS, buildExpenseTables(paidBill)) },
        );

        expect(listQuestions(first, second)).toEqual(['check expenses/loan']);
    });

    test.each([
        ['a day', DAY_MS],
        ['sixty years', 60 * 365 * DAY_MS],
    ])('the later edit wins over that of a clock %s ahead', async (_offset, firstOffsetMs) => {
        const { first } = await editBoth(
            changeAccount('personal', { startBalance: 1 }),
            changeAccount('personal', { startBalance: 2 }),
            { firstOffsetMs },
        );

        expect(first.getState().records.accounts.personal.startBalance).toBe(2);
    });

    test('the same edit on both phones asks nothing', async () => {
        const edit = changeRent({ name: 'Flat', amount: 110_000 });

        const { first, second } = await editBoth(edit, edit);

        expect(listQuestions(first, second)).toEqual([]);
    });

    test('one account stays active when each phone archives another', async () => {
        const { first, second } = await editBoth(
            [archiveAccount, { id: 'personal' }],
            [archiveAccount, { id: 'joint' }],
        );

        expect(first.getRecords().accounts.filter(({ archived }) => !archived)).toHaveLength(1);
        expect([first, second].flatMap((phone) => phone.getReviewItems())).toMatchObject([
            { reason: 'lastAccount' },
        ]);
    });
});

test('a synced reorder keeps the account on screen of a phone that never chose one', async () => {
    const { first, second } = await createSyncedPhones({ records: PLAN_RECORDS });
    await first.commitEdit(...REORDER);

    await syncInOrder(first, second);

    expect(selectScope(second.getState()).id).toBe('personal');
});
