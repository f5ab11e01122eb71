const { expect } = require('@playwright/test');

const { getControl, openTab } = require('./app');

const WEEKS = { tabName: 'Weekly', listId: 'weekList' };
const CYCLES = { tabName: 'Pay cycle', listId: 'cycleList' };

const SCROLL_TIMEOUT_MS = 60000;

/** A row's name starts "Rent, Mon, Feb 1, −$1,200.00, balance $300.00", and notes can follow. */
const ROW_LABEL_PATTERN =
    /^(?<name>.+?), \w{3}, (?<date>\w{3} \d+(?:, \d{4})?), (?<amount>\S+), balance (?<balance>\S+?)(?:, (?<note>.+))?$/;

/**
 * Runs in the page. It scrolls the virtualized `list` until it has rendered the whole card that
 * contains `date`, and returns the card's dates, its figures by test id, and its rows' names.
 */
async function scanCard(list, { date, timeoutMs }) {
    const deadline = performance.now() + timeoutMs;
    const listSlices = () =>
        Array.from(list.querySelectorAll('[data-testid^="period/"]'), (element) => {
            const [, fromDate, toDate, part] = element.dataset.testid.split('/');
            return { element, fromDate, toDate, part };
        });
    const findSlices = (part) =>
        listSlices().filter(
            (slice) => slice.part === part && slice.fromDate <= date && date <= slice.toDate,
        );
    async function scrollUntil(part, getStep, visit) {
        for (visit?.(); findSlices(part).length === 0; visit?.()) {
            if (performance.now() > deadline) {
                throw new Error(`No ${part} of a card that contains ${date} in ${timeoutMs} ms`);
            }
            list.scrollTop += getStep();
            await new Promise((resolve) => setTimeout(resolve, 20));
        }
        const [slice] = findSlices(part);
        const figures = Array.from(slice.element.querySelectorAll('[data-testid]'), (element) => [
            element.dataset.testid,
            element.innerText.replace(/^Net |^\W\n/, ''),
        ]);
        return { fromDate: slice.fromDate, toDate: slice.toDate, ...Object.fromEntries(figures) };
    }

    if (findSlices('header').length === 0) {
        list.scrollTop = 0;
        await new Promise((resolve) => setTimeout(resolve, 200));
    }
    const header = await scrollUntil('header', () => list.clientHeight);
    // The list recycles its elements, so only the offset identifies and orders a row.
    const labelByOffset = new Map();
    const collectRows = () =>
        findSlices('row').forEach(({ element }) =>
            labelByOffset.set(
                element.parentElement.offsetTop,
                element.firstElementChild.getAttribute('aria-label'),
            ),
        );
    const footer = await scrollUntil('footer', () => list.clientHeight / 2, collectRows);
    findSlices('header')[0]?.element.scrollIntoView();
    const rowLabels = Array.from(labelByOffset)
        .sort(([leftOffset], [rightOffset]) => leftOffset - rightOffset)
        .map(([, label]) => label);
    return { ...header, ...footer, rowLabels };
}

/** Selects the list's tab unless it is selected, as a second press scrolls to the top. */
async function openList(page, { tabName, listId }) {
    if ((await getControl(page, 'tab', tabName).getAttribute('aria-selected')) !== 'true') {
        await openTab(page, tabName);
    }
    const list = page.getByTestId(listId);
    await expect(list).toBeVisible();
    return list;
}

async function readCard(list, date) {
    const { rowLabels, ...card } = await list.evaluate(scanCard, {
        date,
        timeoutMs: SCROLL_TIMEOUT_MS,
    });
    const rows = rowLabels.map((label) => ({ ...label.match(ROW_LABEL_PATTERN)?.groups }));
    return { ...card, rows };
}

function getCardPart(list, { fromDate, toDate }, part) {
    return list.getByTestId(`period/${fromDate}/${toDate}/${part}`);
}

/**
 * Opens the Weekly tab, scrolls to the week that contains `date` ('YYYY-MM-DD') and reads it as
 * displayed: `{fromDate, toDate, openingBalance, net, closingBalance, lowBalance?, rows}`. A row is
 * `{name, date, amount, balance, note?}`, with a date such as "Feb 1". Minus signs are U+2212.
 */
async function readWeek(page, date) {
    return readCard(await openList(page, WEEKS), date);
}

/**
 * Opens the Pay cycle tab, then expands and reads the cycle that contains `date`. The result is that
 * of readWeek, with `leftOver`, `pay`, `bills`, `setAside` and `transfers?` in place of `net`.
 */
async function readCycle(page, date) {
    const list = await openList(page, CYCLES);
    const header = getCardPart(list, await readCard(list, date), 'header');
    // The current cycle starts with only its first rows; collapsing and expanding shows them all.
    if (await header.getByRole('button', { expanded: true }).isVisible()) {
        await header.getByRole('button').click();
    }
    await header.getByRole('button', { expanded: false }).click();
    await expect(header.getByRole('button', { expanded: true })).toBeVisible();
    return readCard(list, date);
}

/** Presses the first row called `name` in the week that contains `date`. */
async function pressWeekRow(page, date, name) {
    const list = await openList(page, WEEKS);
    const rows = getCardPart(list, await readCard(list, date), 'row');
    await rows
        .getByRole('button', { name: `${name}, ` })
        .first()
        .click();
}

/** Finds the calendar's cell of `date`. */
function getCalendarDay(page, date) {
    return page.getByTestId(`day/${date}`);
}

module.exports = { getCalendarDay, pressWeekRow, readCycle, readWeek };
