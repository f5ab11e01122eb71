import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';

/** Returns how much of a frame's bottom inset the keyboard covers, which leaves a small gap. */
export function useKeyboardOverlap() {
    return Math.max(useSafeAreaInsets().bottom - SPACING.sm, 0);
}
