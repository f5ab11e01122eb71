import { useNavigation } from '@react-navigation/native';

import { useGoBack } from '../../hooks/useGoBack';
import SheetFrame from './SheetFrame';

/** The frame of a route that is presented as a bottom sheet. It takes the props of SheetFrame. */
function Sheet(frameProps) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    // A sheet with unsaved edits keeps the focus while it asks whether to discard them.
    const isClosing = () => !navigation.isFocused();
    return <SheetFrame isClosing={isClosing} onDismiss={goBack} {...frameProps} />;
}

export default Sheet;
