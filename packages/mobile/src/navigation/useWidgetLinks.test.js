import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp } from '../../testing/renderApp';
import { buildWidgetRecords } from '../../testing/widgetRecords';

const BUSINESS_LINK = 'paytide://dashboard?widgetScope=business';

/** Renders the app as launched by `initialUrl`, and returns a function that sends a later link. */
async function launchApp(initialUrl = null) {
    let sendEvent;
    const linking = {
        getInitialURL: async () => initialUrl,
        addEventListener(_type, listener) {
            sendEvent = listener;
            return { remove() {} };
        },
    };
    await renderApp({ records: buildWidgetRecords(), linking });
    return (url) => act(async () => sendEvent({ url }));
}

function findSwitcher(name) {
    return screen.findByRole('button', { name: `${name}, switch account` });
}

test('a cold start opens the scope of the link', async () => {
    await launchApp(BUSINESS_LINK);

    expect(await findSwitcher('Business')).toBeOnTheScreen();
});

test('a warm start leaves the open tab and sheet for the Dashboard of that scope', async () => {
    const sendLink = await launchApp();
    await pressControl('tab', 'Weekly');
    await pressButton('Personal, switch account');

    await sendLink(BUSINESS_LINK);

    expect(await findSwitcher('Business')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('an unknown id opens the usual scope with a notice', async () => {
    await launchApp('paytide://dashboard?widgetScope=deleted');

    expect(await screen.findByText(/^That widget's account isn't available/)).toBeOnTheScreen();
    expect(await findSwitcher('Personal')).toBeOnTheScreen();
});

test('a link asks before it discards unsaved edits', async () => {
    const sendLink = await launchApp();
    await pressButton('Personal, switch account');
    await pressButton('Add account');
    await fillField('Name', 'Travel');

    await sendLink(BUSINESS_LINK);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
