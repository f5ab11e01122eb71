import { screen } from '@testing-library/react-native';

import {
    buildExpenseTables,
    buildOverride,
    buildReconciliation,
    buildSegment,
} from '../../../../testing/recordFactories';
import { fillField, listStoredRecords, pickDate, pressButton } from '../../../../testing/renderApp';
import { listSegments, openBills } from './testing/editorSteps';

const RENT = buildExpenseTables({ amount: 90000 });
const SKIPPED_FEBRUARY = {
    overrides: [buildOverride({ originalDate: '2027-02-01', skipped: true })],
};

async function openRent(...parts) {
    const services = await openBills([RENT, ...parts]);
    await pressButton(/Rent/);
    return services;
}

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
