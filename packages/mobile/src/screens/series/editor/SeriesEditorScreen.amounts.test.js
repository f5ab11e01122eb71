import { screen } from '@testing-library/react-native';

import { buildSegment } from '../../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    pickDate,
    pressButton,
    pressControl,
} from '../../../../testing/renderApp';
import { updateSeries } from '../../../records';
import { fillNewBill, listSegments, openRent, queryButton } from './testing/editorSteps';

const APRIL_RISE = { effectiveFrom: '2027-04-01', amount: 92700, yearlyIncreasePct: 3 };

function openRentWithSegment(fields) {
    return openRent({ parts: [{ amountSegments: [buildSegment(fields)] }] });
}

async function enterNewAmount(text, date) {
    await fillField('Changes to', text);
    await pickDate('Starting', date);
    await pressButton('Done');
}

async function enterRise(text, date) {
    await pressControl('radio', 'Yearly rise');
    await fillField('Rise each year', text);
    await pickDate('First rise', date);
    await pressButton('Done');
}

/** Closes the list of amount changes, and saves the bill. */
async function closeListAndSave() {
    await pressButton('Done');
    await pressButton('Save bill');
}

describe('a new amount change', () => {
    test('is saved with a new series', async () => {
        const services = await fillNewBill();
        await pressButton('Amount changes, None');
        await enterNewAmount('45', '2027-02-15');
        expect(queryButton('Amount changes, $45.00 from Feb 15')).toBeOnTheScreen();

        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual(['2027-01-20 4000', '2027-02-15 4500']);
    });

    test('can be a yearly rise, which first applies on its date', async () => {
        const services = await openRent();
        await pressButton('Amount changes, None');
        await enterRise('3', '2027-04-01');
        expect(queryButton('Amount changes, Rises 3% each April')).toBeOnTheScreen();

        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual(['2027-01-01 90000', '2027-04-01 92700 +3%']);
    });

    test.each([
        ['', 'Enter a rise above zero.'],
        ['21', 'Enter an increase from 0 to 20.'],
    ])('refuses a rise of "%s"', async (text, expectedMessage) => {
        await openRent();
        await pressButton('Amount changes, None');

        await enterRise(text, '2027-04-01');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    test('refuses the first date of a new series', async () => {
        await fillNewBill();
        await pressButton('Amount changes, None');

        await enterNewAmount('45', '2027-01-20');

        expect(await screen.findByText('Choose a date after the first payment.')).toBeOnTheScreen();
    });

    test('refuses the date of another change', async () => {
        await openRentWithSegment(APRIL_RISE);
        await pressButton(/^Amount changes, /);
        await pressButton('Add a change');

        await enterNewAmount('950', '2027-04-01');

        expect(await screen.findByText('Another amount change has this date.')).toBeOnTheScreen();
    });

    test('can continue the yearly rise before it', async () => {
        const services = await openRentWithSegment(APRIL_RISE);
        await pressButton(/^Amount changes, /);
        await pressButton('Add a change');
        await fillField('Then rises each year by', '2.5');
        await enterNewAmount('1000', '2027-09-01');

        await closeListAndSave();

        expect(await listSegments(services)).toEqual([
            '2027-01-01 90000',
            '2027-04-01 92700 +3%',
            '2027-09-01 100000 +2.5%',
        ]);
    });

    test('asks before what was typed is discarded', async () => {
        await openRent();
        await pressButton('Amount changes, None');
        await fillField('Changes to', '950');

        await pressButton('Close');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Changes to')).toHaveDisplayValue('950');
    });

    test('leaves one that arrived while the editor was open', async () => {
        const services = await openRent();
        await pressButton('Amount changes, None');
        await enterNewAmount('950', '2027-03-01');
        const addedAmountChanges = [{ date: '2027-06-01', amount: 99000 }];
        await commitEdit(updateSeries, { id: 'rent', addedAmountChanges });

        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual([
            '2027-01-01 90000',
            '2027-03-01 95000',
            '2027-06-01 99000',
        ]);
    });
});

describe('a stored amount change', () => {
    test('is listed under the original amount', async () => {
        await openRentWithSegment(APRIL_RISE);

        await pressButton(/^Amount changes, /);

        expect(await screen.findByText('Originally $900.00')).toBeOnTheScreen();
    });

    test('that is a rise takes a new percentage', async () => {
        const services = await openRentWithSegment(APRIL_RISE);
        await pressButton('Amount changes, Rises 3% each April');
        await pressButton(/^Rises 3% each April/);
        await fillField('Rise each year', '5');
        await pressButton('Done');

        await closeListAndSave();

        expect(await listSegments(services)).toEqual(['2027-01-01 90000', '2027-04-01 94500 +5%']);
    });

    describe('that applies to the next payment', () => {
        async function removeChange() {
            const services = await openRentWithSegment({
                effectiveFrom: '2027-01-20',
                amount: 95000,
            });
            await pressButton('Amount changes, $950.00 from Jan 20');
            await pressButton(/From Jan 20, 2027/);
            await pressButton('Remove');
            return services;
        }

        test('names the next amount once it is removed', async () => {
            const services = await removeChange();
            expect(screen.getByText('The next one, on Feb 1, is $900.00')).toBeOnTheScreen();

            await pressButton('Save bill');

            expect(await listSegments(services)).toEqual(['2027-01-01 90000']);
        });

        test('gives way to a main amount that is typed after its removal', async () => {
            const services = await removeChange();
            await fillField('Amount', '960');

            await pressButton('Save bill');
            await pressButton('From the next one on');

            expect(await listSegments(services)).toEqual(['2027-01-01 90000', '2027-02-01 96000']);
        });
    });
});
