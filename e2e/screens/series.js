const { expect } = require('@playwright/test');

const { createFirstAccount, switchAccount } = require('../support/accounts');
const {
    fillField,
    getControl,
    getText,
    openPicker,
    openTab,
    pickDate,
    pressButton,
    toggleSwitch,
} = require('../support/app');
const { updateBalance } = require('../support/balance');
const { getSheet } = require('../support/schedule');
const {
    addExpense,
    addIncome,
    fillYearlyRise,
    openOccurrence,
    openSeries,
    openSeriesList,
    saveOccurrence,
    skipOccurrence,
    stopSeries,
} = require('../support/series');
const { pressWeekRow } = require('../support/timeline');

const TYPICAL = { example: 'typical' };
const EMPTY = { example: 'empty' };
const LARGEST = { example: 'largest' };
const LONG_NAMES = { example: 'longNames' };
const EARLIER_ACCOUNT = { name: 'Personal', balance: '500', startDate: '2027-01-04' };

function waitForButton(page, name) {
    return expect(getControl(page, 'button', name)).toBeVisible();
}

async function openNewSeries(page, type) {
    await openSeriesList(page, type);
    await pressButton(page, `Add ${type}`);
    await waitForButton(page, `Save ${type}`);
}

async function fillNewBill(page, date) {
    await openNewSeries(page, 'bill');
    await fillField(page, 'Amount', '1650');
    await fillField(page, 'Name', 'Rent');
    await pickDate(page, 'Next date', date);
}

async function openEntryActions(page) {
    await openTab(page, 'Weekly');
    await pressButton(page, /^Electric.*Jan 14/);
    await waitForButton(page, /^Edit the series/);
}

/** Opens a bill with a skipped date, a changed next payment and an unsaved yearly increase. */
async function openChangedBill(page) {
    await openOccurrence(page, '2027-01-20', 'Car loan');
    await fillField(page, 'Amount', '360');
    await saveOccurrence(page);
    await skipOccurrence(page, '2027-02-20', 'Car loan');
    await openSeries(page, 'bill', 'Car loan');
    await fillYearlyRise(page, { percent: '3', date: '2027-04-01' });
    await pressButton(page, 'Done');
    await getSheet(page, 'Amount change').waitFor({ state: 'detached' });
}

async function openIrregularIncome(page) {
    await switchAccount(page, 'Studio');
    await openSeries(page, 'income', 'Client invoices');
    await waitForButton(page, /^Payments, /);
}

module.exports = [
    {
        name: 'everyday-spending',
        parameters: {},
        async open(page) {
            await createFirstAccount(page, { name: 'Personal', balance: '500' });
            await openSeriesList(page, 'bill');
            await pressButton(page, /^Everyday spending/);
            await waitForButton(page, 'Save bill');
        },
    },
    { name: 'new-bill', parameters: TYPICAL, open: (page) => fillNewBill(page, '2027-02-01') },
    {
        name: 'new-bill-invalid',
        parameters: EMPTY,
        async open(page) {
            await openNewSeries(page, 'bill');
            await pressButton(page, 'Save bill');
            await expect(getText(page, 'Enter an amount.')).toBeVisible();
        },
    },
    {
        name: 'new-bill-write-failure',
        parameters: { ...TYPICAL, fault: 'write' },
        async open(page) {
            await fillNewBill(page, '2027-02-01');
            await pressButton(page, 'Save bill');
            await expect(page.getByRole('alert')).toContainText("Couldn't save");
        },
    },
    { name: 'new-bill-empty', parameters: TYPICAL, open: (page) => openNewSeries(page, 'bill') },
    {
        name: 'icon-picker',
        parameters: TYPICAL,
        async open(page) {
            await openSeries(page, 'bill', 'Rent');
            await pressButton(page, 'Icon, Home, automatic');
            await expect(getControl(page, 'radio', 'Pets')).toBeVisible();
        },
    },
    {
        name: 'income-editor',
        parameters: TYPICAL,
        open: (page) => openSeries(page, 'income', 'Paycheck'),
    },
    { name: 'bill-editor', open: (page) => openSeries(page, 'bill', 'Rent') },
    { name: 'bill-editor-history', parameters: TYPICAL, open: openChangedBill },
    { name: 'bill-editor-history', parameters: LARGEST, open: openChangedBill },
    ...[
        ['amount-changes', 'Amount changes'],
        ['one-off-changes', 'One-off changes'],
    ].map(([name, label]) => ({
        name,
        parameters: LARGEST,
        async open(page) {
            await openChangedBill(page);
            await openPicker(page, label);
            await waitForButton(page, 'Done');
        },
    })),
    {
        name: 'stopped-bill-editor',
        parameters: TYPICAL,
        async open(page) {
            await stopSeries(page, 'bill', 'Car loan');
            await openSeries(page, 'bill', 'Car loan');
            await expect(getText(page, /^This has stopped/)).toBeVisible();
        },
    },
    {
        name: 'transfer-editor',
        parameters: LONG_NAMES,
        open: (page) => openSeries(page, 'transfer', 'Owner draw'),
    },
    { name: 'irregular-income-editor', parameters: TYPICAL, open: openIrregularIncome },
    {
        name: 'payments',
        parameters: TYPICAL,
        async open(page) {
            await openIrregularIncome(page);
            await openPicker(page, 'Payments');
            await waitForButton(page, 'Add a payment');
        },
    },
    {
        name: 'new-payment',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'Studio');
            await pressButton(page, 'Add');
            await pressButton(page.getByRole('dialog'), /^Add a payment/);
            await fillField(getSheet(page, 'Payment'), 'Amount', '2400');
        },
    },
    {
        name: 'amount-change-invalid',
        parameters: TYPICAL,
        async open(page) {
            await openSeries(page, 'bill', 'Car loan');
            await openPicker(page, 'Amount changes');
            await pressButton(page, 'Done');
            await expect(getText(page, 'Enter an amount.')).toBeVisible();
        },
    },
    {
        name: 'yearly-rise',
        parameters: TYPICAL,
        async open(page) {
            await openSeries(page, 'bill', 'Car loan');
            await fillYearlyRise(page, { percent: '3', date: '2027-04-01' });
        },
    },
    ...[TYPICAL, LONG_NAMES].map((parameters) => ({
        name: 'apply-to-question',
        parameters,
        async open(page) {
            await openSeries(page, 'bill', 'Rent');
            await fillField(page, 'Amount', '1700');
            await pickDate(page, 'Next date', '2027-01-13');
            await pressButton(page, 'Save bill');
            await waitForButton(page, 'Starting today');
        },
    })),
    ...[
        ['included-question', '2027-01-13', "Yes, it's included"],
        ['earlier-date-question', '2027-01-05', 'Save anyway'],
    ].map(([name, date, answer]) => ({
        name,
        parameters: EMPTY,
        async open(page) {
            await fillNewBill(page, date);
            await pressButton(page, 'Save bill');
            await waitForButton(page, answer);
        },
    })),
    {
        name: 'remove-series-question',
        parameters: LONG_NAMES,
        async open(page) {
            await openSeries(page, 'bill', 'Rent');
            await pressButton(page, 'Remove bill');
            await waitForButton(page, 'Stop from now on');
        },
    },
    { name: 'entry-actions', open: openEntryActions },
    {
        name: 'entry-actions-late-income',
        parameters: {},
        async open(page) {
            await createFirstAccount(page, EARLIER_ACCOUNT);
            await addIncome(page, { name: 'Invoice 114', amount: '4200', date: '2027-01-11' });
            await updateBalance(page, '500', ['Invoice 114']);
            await pressWeekRow(page, '2027-01-11', 'Invoice 114');
            await waitForButton(page, /^Set a date/);
        },
    },
    {
        name: 'occurrence-override-early',
        parameters: {},
        async open(page) {
            await createFirstAccount(page, EARLIER_ACCOUNT);
            await addExpense(page, { name: 'Electric', amount: '96.40', date: '2027-01-15' });
            await updateBalance(page, '403.60', ['Electric']);
            await openOccurrence(page, '2027-01-13', 'Electric');
            await expect(getText(page, /^Went through early/)).toBeVisible();
        },
    },
    {
        name: 'occurrence-override',
        async open(page) {
            await openEntryActions(page);
            await pressButton(page, /^Change only this one/);
            await waitForButton(page, 'Save');
        },
    },
    {
        name: 'occurrence-override-changed',
        parameters: TYPICAL,
        async open(page) {
            await openOccurrence(page, '2027-01-14', 'Electric');
            await fillField(page, 'Amount', '82');
            await saveOccurrence(page);
            await openOccurrence(page, '2027-01-14', 'Electric');
            await toggleSwitch(page, 'Skip this one');
        },
    },
];
