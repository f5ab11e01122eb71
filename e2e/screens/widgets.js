const { getControl, getDialog, openApp, pressButton } = require('../support/app');
const { openSettings } = require('../support/settings');
const { getWidget, waitForSnapshot } = require('../support/widgets');

/** Replaces the app with the widget stand-in. */
async function openConfiguration(page) {
    await openApp(page, { page: 'widgets', cell: '120' });
    await getWidget(page, 1).waitFor();
    await pressButton(page, 'Edit widget 1');
}

module.exports = [
    ...['130', '110'].map((cell) => ({
        name: `widgets-${cell}`,
        async open(page) {
            await waitForSnapshot(page, 'Personal');
            await openApp(page, { page: 'widgets', cell });
            await getWidget(page, 1).waitFor();
        },
    })),
    {
        name: 'widget-account-dialog',
        async open(page) {
            await openSettings(page);
            await pressButton(page, /^Widget account/);
            await getDialog(page).waitFor();
        },
    },
    {
        name: 'widget-configuration',
        parameters: { example: 'longNames' },
        async open(page) {
            await waitForSnapshot(page, 'Personal');
            await openConfiguration(page);
            await getControl(page, 'radio', 'All accounts').waitFor();
        },
    },
    {
        name: 'widget-configuration-empty',
        parameters: {},
        async open(page) {
            await openConfiguration(page);
            await page.getByText(/^Create an account in Paytide/).waitFor();
        },
    },
];
