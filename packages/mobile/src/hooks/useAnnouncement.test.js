import { renderHook } from '@testing-library/react-native';

import { listAnnouncements, waitForAnnouncements } from '../../testing/announcements';
import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';

beforeEach(() => jest.useFakeTimers());

test('a text is announced when it appears', async () => {
    renderHook(useAnnouncement, { initialProps: 'Offline' });

    expect(await listAnnouncements()).toEqual(['Offline']);
});

test('a text that returns is announced again', async () => {
    const { rerender } = renderHook(useAnnouncement, { initialProps: 'Offline' });
    await waitForAnnouncements();

    rerender(null);
    rerender('Offline');

    expect(await listAnnouncements()).toEqual(['Offline', 'Offline']);
});

test('a change announcement skips the first text', async () => {
    renderHook(useChangeAnnouncement, { initialProps: '$1.00' });

    expect(await listAnnouncements()).toEqual([]);
});

test('only the last of several quick changes is announced', async () => {
    const { rerender } = renderHook(useChangeAnnouncement, { initialProps: '$1.00' });

    rerender('$12.00');
    rerender('$123.00');

    expect(await listAnnouncements()).toEqual(['$123.00']);
});
