const { expect, test } = require('@playwright/test');

const { addAccount, createFirstAccount, switchAccount } = require('./support/accounts');
const { getDialog, getText, openApp, pickOpenDate, pressButton } = require('./support/app');
const {
    enterBalance,
    getItemCheckbox,
    markOtherItem,
    saveBalance,
    updateBalance,
} = require('./support/balance');
const { addExpense, addIncome } = require('./support/series');
const { readWeek } = require('./support/timeline');

function expectTodayBalance(page, text) {
    return expect(page.getByTestId('today-balance')).toHaveText(text);
}

/** 3,000.00 on January 13, a loan of 342 on the 20th and rent of 1,200 on the 1st. */
async function enterLoanAndRent(page) {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '3000' });
    await addExpense(page, { name: 'Loan', amount: '342', date: '2027-01-20' });
    await addExpense(page, { name: 'Rent', amount: '1200', date: '2027-02-01' });
}

/** An invoice of 4,200 due on January 20, which is unticked on the 25th with 3,800 in the bank. */
async function enterLateInvoice(page) {
    await openApp(page);
    await createFirstAccount(page, { name: 'Studio', balance: '3800' });
    await addIncome(page, {
        name: 'Invoice 114',
        amount: '4200',
        date: '2027-01-20',
        schedule: 'Once',
    });
    await openApp(page, { now: '2027-01-25' });
    await updateBalance(page, '3800', ['Invoice 114']);
}

test('late and early: an unpaid loan and rent paid early each count once', async ({ page }) => {
    await enterLoanAndRent(page);
    await openApp(page, { now: '2027-01-28' });

    await enterBalance(page, '1800');
    await getItemCheckbox(page, 'Loan').click();
    await getItemCheckbox(page, 'Rent').click();

    await expect(getText(page, 'Jan 20 · late, still counted')).toBeVisible();
    await expect(getText(page, 'Due Feb 1 · paid early')).toBeVisible();
    await expect(page.getByTestId('today-becomes')).toContainText('$1,458.00');
    await saveBalance(page);
    await expectTodayBalance(page, '$1,458.00');
    await openApp(page, { now: '2027-02-02' });
    await expectTodayBalance(page, '$1,458.00');
});

test('late and early: a late loan is still listed at the next update', async ({ page }) => {
    await enterLoanAndRent(page);
    await openApp(page, { now: '2027-02-12' });
    await updateBalance(page, '1800', ['Loan']);
    await openApp(page, { now: '2027-02-20' });

    await enterBalance(page, '1458');

    await expect(getItemCheckbox(page, 'Loan, Jan 20 · late, still counted')).not.toBeChecked();
    await expect(getItemCheckbox(page, 'Loan, Today')).toBeChecked();
    await saveBalance(page);
    await expectTodayBalance(page, '$1,116.00');
});

test('late and early: a late invoice counts only from the date that it is given', async ({
    page,
}) => {
    await enterLateInvoice(page);
    await expectTodayBalance(page, '$3,800.00');
    await expect(getText(page, 'Waiting for Invoice 114, $4,200.00')).toBeVisible();

    await pressButton(page, 'Update');
    await pressButton(page, 'Set a date, Invoice 114');
    await pickOpenDate(getDialog(page), '2027-02-10');
    await saveBalance(page);

    await expect(getText(page, /^Waiting for/)).toBeHidden();
    await expectTodayBalance(page, '$3,800.00');
    await openApp(page, { now: '2027-02-10' });
    await expectTodayBalance(page, '$8,000.00');
});

test('late and early: a late invoice counts once when it arrives', async ({ page }) => {
    await enterLateInvoice(page);
    await openApp(page, { now: '2027-02-03' });

    await updateBalance(page, '8000', ['Invoice 114']);

    await expectTodayBalance(page, '$8,000.00');
    expect((await readWeek(page, '2027-02-03')).rows).toMatchObject([
        { name: 'Invoice 114', date: 'Feb 3', amount: '+$4,200.00' },
        { name: 'Balance update', amount: '$0.00' },
    ]);
});

test('late and early: a transfer unticked by its receiver leaves the sender', async ({ page }) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '500' });
    await addAccount(page, { name: 'Business', balance: '3000' });
    await addExpense(page, {
        type: 'transfer',
        name: 'Draw',
        amount: '200',
        date: '2027-01-19',
        toAccount: 'Personal',
    });
    await openApp(page, { now: '2027-01-21' });
    await switchAccount(page, 'Personal');

    await updateBalance(page, '500', ['Draw']);

    await expectTodayBalance(page, '$700.00');
    await switchAccount(page, 'Business');
    expect((await readWeek(page, '2027-01-21')).rows).toMatchObject([
        { name: 'Draw', date: 'Jan 19', balance: '$2,800.00' },
    ]);
});

test('late and early: a payment ticked early and then unticked is back on its date', async ({
    page,
}) => {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '1000' });
    await addExpense(page, { name: 'Visa', amount: '640', date: '2027-01-28' });
    await openApp(page, { now: '2027-01-26' });
    await updateBalance(page, '1000', ['Visa']);

    await pressButton(page, 'Update balance');
    await getItemCheckbox(page, 'Visa, Due Jan 28 · paid early').click();
    await saveBalance(page);

    await expectTodayBalance(page, '$1,000.00');
    expect((await readWeek(page, '2027-01-26')).rows).toMatchObject([
        { name: 'Balance update', date: 'Jan 26', amount: '$0.00' },
        { name: 'Visa', date: 'Jan 28', balance: '$360.00' },
    ]);
});

test('late and early: rent paid two weeks early is found by searching', async ({ page }) => {
    await enterLoanAndRent(page);
    await openApp(page, { now: '2027-01-18' });

    await enterBalance(page, '1800');
    await markOtherItem(page, 'Early', 'Rent');
    await saveBalance(page);

    await openApp(page, { now: '2027-02-02' });
    await expectTodayBalance(page, '$1,458.00');
});
