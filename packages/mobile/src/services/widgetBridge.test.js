import { widgetBridge } from './widgetBridge';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('@bacons/apple-targets', () => {
    globalThis.expo.modules.ExtensionStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
    return jest.requireActual('@bacons/apple-targets');
});

test('on iOS the snapshot goes to the App Group as JSON, and the timelines reload', async () => {
    const { setString, reloadWidget } = globalThis.expo.modules.ExtensionStorage;

    await widgetBridge.publishSnapshot({ generatedAt: 1, accounts: [] });

    expect(setString.mock.calls).toEqual([
        ['snapshot', '{"generatedAt":1,"accounts":[]}', 'group.app.paytide'],
    ]);
    expect(reloadWidget).toHaveBeenCalledTimes(1);
});
