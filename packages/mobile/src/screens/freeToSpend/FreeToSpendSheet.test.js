import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';

const buildPersonal = (fields) => ({
    accounts: [buildAccount({ startBalance: 59500, minimumBalance: 20000, ...fields })],
});
const ELECTRIC = buildExpenseTables({ name: 'Electric', amount: 9640, anchorDate: '2027-01-14' });
const PAY = buildIncomeTables({ amount: 50000, anchorDate: '2027-01-15' });
const RECORDS = buildRecords(buildPersonal(), ELECTRIC, PAY);

async function openSheet(records, settings) {
    const { services } = await renderApp({ records, settings });
    await pressButton(/^Free to spend/);
    return services;
}

const askAbout = (amount) => fillField('When could I spend', amount);

test('the sum names the bill that limits the figure', async () => {
    await openSheet(RECORDS);

    expect(await screen.findByText('Lowest balance, Jan 14, after Electric')).toBeOnTheScreen();
    expect(screen.getByTestId('free-to-spend-total')).toHaveTextContent('$298.60');
});

test('a forecast below the minimum says by how much', async () => {
    await openSheet(buildRecords(buildPersonal({ startBalance: 15000 })));

    expect(
        await screen.findByText('The forecast is $50.00 short in the next 90 days.'),
    ).toBeOnTheScreen();
});

test.each([
    ['298.60', /From today.*\$200\.00/],
    ['298.61', /From Fri, Jan 15.*\$603\.59/],
    ['90000', /Not within a year.*The most is \$5,141\.80, from Wed, Dec 15/],
])('spending %s is answered as it is typed', async (amount, expectedAnswer) => {
    await openSheet(RECORDS);

    await askAbout(amount);

    expect(screen.getByTestId('spending-answer')).toHaveTextContent(expectedAnswer);
});

test('an amount that cannot be read has an error and no actions', async () => {
    await openSheet(RECORDS);

    await askAbout('99999999999999');

    expect(await screen.findByText('The largest amount is 999,999,999.99.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add on that day' })).toBeDisabled();
});

test('an overdraft limit is entered without a sign, and the figure says that it includes it', async () => {
    const services = await openSheet(RECORDS);

    await pressButton(/^Your minimum/);
    await pressControl('radio', 'Overdraft limit');
    await fillField('Overdraft of up to', '500');
    await pressButton('Done');

    expect(await screen.findByText('This includes your overdraft.')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { minimumBalance: -50000 },
    ]);
});

test('in All accounts a purchase is added to the account with the most free', async () => {
    const studio = buildAccount({
        id: 'studio',
        name: 'Studio',
        sortOrder: 1,
        startBalance: 90000,
    });
    const services = await openSheet(buildRecords(buildPersonal(), { accounts: [studio] }), {
        activeScopeId: 'combined',
    });
    expect(await screen.findByTestId('free-to-spend-total')).toHaveTextContent('$1,295.00');

    await askAbout('800');
    await pressButton('Add on that day');
    await pressButton('Save one-off');

    await screen.findByText('One-off added');
    expect(await listStoredRecords(services, 'expenses')).toMatchObject([
        { accountId: 'studio', anchorDate: '2027-01-13' },
    ]);
});

test('an amount that fits today changes the Sandbox too', async () => {
    await openSheet(buildRecords(buildPersonal()));

    await askAbout('100');
    await pressButton('Try in Sandbox');

    expect(await screen.findByTestId('scenario-ending-balance')).toHaveTextContent('$495.00');
});

test('an account that has not started has no figure', async () => {
    await renderApp({ records: buildRecords(buildPersonal({ startDate: '2027-05-01' })) });

    expect(screen.queryByText('Free to spend')).toBeNull();
});
