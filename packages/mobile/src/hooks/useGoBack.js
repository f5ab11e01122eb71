import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that closes the calling route. It does nothing once that route has lost focus,
 * because `navigation.goBack` pops the top route and a double tap would close two.
 */
export function useGoBack() {
    const navigation = useNavigation();
    return useCallback(() => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }, [navigation]);
}
