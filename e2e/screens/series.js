const { expect } = require('@playwright/test');

const { createFirstAccount, switchAccount } = require('../support/accounts');
const {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    getText,
    openTab,
    pickDate,
    pressButton,
    toggleSwitch,
} = require('../support/app');
const {
    addAdjustment,
    openOccurrence,
    openSeries,
    openSeriesList,
    skipOccurrence,
    stopSeries,
} = require('../support/series');

const TYPICAL = { example: 'typical' };
const EMPTY = { example: 'empty' };
const LONG_NAMES = { example: 'longNames' };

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
    {
        name: 'new-income-more-schedules',
        parameters: EMPTY,
        async open(page) {
            await openNewSeries(page, 'income');
            await pressButton(page, 'More…');
            await chooseOption(page, 'Twice a month');
            await pickDate(page, 'Next date', '2027-01-15');
            await chooseOption(page, 'Friday before');
        },
    },
    { name: 'bill-editor', open: (page) => openSeries(page, 'bill', 'Rent') },
    {
        name: 'bill-editor-history',
        parameters: { example: 'largest' },
        async open(page) {
            await skipOccurrence(page, '2027-01-20', 'Car loan');
            await openSeries(page, 'bill', 'Car loan');
            await addAdjustment(page, { amount: '888888888.88', date: '2027-03-01' });
            await getControl(page, 'button', /^Reset/).scrollIntoViewIfNeeded();
        },
    },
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
    {
        name: 'irregular-income-editor',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'Studio');
            await openSeries(page, 'income', 'Client invoices');
            await waitForButton(page, 'Add a payment');
        },
    },
    {
        name: 'adjustment-dialog-invalid',
        parameters: TYPICAL,
        async open(page) {
            await openSeries(page, 'income', 'Paycheck');
            await pressButton(page, 'Add an amount change');
            await pressButton(getDialog(page), 'Done');
            await expect(getText(page, 'Enter an amount.')).toBeVisible();
        },
    },
    {
        name: 'apply-to-question',
        parameters: LONG_NAMES,
        async open(page) {
            await openSeries(page, 'bill', 'Rent');
            await fillField(page, 'Amount', '1700');
            await pressButton(page, 'Save bill');
            await waitForButton(page, 'From the next one on');
        },
    },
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
            await pressButton(page, 'Save');
            await expect(page.getByRole('dialog')).toHaveCount(0);
            await openOccurrence(page, '2027-01-14', 'Electric');
            await toggleSwitch(page, 'Skip this one');
        },
    },
];
