const { SERVER_PORT } = require('./ports');

/** A Wednesday. */
const DEFAULT_TODAY = '2027-01-13';

/** Opens the dev entry. `parameters` are its query parameters, such as `now` and `example`. */
async function openApp(page, parameters) {
    const query = new URLSearchParams({
        now: DEFAULT_TODAY,
        api: `http://127.0.0.1:${SERVER_PORT}`,
        ...parameters,
    });
    await page.goto(`/?${query}`);
}

/** Finds a control by role and name. A string matches the whole name. */
function getControl(scope, role, name) {
    return scope.getByRole(role, { name, exact: true });
}

/** Finds a text on the current screen, as screens below it in the stack stay in the document. */
function getText(scope, text) {
    return scope.getByText(text, { exact: true }).filter({ visible: true });
}

function pressButton(scope, name) {
    return getControl(scope, 'button', name).click();
}

function chooseOption(scope, name) {
    return getControl(scope, 'radio', name).click();
}

function toggleSwitch(scope, name) {
    return getControl(scope, 'switch', name).click();
}

function fillField(scope, name, text) {
    return getControl(scope, 'textbox', name).fill(text);
}

function openTab(page, name) {
    return getControl(page, 'tab', name).click();
}

function getDialog(page) {
    return page.getByRole('alertdialog');
}

/** Opens the date or select field called `label`. Its name is the label and the current value. */
function openPicker(page, label) {
    return pressButton(page, new RegExp(`^${label}, `));
}

/** Picks `option`, a name or a pattern, in the select field called `label`. */
async function selectOption(page, label, option, searchText) {
    await openPicker(page, label);
    if (searchText) {
        await fillField(page, 'Search', searchText);
    }
    await chooseOption(getDialog(page), option);
}

/** Taps a 'YYYY-MM-DD' date in `picker`, through its years and months when it shows another month. */
async function tapPickerDate(picker, date) {
    const getCell = (key) => picker.getByTestId(`date-picker/${key}`);
    await picker.waitFor();
    if ((await getCell(date).count()) === 0) {
        const year = date.slice(0, 4);
        await getCell('title').click();
        while ((await getCell(year).count()) === 0) {
            const firstYear = await picker.getByRole('radio').first().innerText();
            await pressButton(picker, year < firstYear ? 'Earlier years' : 'Later years');
        }
        await getCell(year).click();
        await getCell(date.slice(0, 7)).click();
    }
    await getCell(date).click();
}

/** Picks a 'YYYY-MM-DD' date in the calendar that `scope`, such as a dialog, shows. */
function pickOpenDate(scope, date) {
    return tapPickerDate(scope.getByTestId('date-picker').filter({ visible: true }).last(), date);
}

/** Picks a 'YYYY-MM-DD' date in the date field called `label`, whether or not it is open. */
async function pickDate(page, label, date) {
    const row = getControl(page, 'button', new RegExp(`^${label}, `));
    if ((await row.getAttribute('aria-expanded')) !== 'true') {
        await row.click();
    }
    await tapPickerDate(
        getControl(page, 'group', label).and(page.getByTestId('date-picker')),
        date,
    );
}

module.exports = {
    chooseOption,
    fillField,
    getControl,
    getDialog,
    getText,
    openApp,
    openPicker,
    openTab,
    pickDate,
    pickOpenDate,
    pressButton,
    selectOption,
    toggleSwitch,
};
