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

/** Picks a 'YYYY-MM-DD' date in the date field called `label`, paging the calendar to its month. */
async function pickDate(page, label, date) {
    const [year, month, day] = date.split('-').map(Number);
    const dialog = getDialog(page);
    const visibleTitle = dialog.getByRole('button', { name: /^[A-Z][a-z]+ \d{4}$/ });
    await openPicker(page, label);
    const visibleMonth = new Date(`1 ${await visibleTitle.getAttribute('aria-label')}`);
    const monthOffset =
        (year - visibleMonth.getFullYear()) * 12 + (month - 1 - visibleMonth.getMonth());
    for (let step = 0; step < Math.abs(monthOffset); step += 1) {
        await pressButton(dialog, monthOffset > 0 ? 'Next' : 'Previous');
    }
    await dialog.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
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
    pressButton,
    selectOption,
    toggleSwitch,
};
