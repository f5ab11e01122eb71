const { expect } = require('@playwright/test');

const {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    getText,
    openPicker,
    pressButton,
} = require('../support/app');
const {
    chooseEnd,
    chooseRepeat,
    fillRepeatSheet,
    fillSchedule,
    getSheet,
} = require('../support/schedule');
const { openSeriesList } = require('../support/series');

const PROPERTY_TAX = { exceptMonths: ['February', 'March'], shift: 'After' };

/** Returns a state that `open` reaches from the editor of a new item with these `schedule` options. */
function createState(name, schedule, open, type = 'bill') {
    return {
        name,
        parameters: { example: 'empty' },
        async open(page) {
            await openSeriesList(page, type);
            await pressButton(page, `Add ${type}`);
            await fillField(page, 'Amount', '148');
            await fillField(page, 'Name', type === 'bill' ? 'Property tax' : 'Salary');
            await fillSchedule(page, schedule);
            await open?.(page);
        },
    };
}

function createCustomState(name, date, custom) {
    return createState(name, { date }, async (page) => {
        await chooseRepeat(page, 'Custom');
        await fillRepeatSheet(page, custom);
    });
}

module.exports = [
    createState('schedule-new', {}),
    createState('schedule-rows', { date: '2027-04-01', custom: PROPERTY_TAX }),
    createState('schedule-shifted', {
        date: '2027-05-31',
        custom: { shift: 'Before', exceptMonths: ['July', 'August'] },
        paymentCount: 17,
    }),
    createState(
        'schedule-end-error',
        { date: '2027-04-01', endDate: '2027-03-01' },
        async (page) => {
            await pressButton(page, 'Save bill');
            await expect(getText(page, 'This is before the next date.')).toBeVisible();
        },
    ),
    createState('date-picker-days', { date: '2027-01-20' }, (page) =>
        openPicker(page, 'Next date'),
    ),
    createState('date-picker-years', {}, (page) => pressButton(page, /choose a year$/)),
    createState('date-picker-months', {}, async (page) => {
        await pressButton(page, /choose a year$/);
        await chooseOption(page, '2031');
    }),
    createState(
        'repeat-list',
        { date: '2027-04-01' },
        async (page) => {
            await openPicker(page, 'Repeats');
            await expect(getSheet(page, 'Repeats')).toBeVisible();
        },
        'income',
    ),
    createState('repeat-twice-a-month', {}, async (page) => {
        await chooseRepeat(page, 'Twice a month');
        await expect(getSheet(page, 'Twice a month')).toBeVisible();
    }),
    createCustomState('repeat-custom', '2027-04-01', PROPERTY_TAX),
    createCustomState('repeat-custom-without-date', undefined, { every: 30, unit: 'Day' }),
    createCustomState('repeat-custom-last-weekday', '2027-02-24', {
        on: 'Last Wednesday',
        shift: 'Before',
        calendar: 'England and Wales',
    }),
    createCustomState('repeat-custom-interval-error', '2027-04-01', { every: 9, unit: 'Year' }),
    createCustomState('repeat-custom-months-error', '2027-02-01', {
        every: 6,
        exceptMonths: ['February', 'August'],
    }),
    createState('repeat-holidays', { date: '2027-04-01' }, async (page) => {
        await chooseRepeat(page, 'Custom');
        await fillRepeatSheet(page, { shift: 'Before' });
        await openPicker(page, 'Holidays');
        await expect(getControl(getDialog(page), 'radio', 'Weekends only')).toBeVisible();
    }),
    createState('end-date', { date: '2027-04-01' }, (page) => chooseEnd(page, 'On a date')),
    createState('end-payments', { date: '2027-04-01' }, (page) =>
        chooseEnd(page, 'After a number of payments'),
    ),
];
