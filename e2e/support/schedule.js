const {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    openPicker,
    pickDate,
    pickOpenDate,
    pressButton,
} = require('./app');

const REPEAT_SHEET_TITLE = /^(Custom repeat|Twice a month)$/;

/** Finds the sheet with this `title`. */
function getSheet(page, title) {
    return getControl(page, 'dialog', title);
}

function waitForSheetClose(page, title) {
    return getSheet(page, title).waitFor({ state: 'detached' });
}

/** Chooses `preset` in the Repeats list. 'Custom' and 'Twice a month' leave their sheet open. */
async function chooseRepeat(page, preset) {
    await openPicker(page, 'Repeats');
    await chooseOption(getSheet(page, 'Repeats'), new RegExp(`^${preset}`));
    await waitForSheetClose(page, 'Repeats');
}

/** Sets the open sheet of a custom or semi-monthly repeat, and leaves it open. */
async function fillRepeatSheet(page, { every, unit, on, exceptMonths = [], shift, calendar }) {
    const sheet = getSheet(page, REPEAT_SHEET_TITLE);
    if (unit) {
        await chooseOption(sheet, new RegExp(`^${unit}s?$`));
    }
    if (every !== undefined) {
        await fillField(sheet, 'Every', String(every));
    }
    if (on) {
        await chooseOption(sheet, on);
    }
    for (const month of exceptMonths) {
        await getControl(sheet, 'checkbox', month).click();
    }
    if (shift) {
        await chooseOption(sheet, shift);
    }
    if (calendar) {
        await openPicker(sheet, 'Holidays');
        await fillField(getDialog(page), 'Search', calendar);
        await chooseOption(getDialog(page), calendar);
    }
}

/** Opens the Ends sheet and chooses `kind`, one of its three options. */
async function chooseEnd(page, kind) {
    await openPicker(page, 'Ends');
    await chooseOption(getSheet(page, 'Ends'), kind);
}

/**
 * Sets the schedule rows of the open editor.
 *
 * @param {object} options
 * @param {string} [options.date] The next date, as 'YYYY-MM-DD'.
 * @param {string} [options.schedule] A choice in the Repeats list.
 * @param {number[]} [options.days] For 'Twice a month'.
 * @param {object} [options.custom] `{every, unit, on, exceptMonths, shift, calendar}`, each optional.
 * @param {string} [options.endDate]
 * @param {number} [options.paymentCount]
 */
async function fillSchedule(page, { date, schedule, days, custom, endDate, paymentCount }) {
    const isSemimonthly = schedule === 'Twice a month';
    if (schedule && !isSemimonthly) {
        await chooseRepeat(page, schedule);
    }
    if (date) {
        await pickDate(page, 'Next date', date);
    }
    if (isSemimonthly || custom) {
        await chooseRepeat(page, isSemimonthly ? schedule : 'Custom');
        if (days) {
            await fillField(page, 'First day', String(days[0]));
            await fillField(page, 'Second day', String(days[1]));
        }
        await fillRepeatSheet(page, custom ?? {});
        await pressButton(page, 'Done');
        await waitForSheetClose(page, REPEAT_SHEET_TITLE);
    }
    if (endDate) {
        await chooseEnd(page, 'On a date');
        await pickOpenDate(getSheet(page, 'Ends'), endDate);
        await waitForSheetClose(page, 'Ends');
    }
    if (paymentCount) {
        await chooseEnd(page, 'After a number of payments');
        await fillField(page, 'Payments left', String(paymentCount));
        await pressButton(page, 'Done');
        await waitForSheetClose(page, 'Ends');
    }
}

module.exports = { chooseEnd, chooseRepeat, fillRepeatSheet, fillSchedule, getSheet };
