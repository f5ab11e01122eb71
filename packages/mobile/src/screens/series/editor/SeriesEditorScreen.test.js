import { act, fireEvent, screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSegment,
} from '../../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../testing/renderApp';

const RENT = buildExpenseTables({ amount: 90000 });
const STUDIO = buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 });
const SKIPPED_FEBRUARY = {
    overrides: [buildOverride({ originalDate: '2027-02-01', skipped: true })],
};

async function openBills(parts, { account, settings } = {}) {
    const records = buildRecords({ accounts: [buildAccount(account)] }, ...parts);
    const { services } = await renderApp({ records, settings });
    await pressButton('Income and bills');
    await pressControl('radio', 'Bills');
    return services;
}

async function fillNewBill({ date = '2027-01-20', parts = [], ...options } = {}) {
    const services = await openBills(parts, options);
    await pressButton('Add bill');
    await fillField('Amount', '40');
    await fillField('Name', 'Gym');
    await pickDate('Next date', date);
    return services;
}

async function openRent(...parts) {
    const services = await openBills([RENT, ...parts]);
    await pressButton(/Rent/);
    return services;
}

async function listSegments(services) {
    const segments = await listStoredRecords(services, 'amountSegments');
    return segments.map(({ effectiveFrom, amount }) => `${effectiveFrom} ${amount}`).sort();
}

describe('a new series', () => {
    test('each invalid field names its cause and keeps its text', async () => {
        await openBills([]);
        await pressButton('Add bill');
        await fillField('Amount', '0');

        await pressButton('Save bill');

        expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
        expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0');
    });

    test('a failed write keeps the form open', async () => {
        const services = await fillNewBill();
        await services.connection.execAsync('PRAGMA query_only = ON');

        await pressButton('Save bill');

        expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
    });

    test('a double tap on Save stores one bill', async () => {
        const services = await fillNewBill();
        const button = screen.getByRole('button', { name: 'Save bill' });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { name: 'Gym', frequency: 'monthly', anchorDate: '2027-01-20', dayA: 20 },
        ]);
    });

    test('going back asks before the edits are discarded', async () => {
        const services = await fillNewBill();

        await pressButton('Back');
        await pressButton('Discard changes');

        expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
        expect(await listStoredRecords(services, 'expenses')).toEqual([]);
    });

    test.each([
        ["Yes, it's included", '$300.00'],
        ['No, not yet', '$260.00'],
    ])('on the day of the balance, "%s" leaves %s', async (answer, expectedBalance) => {
        await fillNewBill({
            date: '2027-01-13',
            account: { startDate: '2027-01-13', startBalance: 30000 },
        });

        await pressButton('Save bill');
        await pressButton(answer);
        await screen.findByText('Monthly on the 13th');
        await pressButton('Back');

        expect(await screen.findByTestId('today-balance')).toHaveTextContent(expectedBalance);
    });

    test("a date before the latest balance says that today's balance stays", async () => {
        const services = await fillNewBill({
            date: '2027-01-05',
            account: { startDate: '2027-01-10' },
        });

        await pressButton('Save bill');
        expect(await screen.findByText(/won't change today's balance/)).toBeOnTheScreen();
        await pressButton('Save anyway');

        expect(await listSegments(services)).toEqual(['2027-01-05 4000']);
    });

    test('the list switches to the type that was saved', async () => {
        await fillNewBill();
        await pressControl('radio', 'Allocation');

        await pressButton('Save allocation');

        expect(await screen.findByRole('radio', { name: 'Allocations' })).toBeChecked();
        expect(screen.getByRole('button', { name: /Gym/ })).toBeOnTheScreen();
    });

    test('a transfer to its own account is refused under the field', async () => {
        await fillNewBill({ parts: [{ accounts: [STUDIO] }] });
        await pressControl('radio', 'Transfer');
        await pressButton('To, Studio');
        await pressControl('radio', /Personal/);

        await pressButton('Save transfer');

        expect(await screen.findByText('Choose two different accounts.')).toBeOnTheScreen();
    });

    test('choosing another account in the combined scope clears the goal', async () => {
        const services = await fillNewBill({
            parts: [{ accounts: [STUDIO], savingsGoals: [buildSavingsGoal()] }],
            settings: { activeScopeId: 'combined' },
        });
        await pressButton('Paid from a goal, None');
        await pressControl('radio', 'Emergency fund');
        await pressButton('Account, Personal');
        await pressControl('radio', /Studio/);

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { accountId: 'studio', goalId: null },
        ]);
    });

    test('irregular income needs a payment', async () => {
        await openBills([]);
        await pressControl('radio', 'Income');
        await pressButton('Add income');
        await pressControl('radio', 'Irregular');

        await pressButton('Save income');

        expect(await screen.findByText('Add at least one payment.')).toBeOnTheScreen();
    });
});

describe('a series with a past', () => {
    test('a new name asks nothing and keeps the anchor', async () => {
        const services = await openRent();
        await fillField('Name', 'Flat');

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { name: 'Flat', anchorDate: '2027-01-01', previousSchedules: [] },
        ]);
    });

    test.each([
        ['From the next one on', ['2027-01-01 90000', '2027-02-01 95000']],
        ['All, including past', ['2027-01-01 95000']],
        ['Cancel', ['2027-01-01 90000']],
    ])('a new amount answered with "%s" stores %j', async (answer, expectedSegments) => {
        const services = await openRent();
        await fillField('Amount', '950');

        await pressButton('Save bill');
        await pressButton(answer);

        expect(await listSegments(services)).toEqual(expectedSegments);
    });

    test('a new schedule lists the overrides that it drops', async () => {
        const services = await openRent(SKIPPED_FEBRUARY);
        await pickDate('Next date', '2027-02-05');

        await pressButton('Save bill');
        await pressButton('From the next one on');
        expect(await screen.findByText(/Mon, Feb 1: Skipped/)).toBeOnTheScreen();
        await pressButton('Drop and save');

        expect(await listStoredRecords(services, 'overrides')).toEqual([]);
    });

    test('a new schedule says that it removes a postponed payment', async () => {
        await openRent({
            overrides: [buildOverride({ originalDate: '2027-01-01', newDate: '2027-01-20' })],
        });
        await pickDate('Next date', '2027-02-05');

        await pressButton('Save bill');

        expect(await screen.findByText(/Jan 20\. This late payment is removed/)).toBeOnTheScreen();
    });

    test('a new schedule can start today', async () => {
        await openRent();
        await pickDate('Next date', '2027-01-13');

        await pressButton('Save bill');
        expect(await screen.findByText(/on” starts on Sat, Feb 13\./)).toBeOnTheScreen();
        await pressButton('Starting today');

        expect(await screen.findByText('Next Feb 13')).toBeOnTheScreen();
        await pressButton('Back');
        expect(await screen.findByTestId('today-balance')).toHaveTextContent('−$1,800.00');
    });

    test.each([
        ['paid early', '2027-02-01', ['rent:2027-02-01'], /it counts a second time/],
        ['still pending', '2027-01-01', [], /it no longer counts/],
    ])(
        'Reset asks first for an item that is %s',
        async (_state, originalDate, keys, expectedText) => {
            const services = await openRent({
                overrides: [buildOverride({ originalDate, newDate: '2027-01-13' })],
                reconciliations: [
                    buildReconciliation({ date: '2027-01-13', includedOccurrenceKeys: keys }),
                ],
            });

            await pressButton(/^Reset /);
            expect(await screen.findByText(expectedText)).toBeOnTheScreen();
            await pressButton('Cancel');

            expect(await listStoredRecords(services, 'overrides')).toHaveLength(1);
        },
    );

    test('Reset removes an override', async () => {
        const services = await openRent(SKIPPED_FEBRUARY);

        await pressButton('Reset Mon, Feb 1');

        expect(await listStoredRecords(services, 'overrides')).toEqual([]);
    });

    test.each([
        ['Done', ['2027-01-01 90000', '2027-06-01 99000']],
        ['Remove', ['2027-01-01 90000']],
    ])('"%s" on an edited adjustment stores %j', async (button, expectedSegments) => {
        const services = await openRent({
            amountSegments: [buildSegment({ effectiveFrom: '2027-06-01', amount: 95000 })],
        });
        await pressButton(/From Tue, Jun 1/);
        await fillField('New amount', '990');

        await pressButton(button);
        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual(expectedSegments);
    });

    test('"Stop from now on" ends the series today and sets it apart', async () => {
        const services = await openRent();

        await pressButton('Remove bill');
        await pressButton('Stop from now on');

        expect(await screen.findByText('Stopped or finished')).toBeOnTheScreen();
        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { endDate: '2027-01-13' },
        ]);
    });

    test('Undo restores a series that was deleted with its history', async () => {
        const services = await openRent();
        await pressButton('Remove bill');
        await pressButton('Delete with its history');
        expect(await listSegments(services)).toEqual([]);

        await pressButton('Undo');

        expect(await listSegments(services)).toEqual(['2027-01-01 90000']);
    });

    test('a save after the next date has passed leaves the schedule as it is', async () => {
        const services = await openRent();
        await fillField('Name', 'Flat');
        services.clock.setLocalTime('2027-02-01T00:01');

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { name: 'Flat', anchorDate: '2027-01-01', previousSchedules: [] },
        ]);
    });
});

test('clearing the end date restarts a stopped series without its missed dates', async () => {
    const services = await openBills([
        buildExpenseTables({ amount: 90000, anchorDate: '2026-10-01', endDate: '2026-11-15' }),
    ]);
    await pressButton(/Rent/);
    await pressButton(/^Ends, /);
    await pressButton('Never');

    await pressButton('Save bill');
    await pressButton('From the next one on');

    expect(await listStoredRecords(services, 'expenses')).toMatchObject([
        {
            anchorDate: '2027-02-01',
            endDate: null,
            previousSchedules: [{ anchorDate: '2026-10-01' }],
        },
    ]);
});
