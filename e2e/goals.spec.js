const { expect, test } = require('@playwright/test');

const { createFirstAccount } = require('./support/accounts');
const { fillField, getDialog, getText, openApp, openTab, pressButton } = require('./support/app');
const { addGoal, getGoalCard, openGoal } = require('./support/planning');
const { addExpense } = require('./support/series');
const { readWeek } = require('./support/timeline');

/** Starts on January 13 with 2,000, a goal called Repairs and a monthly allocation to it. */
async function createGoalWithAllocation(page, goal, allocation) {
    await openApp(page);
    await createFirstAccount(page, { name: 'Personal', balance: '2000' });
    await addGoal(page, { name: 'Repairs', ...goal });
    await addExpense(page, { type: 'allocation', name: 'Saving', goal: 'Repairs', ...allocation });
}

async function openSavingsOn(page, date) {
    await openApp(page, { now: date });
    await openTab(page, 'Savings');
}

/** By February 24, two allocations of 300 have filled the goal, and it has paid a bill of 600. */
async function payBillFromGoal(page) {
    await createGoalWithAllocation(page, { target: '600' }, { amount: '300', date: '2027-01-20' });
    const bill = { name: 'Brakes', amount: '600', date: '2027-02-22', schedule: 'Once' };
    await addExpense(page, { ...bill, goal: 'Repairs' });
    await expect(getGoalCard(page, 'Repairs')).toContainText('Brakes is covered');
    await openSavingsOn(page, '2027-02-24');
    await expect(getGoalCard(page, 'Repairs')).toContainText('$0.00 of $600.00');
}

async function expectUnchangedPast(page) {
    await expect(page.getByRole('img', { name: /Savings: from \$0\.00 to/ })).toBeVisible();
    expect(await readWeek(page, '2027-02-22')).toMatchObject({
        openingBalance: '$1,400.00',
        closingBalance: '$1,400.00',
        rows: [{ name: 'Brakes', note: expect.stringContaining('Repairs') }],
    });
}

test('goal history: deleting a goal that has paid a bill creates no savings', async ({ page }) => {
    await payBillFromGoal(page);
    await openGoal(page, 'Repairs');
    await pressButton(page, 'Delete goal');
    await pressButton(getDialog(page), 'Delete');
    await expect(getText(page, 'Add a goal to see when you reach it')).toBeVisible();
    await expectUnchangedPast(page);
});

test('goal history: linking an allocation to a new goal keeps the past', async ({ page }) => {
    await payBillFromGoal(page);
    await addGoal(page, {
        name: 'Bike',
        target: '900',
        allocations: ['Saving'],
        applyTo: 'From today',
    });
    await expect(getGoalCard(page, 'Bike')).toContainText('$0.00 of $900.00');
    await expect(getGoalCard(page, 'Bike')).toContainText('Projected to reach on May 20, 2027');
    await expectUnchangedPast(page);
});

test("goal history: linking for the past too names the effect on today's balance", async ({
    page,
}) => {
    await payBillFromGoal(page);
    await openGoal(page, 'Repairs');
    await page.getByRole('switch', { name: /^Saving/ }).click();
    await pressButton(page, 'Save goal');
    await expect(getDialog(page)).toContainText('2 past payments');
    await expect(getDialog(page)).toContainText('$600.00');
    await pressButton(getDialog(page), 'All, including past');
    await expect(page.getByRole('img', { name: /Savings: from \$600\.00 to/ })).toBeVisible();
    await pressButton(page, 'Undo');
    await expectUnchangedPast(page);
});

test('goal history: a goal that holds 300 after a shortfall is updated to 700', async ({
    page,
}) => {
    await createGoalWithAllocation(page, { target: '1000' }, { amount: '300', date: '2027-01-20' });
    const bill = { name: 'Brakes', amount: '700', date: '2027-01-25', schedule: 'Once' };
    await addExpense(page, { ...bill, goal: 'Repairs' });
    await expect(getGoalCard(page, 'Repairs')).toContainText('$400.00 short for Brakes on Jan 25');

    await openSavingsOn(page, '2027-02-22');
    await expect(getGoalCard(page, 'Repairs')).toContainText('$300.00 of $1,000.00');
    await pressButton(page, 'Update Repairs');
    await fillField(page, 'What it holds today', '700');
    await pressButton(page, 'Save amount');
    await expect(getGoalCard(page, 'Repairs')).toContainText('$700.00 of $1,000.00');
    expect(await readWeek(page, '2027-02-22')).toMatchObject({
        closingBalance: '$1,000.00',
        rows: [],
    });
});

test('goal history: 100 a month toward 1,200 by December 31 is on track all year', async ({
    page,
}) => {
    await createGoalWithAllocation(
        page,
        { target: '1200', targetDate: '2027-12-31' },
        { amount: '100', date: '2027-01-25' },
    );
    for (const date of ['2027-01-13', '2027-02-01', '2027-07-26', '2027-11-30']) {
        await openSavingsOn(page, date);
        await expect(getGoalCard(page, 'Repairs')).toContainText('On track for Dec 31, 2027');
    }
});

test('goal history: a goal is reached on the day that it pays its bill', async ({ page }) => {
    await createGoalWithAllocation(page, { target: '1200' }, { amount: '100', date: '2027-02-01' });
    const bill = { name: 'Insurance', amount: '1200', date: '2028-01-01', schedule: 'Yearly' };
    await addExpense(page, { ...bill, goal: 'Repairs' });
    await expect(getGoalCard(page, 'Repairs')).toContainText('Projected to reach on Jan 1, 2028');
    await expect(getGoalCard(page, 'Repairs')).toContainText('Insurance is covered');
});
