import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const { announceForAccessibilityWithOptions: announceText } = AccessibilityInfo;

beforeEach(() => announceText.mockClear());

/** Advances the fake timers past the delay of useAnnouncement. */
export function waitForAnnouncements() {
    return act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Resolves to each text that screen readers were asked to speak in the current test. */
export async function listAnnouncements() {
    await waitForAnnouncements();
    return announceText.mock.calls.map(([text]) => text);
}
