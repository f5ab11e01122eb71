const { expect, test } = require('@playwright/test');

const {
    chooseAccountOption,
    createFirstAccount,
    deleteAccount,
    openAccountSwitcher,
    switchAccount,
} = require('./support/accounts');
const {
    chooseOption,
    fillField,
    getControl,
    getText,
    openApp,
    openTab,
    pickDate,
    pressButton,
    toggleSwitch,
} = require('./support/app');
const { saveBalance } = require('./support/balance');
const { addDebt } = require('./support/debts');
const { addExpense } = require('./support/series');
const { readWeek } = require('./support/timeline');

const VISA = {
    type: 'Credit card',
    name: 'Visa',
    owed: '500',
    days: { 'Due day': '9th', 'Statement day': '15th' },
};
const CAR_LOAN = {
    type: 'Loan',
    name: 'Car',
    owed: '1000',
    days: { 'Due day': '1st' },
    fields: { Payment: '300', 'Yearly rate': '12' },
};

async function startWithDebt(page, debt) {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '3000' });
    await addDebt(page, debt);
}

async function openLater(page, now) {
    await openApp(page, { now });
    await page.getByTestId('owed-today').waitFor();
}

test('card: a charge reaches the paying account as an estimate, until the statement is typed', async ({
    page,
}) => {
    await startWithDebt(page, VISA);
    await addExpense(page, { name: 'Gym', amount: '80', date: '2027-01-14' });
    await openTab(page, 'Dashboard');
    await expect(page.getByTestId('next-payment')).toContainText('$580.00');

    await switchAccount(page, 'Personal');
    const payment = page.getByTestId('next-bill').first();
    await expect(payment).toContainText(/Visa payment.*Feb 9.*Estimate.*\$580\.00/);
    await payment.click();
    await fillField(page, 'Statement amount', '612.40');
    await pressButton(page, 'Save');

    await expect(payment).toContainText('$612.40');
    await expect(payment).not.toContainText('Estimate');
    expect((await readWeek(page, '2027-02-09')).closingBalance).toBe('$2,387.60');
});

test('card: Update balance takes what is owed as a positive amount', async ({ page }) => {
    await startWithDebt(page, VISA);
    await pressButton(page, 'Update balance');
    await fillField(page, 'What you owe now', '650');
    await expect(getText(page, '$150.00 more than expected')).toBeVisible();
    await saveBalance(page);

    await expect(page.getByTestId('owed-today')).toHaveText('$650.00');
    await expect(page.getByTestId('next-payment')).toContainText('$650.00');
});

test('card: a fixed payment that is less than the interest never clears it', async ({ page }) => {
    await startWithDebt(page, VISA);
    await chooseAccountOption(page, 'Visa', 'Edit account');
    await chooseOption(page, 'Fixed payment');
    await fillField(page, 'Payment', '5');
    await fillField(page, 'Yearly rate', '24');
    await pressButton(page, 'Save account');

    await expect(
        getText(page, 'These payments do not clear what is owed, even in 50 years.'),
    ).toBeVisible();
});

test('card: the switcher totals the debts, and leaves them out of All accounts', async ({
    page,
}) => {
    await openApp(page, { example: 'debts' });
    await openAccountSwitcher(page);

    await expect(page.getByTestId('total-owed')).toContainText('$17,242.50');
    await expect(getControl(page, 'button', /^All accounts/)).toContainText('2 accounts');
});

test('loan: paying more is compared in the Sandbox', async ({ page }) => {
    await startWithDebt(page, CAR_LOAN);
    await expect(page.getByTestId('payoff-date')).toHaveText('May 2027');
    await expect(getText(page, '4 payments')).toBeVisible();
    await expect(page.getByTestId('interest-to-come')).toContainText('$22.48');

    await pressButton(page, 'Try paying more');
    await fillField(page, 'New amount', '600');
    await pressButton(page, 'Try it');

    const getRow = (label) => page.getByRole('row').filter({ hasText: label });
    await expect(page.getByTestId('scenario-difference')).toContainText('8.38');
    await expect(getRow('Paid off')).toContainText(/May 2027.*Mar 2027/);
    await expect(getRow('Interest')).toContainText(/\$22\.48.*\$14\.10/);
    await expect(getRow('Lowest in Personal')).toContainText(/\$1,977\.52.*\$1,985\.90/);
});

test('loan: a rate that changes from a date changes the interest to come', async ({ page }) => {
    await startWithDebt(page, CAR_LOAN);
    await chooseAccountOption(page, 'Car', 'Edit account');
    await toggleSwitch(page, /^The rate changes/);
    await pickDate(page, 'From', '2027-02-15');
    await fillField(page, 'New yearly rate', '0');
    await pressButton(page, 'Save account');

    await expect(getText(page, '12% a year · 0% from Feb 15')).toBeVisible();
    await expect(page.getByTestId('interest-to-come')).toContainText('$10.00');
});

test('loan: it ends when paid off, and deleting it keeps the past payments', async ({ page }) => {
    await startWithDebt(page, CAR_LOAN);
    await openLater(page, '2027-07-10');
    await expect(getText(page, 'This loan is paid off.')).toBeVisible();

    await deleteAccount(page, 'Car');

    await expect(page.getByTestId('week-closing-balance')).toHaveText('$1,977.52');
});
