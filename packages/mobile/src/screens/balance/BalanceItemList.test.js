import { screen } from '@testing-library/react-native';

import {
    buildIncomeTables,
    buildReconciliation,
    buildSavingsGoal,
} from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickOpenDate,
    pressButton,
    pressControl,
} from '../../../testing/renderApp';
import { buildBill, getCheckbox, openSheet, typeBalance } from './testing/balanceSheet';

const PHONE = buildBill('Phone', 5500, '2027-01-12');

function buildInvoice(anchorDate) {
    return buildIncomeTables({ name: 'Invoice', amount: 42000, frequency: 'once', anchorDate });
}

function listLabels() {
    return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

async function saveAndListOverrides(services) {
    await typeBalance('500');
    await pressButton('Save balance');
    return listStoredRecords(services, 'overrides');
}

test.each([
    ['Phone, Jan 12 · late, still counted, −$55.00', 'Phone, Jan 12, −$55.00', PHONE],
    [
        'Gym, Today · not yet, still counted, −$30.00',
        'Gym, Today, −$30.00',
        buildBill('Gym', 3000, '2027-01-13'),
    ],
    [
        'Rent, Due Jan 15 · paid early, −$400.00',
        'Rent, Due Jan 15, −$400.00',
        buildBill('Rent', 40000, '2027-01-15'),
    ],
    [
        'Invoice, Jan 8 · not counted, +$420.00',
        'Invoice, Jan 8, +$420.00',
        buildInvoice('2027-01-08'),
    ],
    [
        'Invoice, Today · not yet, still counted, +$420.00',
        'Invoice, Today, +$420.00',
        buildInvoice('2027-01-13'),
    ],
    [
        'Invoice, Due Jan 15 · received early, +$420.00',
        'Invoice, Due Jan 15, +$420.00',
        buildInvoice('2027-01-15'),
    ],
])('a toggled row reads "%s"', async (expectedLabel, presetLabel, tables) => {
    await openSheet(tables);

    await pressControl('checkbox', presetLabel);

    expect(listLabels()).toEqual([expectedLabel]);
});

test.each([
    [60000, 'Repair, Jan 12 · late · from a goal, $500.00'],
    [30000, 'Repair, Jan 12 · late, still counted · $300.00 from a goal, −$500.00'],
])('a late bill whose goal holds %i reads "%s"', async (startAmount, expectedLabel) => {
    const savingsGoals = [buildSavingsGoal({ id: 'car', startAmount })];
    await openSheet({ savingsGoals }, buildBill('Repair', 50000, '2027-01-12', { goalId: 'car' }));

    await pressControl('checkbox', /^Repair/);

    expect(listLabels()).toEqual([expectedLabel]);
});

describe('Everyday spending', () => {
    const EVERYDAY = buildBill('Everyday', 10000, '2027-01-09', {
        frequency: 'weekly',
        isEverydaySpending: true,
    });

    test('is expected without being listed', async () => {
        await openSheet(EVERYDAY);

        expect(listLabels()).toEqual([]);
        expect(screen.getByText('$400.00 expected')).toBeOnTheScreen();
    });

    test('is listed while an earlier update leaves it late', async () => {
        const update = buildReconciliation({
            date: '2027-01-11',
            lateOccurrenceKeys: ['Everyday:2027-01-09'],
        });
        await openSheet(EVERYDAY, { reconciliations: [update] });

        expect(listLabels()).toEqual(['Everyday, Jan 9 · late, still counted, −$100.00']);
    });
});

describe('a corrected amount', () => {
    async function correctPhone(text) {
        const app = await openSheet(PHONE);
        await pressButton(/^Change the amount of Phone/);
        await fillField('Actual amount, Phone', text);
        return app;
    }

    test('changes the row and the expected balance', async () => {
        await correctPhone('61.50');

        expect(listLabels()).toEqual(['Phone, Jan 12 · was $55.00, −$61.50']);
        expect(screen.getByText('$438.50 expected')).toBeOnTheScreen();
    });

    test('is saved for that occurrence alone', async () => {
        const { services } = await correctPhone('61.50');

        expect(await saveAndListOverrides(services)).toMatchObject([
            { originalDate: '2027-01-12', newAmount: 6150, newDate: null },
        ]);
    });

    test('changes nothing when it is left empty', async () => {
        const { services } = await correctPhone('');

        expect(await saveAndListOverrides(services)).toEqual([]);
        expect(await screen.findByText('Balance updated')).toBeOnTheScreen();
    });

    test('keeps its field open with a message when it is invalid', async () => {
        await correctPhone('0');

        await pressButton('Done');

        expect(await screen.findByText(/above zero/)).toBeOnTheScreen();
    });

    test('gives way to a skip', async () => {
        const { services } = await correctPhone('0');

        await pressButton('Skip this one');

        expect(await saveAndListOverrides(services)).toMatchObject([
            { skipped: true, newAmount: null },
        ]);
    });
});

describe('late income', () => {
    async function openDateDialog() {
        const app = await openSheet(buildInvoice('2027-01-08'));
        await pressControl('checkbox', /^Invoice/);
        await pressButton('Set a date, Invoice');
        return app;
    }

    test('takes a new date', async () => {
        const { services } = await openDateDialog();

        await pickOpenDate('2027-01-22');

        expect(listLabels()).toEqual(['Invoice, Jan 22 · new date, +$420.00']);
        expect(await saveAndListOverrides(services)).toMatchObject([{ newDate: '2027-01-22' }]);
    });

    test('loses its new date when it is ticked again', async () => {
        const { services } = await openDateDialog();
        await pickOpenDate('2027-01-22');

        await pressControl('checkbox', /^Invoice/);

        expect(await saveAndListOverrides(services)).toEqual([]);
    });

    test('is skipped when it is not coming', async () => {
        const { services } = await openDateDialog();

        await pressButton("It isn't coming");

        expect(await saveAndListOverrides(services)).toMatchObject([{ skipped: true }]);
    });

    test('is late again when its skip is withdrawn', async () => {
        await openDateDialog();
        await pressButton("It isn't coming");

        await pressButton('Restore, Invoice');

        expect(listLabels()).toEqual(['Invoice, Jan 8 · not counted, +$420.00']);
    });
});

describe('a long list', () => {
    const BILLS = [2, 3, 4, 5, 6, 7, 8, 9].map((day) =>
        buildBill(`Bill ${day}`, 100, `2027-01-0${day}`),
    );
    const listNames = () => listLabels().map((label) => label.split(',')[0]);

    test('shows the nearest rows, and says what the others count as', async () => {
        await openSheet(...BILLS);

        expect(listNames()).toEqual(['Bill 6', 'Bill 7', 'Bill 8', 'Bill 9']);
        expect(screen.getByRole('button', { name: /^Show 4 more/ })).toHaveTextContent(
            /4 gone through/,
        );
    });

    test('keeps a late row in view when it is collapsed again', async () => {
        await openSheet(...BILLS);
        await pressButton(/^Show 4 more/);
        await pressControl('checkbox', /^Bill 2/);

        await pressButton('Show fewer');

        expect(listNames()).toEqual(['Bill 2', 'Bill 6', 'Bill 7', 'Bill 8', 'Bill 9']);
    });

    test('shows a row that an earlier update left late', async () => {
        const update = buildReconciliation({
            date: '2027-01-02',
            lateOccurrenceKeys: ['Bill 2:2027-01-02'],
        });

        await openSheet(...BILLS, { reconciliations: [update] });

        expect(listNames()).toEqual(['Bill 2', 'Bill 6', 'Bill 7', 'Bill 8', 'Bill 9']);
    });

    test('has its hidden rows in the search', async () => {
        await openSheet(...BILLS);
        await pressButton('Something else is late or early');
        await fillField('Search', 'bill 3');

        await pressButton(/^Bill \d/);

        expect(getCheckbox('Bill 3, Jan 3 · late')).not.toBeChecked();
    });
});

test('the search adds a bill that was paid weeks early', async () => {
    await openSheet(buildBill('Rent', 40000, '2027-02-01', { frequency: 'once' }));
    await pressButton('Something else is late or early');
    await pressControl('radio', 'Early');

    await pressButton(/^Rent/);

    expect(listLabels()).toEqual(['Rent, Due Feb 1 · paid early, −$400.00']);
});
