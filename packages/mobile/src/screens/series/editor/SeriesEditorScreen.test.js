import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildOverride,
    buildReconciliation,
} from '../../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
} from '../../../../testing/renderApp';
import { updateSeries } from '../../../records';
import { listSegments, openRent, queryButton } from './testing/editorSteps';

const SKIPPED_FEBRUARY = {
    overrides: [buildOverride({ originalDate: '2027-02-01', skipped: true })],
};

describe('a save', () => {
    test('of a new name asks nothing, and keeps what changed while the editor was open', async () => {
        const services = await openRent();
        await fillField('Name', 'Flat');
        await commitEdit(updateSeries, {
            id: 'rent',
            icon: 'pets',
            amount: 95000,
            end: { date: '2027-06-30' },
            links: { type: 'allocation' },
        });

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { name: 'Flat', icon: 'pets', endDate: '2027-06-30', type: 'allocation' },
        ]);
        expect(await listSegments(services)).toEqual(['2027-01-01 90000', '2027-02-01 95000']);
    });

    test('after the next date has passed leaves the schedule as it is', async () => {
        const services = await openRent();
        await fillField('Name', 'Flat');
        services.clock.setLocalTime('2027-02-01T00:01');

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { name: 'Flat', anchorDate: '2027-01-01', previousSchedules: [] },
        ]);
    });

    test.each([
        ['From the next one on', ['2027-01-01 90000', '2027-02-01 95000']],
        ['All, including past', ['2027-01-01 95000']],
        ['Cancel', ['2027-01-01 90000']],
    ])('of a new amount answered with "%s" stores %j', async (answer, expectedSegments) => {
        const services = await openRent();
        await fillField('Amount', '950');

        await pressButton('Save bill');
        await pressButton(answer);

        expect(await listSegments(services)).toEqual(expectedSegments);
    });

    test('of a bill as a transfer sends it to the only other account', async () => {
        const studio = buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 });
        const services = await openRent({ parts: [{ accounts: [studio] }] });
        await pressControl('radio', 'Transfer');

        await pressButton('Save transfer');
        expect(await screen.findByText(/^Changes the type of one past/)).toBeOnTheScreen();
        await pressButton('From the next one on');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { type: 'transfer', toAccountId: 'studio', previousLinks: [{ type: 'bill' }] },
        ]);
    });

    test('of a new schedule lists the overrides that it drops', async () => {
        const services = await openRent({ parts: [SKIPPED_FEBRUARY] });
        await pickDate('Next date', '2027-02-05');

        await pressButton('Save bill');
        await pressButton('From the next one on');
        expect(await screen.findByText(/Mon, Feb 1: Skipped/)).toBeOnTheScreen();
        await pressButton('Drop and save');

        expect(await listStoredRecords(services, 'overrides')).toEqual([]);
    });

    test('of a new schedule can start today', async () => {
        await openRent();
        await pickDate('Next date', '2027-01-13');

        await pressButton('Save bill');
        expect(await screen.findByText(/^Starts on Sat, Feb 13\./)).toBeOnTheScreen();
        await pressButton('Starting today');

        await screen.findByRole('button', { name: /^Rent/ });
        await pressButton('Back');
        expect(await screen.findByTestId('today-balance')).toHaveTextContent('−$1,800.00');
    });

    test('can stop a bill from counting as everyday spending', async () => {
        const services = await openRent({ fields: { isEverydaySpending: true } });
        await pressControl('switch', /^Counts as everyday spending/);

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { isEverydaySpending: false },
        ]);
    });
});

describe('one-off changes', () => {
    test('Reset of a skipped date makes it the next date again', async () => {
        const services = await openRent({ parts: [SKIPPED_FEBRUARY] });
        expect(queryButton('Next date, Mon, Mar 1')).toBeOnTheScreen();

        await pressButton('One-off changes, 1');
        await pressButton('Reset Mon, Feb 1');

        expect(
            await screen.findByRole('button', { name: 'Next date, Mon, Feb 1' }),
        ).toBeOnTheScreen();
        await pressButton('Save bill');
        expect(await listStoredRecords(services, 'overrides')).toEqual([]);
        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { anchorDate: '2027-01-01', previousSchedules: [] },
        ]);
    });

    test('Reset asks whether the balance that held the payment still does', async () => {
        const key = 'rent:2027-02-01';
        const services = await openRent({
            parts: [
                {
                    overrides: [
                        buildOverride({ originalDate: '2027-02-01', newDate: '2027-01-13' }),
                    ],
                    reconciliations: [
                        buildReconciliation({ date: '2027-01-13', includedOccurrenceKeys: [key] }),
                    ],
                },
            ],
        });

        await pressButton('One-off changes, 1');
        await pressButton('Reset Mon, Feb 1');
        await pressButton("Yes, it's included");

        expect(await listStoredRecords(services, 'reconciliations')).toMatchObject([
            { includedOccurrenceKeys: [], earlyOccurrenceKeys: [key] },
        ]);
    });

    test('a postponed payment is named, and the next date is the one after it', async () => {
        const overrides = [buildOverride({ originalDate: '2027-01-01', newDate: '2027-01-18' })];

        await openRent({ parts: [{ overrides }] });

        expect(
            screen.getByText('The $900.00 payment of Jan 1 was moved to Mon, Jan 18.'),
        ).toBeOnTheScreen();
        expect(queryButton('Next date, Mon, Feb 1')).toBeOnTheScreen();
    });

    test('a changed next payment is named under the usual amount', async () => {
        const overrides = [buildOverride({ originalDate: '2027-02-01', newAmount: 91050 })];

        await openRent({ parts: [{ overrides }] });

        expect(screen.getByText('The next one, on Feb 1, is $910.50')).toBeOnTheScreen();
    });
});

describe('removal', () => {
    test('"Stop from now on" ends the series today', async () => {
        const services = await openRent();

        await pressButton('Remove bill');
        await pressButton('Stop from now on');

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
});

describe('a stopped series', () => {
    async function resumeRent() {
        const services = await openRent({
            fields: { anchorDate: '2026-10-01', endDate: '2026-11-15' },
        });
        expect(screen.getByText(/^This has stopped/)).toBeOnTheScreen();
        await pressButton('Resume');
        return services;
    }

    test('previews no past date when it is resumed', async () => {
        await resumeRent();

        expect(queryButton('Next date, Mon, Feb 1')).toBeOnTheScreen();
        expect(screen.getByText('Then Mon, Mar 1 · Thu, Apr 1 · Sat, May 1')).toBeOnTheScreen();
    });

    test('resumes without its missed dates', async () => {
        const services = await resumeRent();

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
});
