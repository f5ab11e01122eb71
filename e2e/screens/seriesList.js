const { expect } = require('@playwright/test');

const { switchAccount } = require('../support/accounts');
const {
    chooseOption,
    fillField,
    getControl,
    getText,
    openTab,
    pickDate,
    pressButton,
} = require('../support/app');
const { fillSchedule } = require('../support/schedule');
const {
    fillYearlyRise,
    openOccurrence,
    openSeries,
    openSeriesList,
    saveOccurrence,
    saveSeries,
    stopSeries,
} = require('../support/series');

const TYPICAL = { example: 'typical' };
const EMPTY = { example: 'empty' };

function waitForButton(page, name) {
    return expect(getControl(page, 'button', name)).toBeVisible();
}

async function openSetup(page) {
    await pressButton(page, 'Create your first account');
    await pressButton(page, 'Save account');
    await waitForButton(page, 'Skip for now');
}

async function openList(page) {
    await pressButton(page, 'Income and bills');
    await expect(getControl(page, 'radio', 'All')).toBeChecked();
}

async function openSearch(page, text) {
    await openList(page);
    await pressButton(page, 'Search');
    await fillField(page, 'Search', text);
}

async function openOneOff(page, amount) {
    await pressButton(page, 'Add');
    await pressButton(page, /^One-off/);
    await fillField(page, 'Amount', amount);
}

module.exports = [
    { name: 'income-setup', parameters: {}, open: openSetup },
    {
        name: 'income-setup-with-items',
        parameters: {},
        async open(page) {
            await openSetup(page);
            for (const [name, amount] of [
                ['Rent', '1650'],
                ['Everyday spending', '135'],
            ]) {
                await pressButton(page, name);
                await fillField(page, 'Amount', amount);
                await pressButton(page, 'Save bill');
            }
            await waitForButton(page, 'Done');
        },
    },
    {
        name: 'add-series',
        parameters: TYPICAL,
        async open(page) {
            await pressButton(page, 'Add');
            await waitForButton(page, /^Transfer/);
        },
    },
    {
        name: 'add-series-with-irregular-income',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'Studio');
            await pressButton(page, 'Add');
            await getControl(page.getByRole('dialog'), 'button', /^Add a payment/).waitFor();
        },
    },
    { name: 'one-off', parameters: TYPICAL, open: (page) => openOneOff(page, '42.50') },
    { name: 'one-off', parameters: EMPTY, open: (page) => openOneOff(page, '999999999.99') },
    {
        name: 'one-off-invalid',
        parameters: EMPTY,
        async open(page) {
            await openOneOff(page, '');
            await pickDate(page, 'Date', '2027-01-05');
            await pressButton(page, 'Save one-off');
            await expect(getText(page, 'Enter an amount.')).toBeVisible();
        },
    },
    {
        name: 'one-off-from-calendar',
        parameters: { example: 'longNames' },
        async open(page) {
            await switchAccount(page, 'All accounts');
            await openTab(page, 'Weekly');
            await chooseOption(page, 'Calendar');
            await pressButton(page, /^Add on/);
            await waitForButton(page, 'Other types');
        },
    },
    { name: 'series-list', open: openList },
    { name: 'series-list', parameters: EMPTY, open: openList },
    { name: 'series-list', parameters: { example: 'random200' }, open: openList },
    {
        name: 'series-list-by-amount',
        parameters: TYPICAL,
        async open(page) {
            await openSeriesList(page, 'bill');
            await pressButton(page, /^Sort, /);
            await chooseOption(page, /^Largest first/);
        },
    },
    {
        name: 'series-list-details',
        parameters: TYPICAL,
        async open(page) {
            await openSeries(page, 'bill', 'Car loan');
            await fillSchedule(page, { paymentCount: 14 });
            await saveSeries(page, 'bill');
            await openSeries(page, 'bill', 'Rent');
            await fillYearlyRise(page, { percent: '3', date: '2027-04-01' });
            await pressButton(page, 'Done');
            await saveSeries(page, 'bill');
            await openOccurrence(page, '2027-01-12', 'Phone');
            await pickDate(page, 'Date', '2027-01-18');
            await saveOccurrence(page);
            await openSeriesList(page, 'bill');
            for (const text of ['14 left · $4,788.00', 'rises 3% a year', 'postponed to Jan 18']) {
                await expect(page.getByRole('button', { name: text })).toBeVisible();
            }
        },
    },
    {
        name: 'series-list-sort',
        parameters: TYPICAL,
        async open(page) {
            await openList(page);
            await pressButton(page, /^Sort, /);
            await waitForButton(page, 'Cancel');
        },
    },
    {
        name: 'series-list-search',
        parameters: { example: 'series200' },
        open: (page) => openSearch(page, '19'),
    },
    { name: 'series-list-no-match', parameters: TYPICAL, open: (page) => openSearch(page, 'gym') },
    {
        name: 'series-list-ended',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'All accounts');
            await stopSeries(page, 'bill', 'Car loan');
            await openOneOff(page, '42.50');
            await pressButton(page, 'Save one-off');
            await openSeriesList(page, 'bill');
            await getControl(page, 'heading', 'Past one-offs').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'series-list-irregular',
        parameters: TYPICAL,
        async open(page) {
            await switchAccount(page, 'Studio');
            await openList(page);
        },
    },
    {
        name: 'series-list-transfers',
        parameters: { example: 'longNames' },
        open: (page) => openSeriesList(page, 'transfer'),
    },
];
