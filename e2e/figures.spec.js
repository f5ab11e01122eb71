const { expect, test } = require('@playwright/test');

const {
    addAccount,
    chooseAccountOption,
    createFirstAccount,
    openAccountSwitcher,
    switchAccount,
} = require('./support/accounts');
const {
    chooseOption,
    getControl,
    getText,
    openApp,
    openPicker,
    openTab,
    pressButton,
} = require('./support/app');
const { updateBalance } = require('./support/balance');
const { openFreeToSpend, submitMinimum } = require('./support/figures');
const { addExpense, addIncome } = require('./support/series');
const { getCalendarDay, readCycle, readWeek } = require('./support/timeline');

/** 1,000.00 on Monday, March 1. Each month has rent of 700 on the 3rd and pay of 900 on the 15th. */
async function enterPlan(page) {
    await openApp(page, { now: '2027-03-01' });
    await createFirstAccount(page, { name: 'Personal', balance: '1000' });
    await addExpense(page, { name: 'Rent', amount: '700', date: '2027-03-03' });
    await addIncome(page, { amount: '900', date: '2027-03-15' });
}

async function setMinimum(page, minimum) {
    await chooseAccountOption(page, 'Personal', 'Edit account');
    await openPicker(page, 'Minimum balance');
    await submitMinimum(page, minimum);
    await pressButton(page, 'Save account');
    await expect(getText(page, 'Personal saved')).toBeVisible();
}

test('free to spend: the sheet shows the sum, and follows a new minimum', async ({ page }) => {
    await enterPlan(page);
    await expect(page.getByTestId('free-to-spend')).toHaveText('$300.00');

    await openFreeToSpend(page);
    await expect(getText(page, 'Lowest balance, Mar 3, after Rent')).toBeVisible();
    await pressButton(page, /^Your minimum/);
    await submitMinimum(page, { buffer: '200' });

    await expect(page.getByTestId('free-to-spend-total')).toHaveText('$100.00');
});

test('free to spend: an amount added on its day keeps the balance above zero', async ({ page }) => {
    await enterPlan(page);

    await openFreeToSpend(page, '450');
    await expect(page.getByTestId('spending-answer')).toContainText(/From Mon, Mar 15.*\$50\.00/);
    await pressButton(page, 'Add on that day');
    await pressButton(page, 'Save one-off');

    await expect(getText(page, 'Lowest $50.00 on Apr 3')).toBeVisible();
    await expect(page.getByTestId('free-to-spend')).toHaveText('$50.00');
});

test('free to spend: trying an amount in the Sandbox leaves the real plan', async ({ page }) => {
    await enterPlan(page);

    await openFreeToSpend(page, '450');
    await pressButton(page, 'Try in Sandbox');

    await expect(page.getByTestId('real-ending-balance')).toHaveText('$3,400.00');
    await expect(page.getByTestId('scenario-ending-balance')).toHaveText('$2,950.00');
    await openTab(page, 'Dashboard');
    await expect(page.getByTestId('free-to-spend')).toHaveText('$300.00');
});

test('minimum balance: a buffer marks the Dashboard, week, cycle, calendar and Sandbox', async ({
    page,
}) => {
    const notice = 'Below your $400 minimum from Wed, Mar 3';
    await enterPlan(page);

    await setMinimum(page, { buffer: '400' });

    await expect(getText(page, notice)).toBeVisible();
    expect((await readCycle(page, '2027-03-03')).lowBalance).toContain(notice);
    expect((await readWeek(page, '2027-03-03')).lowBalance).toContain(notice);
    await chooseOption(page, 'Calendar');
    await expect(page.getByTestId('day-fill/2027-03-03')).not.toHaveCSS(
        'background-color',
        'rgba(0, 0, 0, 0)',
    );
    await expect(getCalendarDay(page, '2027-03-03')).toContainText('300');
    await openTab(page, 'Sandbox');
    await pressButton(page, 'Start scenario');
    await expect(getText(page, `${notice}, as in your real plan`)).toBeVisible();
});

test('minimum balance: the switcher names an account that is below it now', async ({ page }) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '150' });
    await setMinimum(page, { buffer: '200' });

    await openAccountSwitcher(page);

    await expect(getText(page.getByRole('dialog'), 'Below your $200 minimum now')).toBeVisible();
});

test('minimum balance: an overdraft limit removes the notice and is said to be included', async ({
    page,
}) => {
    await openApp(page, { now: '2027-03-01' });
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addExpense(page, { name: 'Repair', amount: '650', date: '2027-03-02', schedule: 'Once' });
    await expect(getText(page, 'Below zero from Tue, Mar 2')).toBeVisible();

    await setMinimum(page, { overdraft: '500' });

    await expect(page.getByTestId('low-balance')).toHaveCount(0);
    await expect(getControl(page, 'button', /^Free to spend/)).toContainText(
        '$350.00Includes overdraft',
    );
});

test('minimum balance: View shows the week concerned after Weekly has scrolled away', async ({
    page,
}) => {
    await enterPlan(page);
    await setMinimum(page, { buffer: '400' });
    await readWeek(page, '2027-09-01');
    await openTab(page, 'Dashboard');

    await pressButton(page, 'View');

    await expect(getText(page, 'This week')).toBeInViewport();
});

test('totals: All accounts counts an account from its balance date', async ({ page }) => {
    await openApp(page, { now: '2027-03-01' });
    await createFirstAccount(page, { name: 'Personal', balance: '1000' });
    await addExpense(page, { name: 'Rent', amount: '100', date: '2027-03-03' });
    await addAccount(page, { name: 'Studio', balance: '5000', startDate: '2027-05-01' });

    await switchAccount(page, 'All accounts');

    await expect(page.getByTestId('today-balance')).toHaveText('$1,000.00');
    expect(await readWeek(page, '2027-05-01')).toMatchObject({
        closingBalance: '$5,800.00',
        rows: [{ name: 'Starting balance', amount: '+$5,000.00' }],
    });
});

test('totals: the days before the first payday have totals', async ({ page }) => {
    await enterPlan(page);

    expect(await readCycle(page, '2027-03-03')).toMatchObject({ bills: '−$700.00' });
});

test('totals: the usual difference goes into Everyday spending once', async ({ page }) => {
    await openApp(page, { now: '2027-03-01' });
    await createFirstAccount(page, { name: 'Personal', balance: '1000' });
    for (const [now, balance] of [
        ['2027-03-08', '950'],
        ['2027-03-15', '920'],
        ['2027-03-29', '800'],
    ]) {
        await openApp(page, { now });
        await updateBalance(page, balance);
    }

    await pressButton(page, 'Add $50.00 a week as Everyday spending');

    await expect(page.getByTestId('free-to-spend')).toHaveText('$150.00');
    await openTab(page, 'Savings');
    const card = page.getByTestId('usual-difference').last();
    await expect(card).toContainText('Everyday spending is $50.00 from Mar 30.');
    await expect(card.getByRole('button')).toHaveCount(0);
});
