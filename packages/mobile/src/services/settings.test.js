import { DEFAULT_SETTINGS, readSettings } from './settings';

function readStoredText(text) {
    return readSettings({ getItem: async () => text });
}

test('an invalid setting takes its default and leaves the others', async () => {
    const settings = await readStoredText('{"weekStart": 9, "hideAmounts": true}');

    expect(settings).toMatchObject({ weekStart: null, hideAmounts: true });
});

test.each([null, '{"weekSt', '[]'])('the stored text %p gives the defaults', async (text) => {
    expect(await readStoredText(text)).toEqual(DEFAULT_SETTINGS);
});
