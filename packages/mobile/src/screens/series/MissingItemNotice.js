import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../../components/overlays/ToastHost';

/** Closes a route whose record was deleted before it opened, and shows `message` as a notice. */
function MissingItemNotice({ message }) {
    const navigation = useNavigation();

    useEffect(() => {
        showToast({ message });
        navigation.goBack();
    }, [message, navigation]);

    return null;
}

export default MissingItemNotice;
