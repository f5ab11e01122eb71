import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_WIDTH = 375;

/** Returns whether the window is narrower than that of a regular phone. */
export function useIsNarrowWindow() {
    return useWindowDimensions().width < REGULAR_WINDOW_WIDTH;
}
