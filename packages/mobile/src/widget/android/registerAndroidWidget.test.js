import {
    getTextColor,
    getWidgetInfo,
    getWidgetTree,
    listWidgetTexts,
} from '../../../testing/androidLauncher';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { pressButton, pressControl } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';
import { buildWidgetRecords, setStartBalance } from '../../../testing/widgetRecords';
import { deleteAccount } from '../../records';
import { widgetBridge } from '../../services/widgetBridge';
import { commitLocalChanges } from '../../store/commits';
import { createStore } from '../../store/createStore';
import { updateSettings } from '../../store/settingsSlice';
import { loadStoredData } from '../../store/startup';
import { registerAndroidWidget } from './registerAndroidWidget';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

let services;
let store;

/** Dispatches `action` in the app, and waits for the snapshot that follows. */
function dispatchInApp(action) {
    return act(async () => {
        await store.dispatch(action);
        await jest.advanceTimersByTimeAsync(1000);
    });
}

/** Runs the library's headless task, as Android does for a widget event. */
function runWidgetTask(widgetId, widgetAction = 'WIDGET_UPDATE') {
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    return getTask()({ ...getWidgetInfo(widgetId), widgetAction });
}

async function readWidgetAt(localTime) {
    services.clock.setLocalTime(localTime);
    await runWidgetTask(1);
    return listWidgetTexts(1);
}

async function openConfiguration(widgetId) {
    const [, getComponent] = registerComponent.mock.lastCall;
    const ConfigurationRoot = getComponent();
    render(<ConfigurationRoot widgetInfo={getWidgetInfo(widgetId)} />);
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pinWidget(widgetId, name) {
    await openConfiguration(widgetId);
    await pressControl('radio', new RegExp(name));
    await pressButton('Save');
    screen.unmount();
}

beforeEach(async () => {
    jest.useRealTimers();
    await AsyncStorage.clear();
    const records = buildWidgetRecords();
    services = await createTestServices({ records, settingsStorage: AsyncStorage, widgetBridge });
    jest.useFakeTimers();
    registerAndroidWidget(services);
    store = createStore(services);
    await dispatchInApp(loadStoredData());
});

test('check 9: each instance shows its pinned account and follows an edit', async () => {
    await pinWidget(1, 'Personal');
    await pinWidget(2, 'Business');
    expect(listWidgetTexts(2).slice(0, 3)).toEqual(['BUSINESS', '$2,000', '.00']);

    await dispatchInApp(
        commitLocalChanges(setStartBalance, { id: 'business', startBalance: 187550 }),
    );
    expect(listWidgetTexts(2).slice(0, 3)).toEqual(['BUSINESS', '$1,875', '.50']);

    await runWidgetTask(1);
    await runWidgetTask(2);
    expect(listWidgetTexts(1).join('|')).toBe(
        'PERSONAL|$500|.00|today|Free to spend|$440.00|This week|+$740.00|Next payday|Fri, Jan 15',
    );
    expect(listWidgetTexts(2).join('|')).toBe(
        'BUSINESS|$1,875|.50|today|$0.00| week|No upcoming payday',
    );
});

test('check 11: an instance pinned to a deleted account asks for another', async () => {
    await pinWidget(2, 'Business');

    await dispatchInApp(commitLocalChanges(deleteAccount, { id: 'business' }));
    await runWidgetTask(2);

    expect(listWidgetTexts(2)).toEqual(['Choose an account']);
    expect(listWidgetTexts(1)).toContain('PERSONAL');
});

test('an instance pinned to all accounts asks for another when one account remains', async () => {
    await pinWidget(2, 'All accounts');
    expect(listWidgetTexts(2).slice(0, 2)).toEqual(['ALL ACCOUNTS', '$2,500']);

    await dispatchInApp(commitLocalChanges(deleteAccount, { id: 'business' }));

    expect(listWidgetTexts(2)).toEqual(['Choose an account']);
});

test('the balance changes at midnight without the app', async () => {
    expect(await readWidgetAt('2027-01-13T23:59:59.999')).toContain('$500');
    expect(await readWidgetAt('2027-01-14T00:00')).toContain('$440');
});

test('a snapshot expires after 24 hours, even when an update has just run', async () => {
    expect(await readWidgetAt('2027-01-14T09:00:00.000')).toContain('$440');
    expect(await readWidgetAt('2027-01-14T09:00:00.001')).toEqual(['Open app to refresh']);
});

test('a date before the first in the snapshot asks for a refresh', async () => {
    expect(await readWidgetAt('2027-01-12T23:00')).toEqual(['Open app to refresh']);
});

test('an unreadable snapshot asks for a refresh', async () => {
    await AsyncStorage.setItem('paytide.widget.snapshot', '{"accounts":');

    expect(await readWidgetAt('2027-01-13T09:00')).toEqual(['Open app to refresh']);
});

test('only a negative balance is red', async () => {
    await dispatchInApp(
        commitLocalChanges(setStartBalance, { id: 'personal', startBalance: -100 }),
    );

    expect(getTextColor(1, '−$1')).toBe('#B93128');
    expect(getTextColor(1, '+$740.00')).toBe('#11703D');
});

test.each([
    ['system', 'light', '#17150F'],
    ['system', 'dark', '#FFFFFF'],
    ['light', 'dark', '#17150F'],
    ['dark', 'light', '#FFFFFF'],
])('with Appearance %s, a %s launcher shows text in %s', async (appearance, scheme, color) => {
    await dispatchInApp(updateSettings({ appearance }));

    expect(getTextColor(1, '$500', scheme)).toBe(color);
});

test('a snapshot that version 1 wrote still shows its figures', async () => {
    const addedFields = ['appearance', 'freeToSpendText', 'includesOverdraft'];
    const snapshot = JSON.parse(await AsyncStorage.getItem('paytide.widget.snapshot'));
    const text = JSON.stringify(snapshot, (key, value) =>
        addedFields.includes(key) ? undefined : value,
    );
    await AsyncStorage.setItem('paytide.widget.snapshot', text);

    expect((await readWidgetAt('2027-01-13T09:00')).join('|')).toBe(
        'PERSONAL|$500|.00|today|This week|+$740.00|Next payday|Fri, Jan 15',
    );
});

test('the configuration screen has the theme of the Appearance setting', async () => {
    await dispatchInApp(updateSettings({ appearance: 'dark' }));

    await openConfiguration(1);

    expect(screen.getByRole('heading')).toHaveStyle({ color: '#FFFFFF' });
});

test('an instance has a spoken summary and links to its scope', () => {
    expect(getWidgetTree(1).props).toMatchObject({
        accessibilityLabel:
            'Personal: $500.00 today. This week +$740.00. Payday Fri, Jan 15. Free to spend $440.00.',
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'paytide://dashboard?widgetScope=personal' },
    });
});

test('a new instance starts on the default account, and a pinned one keeps its own', async () => {
    await pinWidget(1, 'Personal');
    await dispatchInApp(updateSettings({ widgetScopeId: 'business' }));

    await openConfiguration(2);
    expect(screen.getByRole('radio', { name: /Business/ })).toBeChecked();
    await openConfiguration(1);
    expect(screen.getByRole('radio', { name: /Personal/ })).toBeChecked();
});

test('cancelling the configuration keeps the pin', async () => {
    await pinWidget(2, 'Business');

    await openConfiguration(2);
    await pressControl('radio', /Personal/);
    await pressButton('Cancel');
    await runWidgetTask(2);

    const { finishWidgetConfiguration } = NativeModules.AndroidWidget;
    expect(finishWidgetConfiguration).toHaveBeenLastCalledWith(2, 'cancel');
    expect(listWidgetTexts(2)).toContain('BUSINESS');
});

test('a pin that cannot be stored shows an error and keeps the screen open', async () => {
    await openConfiguration(2);
    NativeModules.AndroidWidget.finishWidgetConfiguration.mockClear();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(NativeModules.AndroidWidget.finishWidgetConfiguration).not.toHaveBeenCalled();
});

test('removing an instance removes its pin', async () => {
    await pinWidget(2, 'Business');

    await runWidgetTask(2, 'WIDGET_DELETED');

    expect(await AsyncStorage.getAllKeys()).toEqual(['paytide.widget.snapshot']);
});
