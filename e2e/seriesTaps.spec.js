const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { getText, openApp, pickOpenDate, pressButton } = require('./support/app');
const { addExpense, addIncome, closeSeriesList, fillYearlyRise } = require('./support/series');
const { startTapCounter, typeInFocusedField } = require('./support/tapCounter');
const { readWeek } = require('./support/timeline');

/** Enters a bill in the open, empty editor with one tap, which is on `date`. */
async function typeBill(page, { amount, name, date }) {
    await typeInFocusedField(page, 'Amount', amount);
    await page.keyboard.press('Enter');
    await typeInFocusedField(page, 'Name', name);
    await pickOpenDate(page, date);
}

async function openNewBill(page) {
    await pressButton(page, 'Add');
    await pressButton(page.getByRole('dialog'), /^Bill/);
}

test('taps: a monthly bill from the Dashboard', async ({ page }) => {
    await openApp(page, { example: 'empty' });
    const readCounts = await startTapCounter(page);

    await openNewBill(page);
    await typeBill(page, { amount: '45', name: 'Phone', date: '2027-01-20' });
    await pressButton(page, 'Save bill');

    await expect(getText(page, 'Phone saved')).toBeVisible();
    expect(await readCounts()).toEqual({ tapCount: 4, fieldCount: 2 });
    expect((await readWeek(page, '2027-02-20')).rows).toMatchObject([
        { name: 'Phone', date: 'Feb 20', amount: '−$45.00' },
    ]);
});

test('taps: a second bill after "Save and add another"', async ({ page }) => {
    await openApp(page, { example: 'empty' });
    await openNewBill(page);
    await typeBill(page, { amount: '45', name: 'Phone', date: '2027-01-20' });
    await pressButton(page, 'Save and add another');
    await expect(getText(page, 'Phone saved')).toBeVisible();
    const readCounts = await startTapCounter(page);

    await typeBill(page, { amount: '30', name: 'Gym', date: '2027-01-21' });
    await pressButton(page, 'Save bill');

    await expect(getText(page, 'Gym saved')).toBeVisible();
    expect(await readCounts()).toEqual({ tapCount: 2, fieldCount: 2 });
    expect((await readWeek(page, '2027-01-20')).rows).toMatchObject([
        { name: 'Phone', amount: '−$45.00' },
        { name: 'Gym', amount: '−$30.00' },
    ]);
});

test('repeat sheet: a 3% yearly raise with rising rent', async ({ page }) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '2000' });
    await addIncome(page, { name: 'Salary', amount: '3000', date: '2027-01-28' });
    await addExpense(page, { name: 'Rent', amount: '1200', date: '2027-02-01' });
    const readCounts = await startTapCounter(page);

    await pressButton(page, 'Income and bills');
    for (const [name, type, percent] of [
        ['Salary', 'income', '3'],
        ['Rent', 'bill', '4'],
    ]) {
        await pressButton(page, new RegExp(`^${name} Monthly`));
        await fillYearlyRise(page, { percent, date: '2027-04-01' });
        await pressButton(page, 'Done');
        await expect(getText(page, `Rises ${percent}% each April`)).toBeVisible();
        await pressButton(page, `Save ${type}`);
    }
    expect(await readCounts()).toEqual({ tapCount: 19, fieldCount: 2 });
    await closeSeriesList(page);

    const amounts = [];
    for (const date of ['2027-03-01', '2027-04-01', '2027-04-28', '2028-04-01', '2028-04-28']) {
        const { rows } = await readWeek(page, date);
        amounts.push(rows.map((row) => `${row.name} ${row.amount}`));
    }
    expect(amounts).toEqual([
        ['Salary +$3,000.00', 'Rent −$1,200.00'],
        ['Salary +$3,000.00', 'Rent −$1,248.00'],
        ['Salary +$3,090.00', 'Rent −$1,248.00'],
        ['Salary +$3,090.00', 'Rent −$1,297.92'],
        ['Salary +$3,182.70'],
    ]);
});
