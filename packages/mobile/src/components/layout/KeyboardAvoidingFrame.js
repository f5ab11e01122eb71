import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';

/**
 * A full-window view whose content stays above the keyboard. The content includes the bottom inset,
 * which the keyboard covers, so that inset leaves no gap above it.
 */
function KeyboardAvoidingFrame(viewProps) {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            // Android draws edge to edge and does not resize the window, so it also needs padding.
            behavior="padding"
            keyboardVerticalOffset={Math.min(SPACING.sm - bottom, 0)}
            {...viewProps}
        />
    );
}

export default KeyboardAvoidingFrame;
