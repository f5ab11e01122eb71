const { expect, test } = require('@playwright/test');

const { chooseOption, getControl, getText, openApp, pressButton } = require('./support/app');
const { openSeries, saveSeries } = require('./support/series');

const THEME_COLORS = {
    dark: { background: 'rgb(0, 0, 0)', text: 'rgb(255, 255, 255)' },
    light: { background: 'rgb(241, 238, 228)', text: 'rgb(23, 21, 15)' },
};

/** Expects the root background, and the visible text `text`, in the theme `scheme`. */
async function expectTheme(page, scheme, text) {
    const colors = THEME_COLORS[scheme];
    await expect(page.locator('body')).toHaveCSS('background-color', colors.background);
    await expect(getText(page, text)).toHaveCSS('color', colors.text);
}

async function chooseAppearance(page, name) {
    await pressButton(page, 'Settings');
    await chooseOption(page, name);
}

test.use({ colorScheme: 'dark' });

test('appearance: System is the default', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await pressButton(page, 'Settings');

    await expect(getControl(page, 'radio', 'System')).toBeChecked();
    await expectTheme(page, 'dark', 'Settings');
});

test('appearance: the theme follows a change of the system', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await expectTheme(page, 'dark', 'Update balance');

    await page.emulateMedia({ colorScheme: 'light' });

    await expectTheme(page, 'light', 'Update balance');
});

for (const [name, systemScheme] of [
    ['Light', 'dark'],
    ['Dark', 'light'],
]) {
    test(`appearance: ${name} overrides a ${systemScheme} system`, async ({ page }) => {
        await page.emulateMedia({ colorScheme: systemScheme });
        await openApp(page, { example: 'typical' });

        await chooseAppearance(page, name);

        await expectTheme(page, name.toLowerCase(), 'Settings');
    });
}

test('appearance: choosing System again ends an override', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await chooseAppearance(page, 'Light');
    await expectTheme(page, 'light', 'Settings');

    await chooseOption(page, 'System');

    await expectTheme(page, 'dark', 'Settings');
});

test('appearance: the choice persists across a restart', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await chooseAppearance(page, 'Light');

    await page.reload();

    await expectTheme(page, 'light', 'Update balance');
});

test('appearance: an icon picked in the editor replaces the suggested one', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await openSeries(page, 'bill', 'Rent');
    await pressButton(page, 'Icon, Home, automatic');
    await chooseOption(page, 'Pets');
    await saveSeries(page, 'bill');

    await openSeries(page, 'bill', 'Rent');

    await expect(getControl(page, 'button', 'Icon, Pets')).toBeVisible();
});

test('appearance: the failure screen has the stored theme', async ({ page }) => {
    await openApp(page, { example: 'typical' });
    await chooseAppearance(page, 'Light');

    await openApp(page, { fault: 'open' });

    await expectTheme(page, 'light', "Paytide couldn't open your data");
});
