import { createTestStore } from '../../testing/testServices';
import { updateSettings } from './settingsSlice';

function createStoreWithDarkSetting() {
    return createTestStore({
        settings: { appearance: 'dark' },
        appearance: { setColorScheme: jest.fn() },
    });
}

test('a stored appearance reaches the system at start-up', async () => {
    const { services } = await createStoreWithDarkSetting();

    expect(services.appearance.setColorScheme.mock.calls).toEqual([['dark']]);
});

test('choosing System removes the override', async () => {
    const { store, services } = await createStoreWithDarkSetting();

    await store.dispatch(updateSettings({ appearance: 'system' }));

    expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
