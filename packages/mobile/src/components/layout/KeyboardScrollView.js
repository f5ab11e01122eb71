import { createContext, useContext } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Space between the caret and the footer, for the rest of the input and its error message. */
export const CARET_MARGIN = 48;

/** The props of KeyboardAwareScrollView that suit the nearest frame. A tab has none. */
export const KeyboardScrollContext = createContext(null);

/** A ScrollView that keeps its focused input above the keyboard and the frame's footer. */
function KeyboardScrollView(scrollViewProps) {
    const keyboardProps = useContext(KeyboardScrollContext);
    const Component = keyboardProps ? KeyboardAwareScrollView : ScrollView;
    return (
        <Component keyboardShouldPersistTaps="handled" {...keyboardProps} {...scrollViewProps} />
    );
}

export default KeyboardScrollView;
