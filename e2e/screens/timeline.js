const { expect } = require('@playwright/test');

const { switchAccount } = require('../support/accounts');
const {
    chooseOption,
    getDialog,
    getText,
    openTab,
    pressButton,
    toggleSwitch,
} = require('../support/app');
const { getCalendarDay } = require('../support/timeline');

const EMPTY = { example: 'empty' };

function waitForText(page, text) {
    return expect(getText(page, text).first()).toBeVisible();
}

async function openWeekly(page) {
    await openTab(page, 'Weekly');
    await waitForText(page, 'This week');
}

async function openHistory(page, expectedText) {
    await openWeekly(page);
    await toggleSwitch(page, 'Past weeks');
    await waitForText(page, expectedText);
}

async function openCalendar(page) {
    await openWeekly(page);
    await chooseOption(page, 'Calendar');
    await getCalendarDay(page, '2027-01-15').click();
    await waitForText(page, /^Fri, Jan 15 · /);
}

async function openPayCycle(page, expectedText) {
    await openTab(page, 'Pay cycle');
    await waitForText(page, expectedText);
}

module.exports = [
    { name: 'weekly', open: openWeekly },
    { name: 'weekly', parameters: EMPTY, open: openWeekly },
    { name: 'weekly-history', open: (page) => openHistory(page, 'Last week') },
    {
        name: 'weekly-history',
        parameters: EMPTY,
        open: (page) => openHistory(page, 'No past weeks yet'),
    },
    {
        name: 'weekly-combined',
        async open(page) {
            await switchAccount(page, 'All accounts');
            await openCalendar(page);
            await getCalendarDay(page, '2027-01-25').click();
            await pressButton(page, "View this day's week");
            await waitForText(page, 'Back to this week');
        },
    },
    { name: 'calendar', open: openCalendar },
    { name: 'calendar', parameters: EMPTY, open: openCalendar },
    {
        name: 'calendar-date-picker',
        parameters: { example: 'typical' },
        async open(page) {
            await openCalendar(page);
            await pressButton(page, 'January 2027, go to a date');
            await expect(getDialog(page)).toBeVisible();
        },
    },
    {
        name: 'calendar-low-days',
        parameters: { example: 'negative', locale: 'de-DE' },
        async open(page) {
            await openWeekly(page);
            await chooseOption(page, 'Calendar');
            await pressButton(page, 'Next month');
            await waitForText(page, 'February 2027');
        },
    },
    {
        name: 'pay-cycle-month-change',
        parameters: { example: 'typical', now: '2027-02-03' },
        open: (page) => openPayCycle(page, 'February 2027'),
    },
    {
        name: 'pay-cycle',
        parameters: { example: 'series200' },
        open: (page) => openPayCycle(page, /^Now · /),
    },
    { name: 'pay-cycle', open: (page) => openPayCycle(page, 'Now · payday in 2 days') },
    {
        name: 'pay-cycle',
        parameters: EMPTY,
        open: (page) => openPayCycle(page, 'Add income to see your pay cycles'),
    },
];
