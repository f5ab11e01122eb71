const { chooseOption, getControl, openApp, pressButton } = require('./app');

/** Opens the widget stand-in in a second tab, which shares the storage of `page`. */
async function openHomeScreen(page, parameters) {
    const homeScreen = await page.context().newPage();
    await openApp(homeScreen, { page: 'widgets', ...parameters });
    return homeScreen;
}

/** Instance 1 is medium and instance 2 is small. */
function getWidget(homeScreen, widgetId) {
    return getControl(homeScreen, 'group', `Widget ${widgetId}`).getByRole('link');
}

/** Waits until the app has written a snapshot that holds the scope called `name`. */
function waitForSnapshot(page, name) {
    return page.waitForFunction(
        (text) => localStorage.getItem('paytide.widget.snapshot')?.includes(text),
        name,
    );
}

/** Pins the scope called `name` through the Android configuration screen. */
async function pinWidget(homeScreen, widgetId, name) {
    // The screen lists the snapshot as it is on opening.
    await waitForSnapshot(homeScreen, name);
    await pressButton(homeScreen, `Edit widget ${widgetId}`);
    await chooseOption(homeScreen, name);
    await pressButton(homeScreen, 'Save');
}

module.exports = { getWidget, openHomeScreen, pinWidget, waitForSnapshot };
