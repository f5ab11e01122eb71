const { expect, test } = require('@playwright/test');

const {
    chooseOption,
    fillField,
    getControl,
    openApp,
    openTab,
    pickOpenDate,
    pressButton,
    toggleSwitch,
} = require('./support/app');
const { startTapCounter, typeInFocusedField } = require('./support/tapCounter');
const { getCalendarDay, readWeek } = require('./support/timeline');

test('taps: a first forecast with pay, rent and everyday spending', async ({ page }) => {
    await openApp(page);
    const readCounts = await startTapCounter(page);

    await pressButton(page, 'Create your first account');
    await typeInFocusedField(page, 'Starting balance', '500');
    await pressButton(page, 'Save account');
    await pressButton(page, /^Income Pay, invoices/);
    await typeInFocusedField(page, 'Amount', '1840');
    await pickOpenDate(page, '2027-01-15');
    await pressButton(page, 'Save income');
    await pressButton(page, 'Rent');
    await typeInFocusedField(page, 'Amount', '1650');
    await pressButton(page, 'Save bill');
    await pressButton(page, 'Everyday spending');
    await typeInFocusedField(page, 'Amount', '135');
    await pressButton(page, 'Save bill');
    await expect(page.getByTestId('setup-items').getByRole('button')).toHaveText([
        /Pay.*Every 2 weeks on Friday.*\+\$1,840\.00.*Jan 15/,
        /Rent.*Monthly on the 1st.*\$1,650\.00.*Feb 1/,
        /Everyday spending.*Weekly on Thursday.*\$135\.00.*Jan 14/,
    ]);
    await pressButton(page, 'Done');

    await expect(page.getByTestId('week-closing-balance')).toHaveText('$2,205.00');
    expect(await readCounts()).toEqual({ tapCount: 10, fieldCount: 4 });
});

test("taps: a one-off on the day of the account's latest balance", async ({ page }) => {
    await openApp(page, { example: 'empty' });
    const readCounts = await startTapCounter(page);

    await pressButton(page, 'Add');
    await pressButton(page, /^One-off/);
    await typeInFocusedField(page, 'Amount', '42.50');
    await pressButton(page, 'Save one-off');

    await expect(page.getByTestId('today-balance')).toHaveText('$457.50');
    expect(await readCounts()).toEqual({ tapCount: 3, fieldCount: 1 });
});

test('one-off: one that the balance includes is listed and not counted again', async ({ page }) => {
    await openApp(page, { example: 'empty' });
    await pressButton(page, 'Add');
    await pressButton(page, /^One-off/);
    await fillField(page, 'Amount', '42.50');
    await fillField(page, 'Name', 'Vet');
    await toggleSwitch(page, /^Already in the balance/);

    await pressButton(page, 'Save one-off');

    await expect(page.getByTestId('today-balance')).toHaveText('$500.00');
    await pressButton(page, 'Income and bills');
    await expect(getControl(page, 'heading', 'Past one-offs')).toBeVisible();
    await expect(getControl(page, 'button', /^Vet/)).toContainText('$42.50');
});

test("one-off: the calendar's Add opens it on the selected day", async ({ page }) => {
    await openApp(page, { example: 'empty' });
    await openTab(page, 'Weekly');
    await chooseOption(page, 'Calendar');
    await getCalendarDay(page, '2027-01-21').click();

    await pressButton(page, 'Add on Thu, Jan 21');
    await chooseOption(page, 'Money in');
    await fillField(page, 'Amount', '20');
    await pressButton(page, 'Save one-off');

    await chooseOption(page, 'Weeks');
    expect((await readWeek(page, '2027-01-21')).rows).toMatchObject([
        { name: 'One-off income', date: 'Jan 21', amount: '+$20.00', balance: '$520.00' },
    ]);
});
