import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildAccount, buildRecords } from '../../../testing/recordFactories';
import { pressButton, renderApp } from '../../../testing/renderApp';

async function openSettings() {
    await renderApp({ records: buildRecords({ accounts: [buildAccount()] }) });
    await pressButton('Settings');
}

test('a double tap on Back closes one screen', async () => {
    await openSettings();
    await pressButton(/^Restore/);
    const backButton = await screen.findByRole('button', { name: 'Back' });

    await act(async () => {
        fireEvent.press(backButton);
        fireEvent.press(backButton);
    });

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test("the title takes the screen reader's focus once", async () => {
    await openSettings();
    const title = await screen.findByRole('heading', { name: 'Settings' });
    AccessibilityInfo.sendAccessibilityEvent.mockClear();

    fireEvent(title, 'layout');
    fireEvent(title, 'layout');

    expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([
        [expect.anything(), 'focus'],
    ]);
});
