import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildOverride,
    buildRecords,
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

const ACCOUNT = { accounts: [buildAccount()] };

/** Rent is 900.00 on January 1 and 950.00 from its next date, February 1. */
async function openAdjustedRent(overrides = []) {
    const records = buildRecords(ACCOUNT, buildExpenseTables({ amount: 90000 }), {
        amountSegments: [buildSegment({ effectiveFrom: '2027-01-20', amount: 95000 })],
        overrides,
    });
    const { services } = await renderApp({ records });
    await pressButton('Income and bills');
    await pressControl('radio', 'Bills');
    await pressButton(/Rent/);
    return services;
}

async function editAdjustment(buttonName) {
    await pressButton(/From Wed, Jan 20/);
    await fillField('New amount', '990');
    await pressButton(buttonName);
}

async function listSegments(services) {
    const segments = await listStoredRecords(services, 'amountSegments');
    return segments.map(({ effectiveFrom, amount }) => `${effectiveFrom} ${amount}`).sort();
}

describe('the adjustment in effect', () => {
    test.each([
        ['Done', '990', ['2027-01-01 90000', '2027-01-20 99000']],
        ['Remove', '900', ['2027-01-01 90000']],
    ])('"%s" sets the main amount to %s', async (buttonName, expectedText, expectedSegments) => {
        const services = await openAdjustedRent();

        await editAdjustment(buttonName);
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual(expectedSegments);
    });

    test('a main amount typed after its removal applies from the next date', async () => {
        const services = await openAdjustedRent();
        await editAdjustment('Remove');
        await fillField('Amount', '950');

        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual(['2027-01-01 90000', '2027-02-01 95000']);
    });
});

test('a new bill is saved with an adjustment', async () => {
    const { services } = await renderApp({ records: buildRecords(ACCOUNT) });
    await pressButton('Add bill');
    await fillField('Amount', '40');
    await fillField('Name', 'Gym');
    await pickDate('Next date', '2027-01-20');
    await pressButton('Add an amount change');
    await fillField('New amount', '45');
    await pickDate('Starting', '2027-02-15');
    await pressButton('Done');

    await pressButton('Save bill');

    expect(await listSegments(services)).toEqual(['2027-01-20 4000', '2027-02-15 4500']);
});

describe('overridden dates', () => {
    test('the next date passes over a skipped date until that is reset', async () => {
        await openAdjustedRent([buildOverride({ originalDate: '2027-02-01', skipped: true })]);
        expect(screen.getByRole('button', { name: 'Next date, Mar 1, 2027' })).toBeOnTheScreen();

        await pressButton('Reset Mon, Feb 1');

        expect(
            await screen.findByRole('button', { name: 'Next date, Feb 1, 2027' }),
        ).toBeOnTheScreen();
    });

    test('the preview omits a skipped date and shows a moved one', async () => {
        await openAdjustedRent([
            buildOverride({ originalDate: '2027-02-01', newDate: '2027-02-03' }),
            buildOverride({ originalDate: '2027-03-01', skipped: true }),
        ]);

        expect(screen.getByText('Wed, Feb 3 · Thu, Apr 1 · Sat, May 1 …')).toBeOnTheScreen();
    });
});
