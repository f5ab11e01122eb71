const { expect, test } = require('@playwright/test');

const { chooseAccountOption, openAccountSwitcher } = require('./support/accounts');
const {
    fillField,
    getControl,
    getDialog,
    openApp,
    openPicker,
    pressButton,
} = require('./support/app');
const { enterBalance, saveBalance, updateBalance } = require('./support/balance');
const { waitForStableLayout } = require('./support/layout');
const { getSheet } = require('./support/schedule');
const { openSeries } = require('./support/series');
const { openSettings } = require('./support/settings');
const { turnSyncOn } = require('./support/sync');

async function getCenter(locator) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
}

/**
 * Taps `control`, and the same position again once `waitForResult` has resolved. The page's timers
 * stand still in between, so the taps are a double tap on a machine of any speed.
 */
async function doubleTap(page, control, waitForResult) {
    const position = await getCenter(control);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await page.mouse.click(...position);
    await waitForResult();
    await page.mouse.click(...position);
    await page.clock.resume();
    await waitForStableLayout(page);
}

/** Drags `locator` down by `distance`, and releases it at rest. */
async function dragDown(page, locator, distance) {
    await waitForStableLayout(page);
    const [x, y] = await getCenter(locator);
    await page.mouse.down();
    await page.mouse.move(x, y + distance, { steps: 10 });
    await page.mouse.up();
}

/** Expects the toast to be on top, and above `bottomControl`. */
async function expectToastAbove(page, bottomControl) {
    await getControl(page, 'button', 'Undo').click({ trial: true });
    await expect(async () => {
        const toast = await page.getByRole('status').boundingBox();
        expect(toast.y + toast.height).toBeLessThan((await bottomControl.boundingBox()).y);
    }).toPass({ timeout: 5000 });
}

async function editRentAmount(page) {
    await openSeries(page, 'bill', 'Rent');
    await fillField(page, 'Amount', '1700');
    return getControl(page, 'button', 'Save bill');
}

test.describe('a double tap', () => {
    test.beforeEach(async ({ page }) => {
        await page.clock.install();
        await openApp(page, { example: 'typical' });
    });

    test('on Save does not press the tab under it', async ({ page }) => {
        await enterBalance(page, '1800');

        await doubleTap(page, getControl(page, 'button', 'Save balance'), () =>
            page.getByRole('dialog').waitFor({ state: 'detached' }),
        );

        await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Dashboard');
    });

    test('on Save does not dismiss its question', async ({ page }) => {
        const saveButton = await editRentAmount(page);

        await doubleTap(page, saveButton, () => getDialog(page).waitFor());

        await expect(getDialog(page)).toBeVisible();
    });

    test("on a dialog's option does not press the row under it", async ({ page }) => {
        await openSettings(page);
        await pressButton(page, /^Widget account/);

        await doubleTap(page, getControl(getDialog(page), 'radio', 'Studio'), () =>
            getDialog(page).waitFor({ state: 'detached' }),
        );

        await expect(getDialog(page)).toBeHidden();
        await expect(getControl(page, 'switch', /^Hide amounts/)).not.toBeChecked();
    });

    test('on a switch counts twice', async ({ page }) => {
        await openSettings(page);
        const hideSwitch = getControl(page, 'switch', /^Hide amounts/);

        await doubleTap(page, hideSwitch, () => expect(hideSwitch).toBeChecked());

        await expect(hideSwitch).not.toBeChecked();
    });
});

test.describe('on the typical plan', () => {
    test.beforeEach(({ page }) => openApp(page, { example: 'typical' }));

    test('a drag on its body closes a short sheet', async ({ page }) => {
        await openAccountSwitcher(page);

        await dragDown(page, page.getByRole('dialog').getByText('Business · USD'), 140);

        await expect(page.getByRole('dialog')).toBeHidden();
        await expect(getControl(page, 'button', 'Personal, switch account')).toBeVisible();
    });

    test('a drag asks before it discards an edit', async ({ page }) => {
        await enterBalance(page, '1800');

        await dragDown(page, getControl(page, 'heading', 'Update balance'), 140);
        await pressButton(getDialog(page), 'Keep editing');

        await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
        await expect(getControl(page, 'textbox', 'What your bank shows now')).toHaveValue('1800');
    });

    test('a drag closes a sheet over an editor, and not the editor', async ({ page }) => {
        await openSeries(page, 'bill', 'Rent');
        await openPicker(page, 'Repeats');

        await dragDown(page, getControl(page, 'heading', 'Repeats'), 140);

        await expect(getSheet(page, 'Repeats')).toBeHidden();
        await expect(getControl(page, 'button', 'Save bill')).toBeVisible();
    });

    test('a drag closes only the upper of two sheets', async ({ page }) => {
        await enterBalance(page, '1800');
        await pressButton(page, 'Something else is late or early');

        await dragDown(page, getControl(page, 'heading', 'Something else is late or early'), 140);

        await expect(getSheet(page, 'Something else is late or early')).toBeHidden();
        await expect(getSheet(page, 'Update balance')).toBeVisible();
    });

    test('Undo is above the tab bar', async ({ page }) => {
        await updateBalance(page, '1800');

        await expectToastAbove(page, page.getByRole('tablist'));
    });

    test("Undo is above a screen's footer", async ({ page }) => {
        await (await editRentAmount(page)).click();
        await pressButton(getDialog(page), /^From the next one on/);

        await expectToastAbove(page, getControl(page, 'button', 'Add bill'));
    });

    test("Undo is above a sheet's footer", async ({ page }) => {
        await chooseAccountOption(page, 'Studio', /^Archive/);

        await expectToastAbove(page, getControl(page, 'button', 'Add account'));
    });

    test('opening another screen hides Undo', async ({ page }) => {
        await enterBalance(page, '1800');
        await saveBalance(page);
        await getControl(page, 'button', 'Undo').waitFor();

        await openSettings(page);

        await expect(page.getByRole('status')).toBeHidden({ timeout: 3000 });
    });

    test('with Hide amounts on, an editor shows its amount only after a tap', async ({ page }) => {
        await pressButton(page, 'Hide amounts');
        await openSeries(page, 'bill', 'Rent');
        await expect(getControl(page, 'textbox', 'Amount')).toBeHidden();

        await pressButton(page, 'Amount, hidden');

        await expect(getControl(page, 'textbox', 'Amount')).toBeFocused();
    });
});

test('a sync failure is announced once', async ({ page }) => {
    await page.addInitScript(() => {
        window.announcements = [];
        document.ariaNotify = (text) => window.announcements.push(text);
    });
    await openApp(page, { example: 'typical', sync: 'offline' });

    await turnSyncOn(page);

    await expect
        .poll(() => page.evaluate(() => window.announcements))
        .toEqual(["Can't sync. Your edits are saved here."]);
});

for (const [reducedMotion, expectedCount] of [
    ['no-preference', 1],
    ['reduce', 0],
]) {
    test(`with motion set to ${reducedMotion}, a switch ${expectedCount ? 'slides' : 'jumps'}`, async ({
        page,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await openApp(page, { example: 'typical' });
        await openSettings(page);
        const hideSwitch = getControl(page, 'switch', /^Hide amounts/);
        await hideSwitch.evaluate((element) => {
            window.transitionCount = 0;
            element.addEventListener('transitionrun', ({ propertyName }) => {
                window.transitionCount += Number(propertyName === 'transform');
            });
        });

        await hideSwitch.click();
        await waitForStableLayout(page);

        expect(await page.evaluate(() => window.transitionCount)).toBe(expectedCount);
    });
}
