import { screen } from '@testing-library/react-native';

import {
    buildExpenseTables,
    buildOverride,
    buildSegment,
} from '../../../../testing/recordFactories';
import { fillField, pressButton } from '../../../../testing/renderApp';
import { listSegments, openBills } from './testing/editorSteps';

/** Rent is 900.00 on January 1 and 950.00 from its next date, February 1. */
async function openAdjustedRent(overrides = []) {
    const services = await openBills([
        buildExpenseTables({ amount: 90000 }),
        {
            amountSegments: [buildSegment({ effectiveFrom: '2027-01-20', amount: 95000 })],
            overrides,
        },
    ]);
    await pressButton(/Rent/);
    return services;
}

async function editAdjustment(buttonName) {
    await pressButton(/From Wed, Jan 20/);
    await fillField('New amount', '990');
    await pressButton(buttonName);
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
