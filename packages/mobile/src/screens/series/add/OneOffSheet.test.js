import { screen } from '@testing-library/react-native';

import { buildAccount, buildReconciliation } from '../../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../testing/renderApp';

const ACCOUNT = buildAccount({ startBalance: 50000 });
const UPDATED_TODAY = {
    accounts: [ACCOUNT],
    reconciliations: [buildReconciliation({ date: '2027-01-13', reportedBalance: 50000 })],
};
const STARTED_TODAY = { accounts: [{ ...ACCOUNT, startDate: '2027-01-13' }] };

async function fillOneOff(records = { accounts: [ACCOUNT] }, settings = undefined) {
    const app = await renderApp({ records, settings });
    await pressButton('Add');
    await pressButton(/^One-off/);
    await fillField('Amount', '40');
    return app;
}

async function saveAndReadBalance() {
    await pressButton('Save one-off');
    return screen.findByTestId('today-balance');
}

test('an amount alone adds money out today, with a default name', async () => {
    const { services } = await fillOneOff();

    expect(await saveAndReadBalance()).toHaveTextContent('$460.00');
    expect(await listStoredRecords(services, 'expenses')).toMatchObject([
        { type: 'bill', name: 'One-off', frequency: 'once', anchorDate: '2027-01-13' },
    ]);
});

test('money in is income that starts no pay cycle', async () => {
    const { services } = await fillOneOff();
    await pressControl('radio', 'Money in');
    await fillField('Name', 'Refund');

    expect(await saveAndReadBalance()).toHaveTextContent('$540.00');
    expect(await listStoredRecords(services, 'incomeSources')).toMatchObject([
        { name: 'Refund', startsPayCycle: false },
    ]);
});

test('a day without a stated balance has no switch for it', async () => {
    await fillOneOff();

    expect(screen.queryByText('Already in the balance')).not.toBeOnTheScreen();
});

describe.each([
    ['a balance update', UPDATED_TODAY],
    ['the starting balance', STARTED_TODAY],
])('on the day of %s', (_, records) => {
    test('it comes off that balance, without a question', async () => {
        await fillOneOff(records);

        expect(await saveAndReadBalance()).toHaveTextContent('$460.00');
    });

    test('it is not counted again when that balance includes it', async () => {
        await fillOneOff(records);
        await pressControl('switch', /^Already in the balance/);

        expect(await saveAndReadBalance()).toHaveTextContent('$500.00');
    });
});

test('the switch has no effect once the date is after the balance', async () => {
    await fillOneOff(UPDATED_TODAY);
    await pressControl('switch', /^Already in the balance/);
    await pickDate('Date', '2027-01-15');

    await pressButton('Save one-off');

    expect(await screen.findByTestId('week-closing-balance')).toHaveTextContent('$460.00');
});

test("a date before the latest balance says that today's will not change", async () => {
    await fillOneOff(UPDATED_TODAY);

    await pickDate('Date', '2027-01-11');

    expect(
        screen.getByText("You entered the balance for Wed, Jan 13, so this won't change today's."),
    ).toBeOnTheScreen();
});

test('in All accounts it goes to the chosen account', async () => {
    const studio = buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 });
    const { services } = await fillOneOff(
        { accounts: [ACCOUNT, studio] },
        { activeScopeId: 'combined' },
    );
    await pressButton('Account, Personal');
    await pressControl('radio', 'Studio');

    await pressButton('Save one-off');

    expect(await listStoredRecords(services, 'expenses')).toMatchObject([{ accountId: 'studio' }]);
});

test.each([
    ['Amount', '0', 'Enter an amount above zero.'],
    ['Name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
])('the %s "%s" gets a message', async (label, text, message) => {
    await fillOneOff();
    await fillField(label, text);

    await pressButton('Save one-off');

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Undo removes it', async () => {
    const { services } = await fillOneOff();
    await pressButton('Save one-off');

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'expenses')).toEqual([]);
});
