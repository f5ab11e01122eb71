import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showToast } from './overlays/ToastHost';

/**
 * Closes a route that has nothing to show, such as one for a deleted record, with `message` as a
 * notice. It waits for the focus, because `goBack` closes the top route.
 */
function ClosingNotice({ message }) {
    const navigation = useNavigation();

    useFocusEffect(
        useCallback(() => {
            showToast({ message });
            navigation.goBack();
        }, [message, navigation]),
    );

    return null;
}

export default ClosingNotice;
