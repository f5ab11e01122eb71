import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** React Navigation's useIsFocused, which is also true outside a navigator, as in a dialog. */
export function useIsScreenFocused() {
    const navigation = useContext(NavigationContext);
    const subscribe = useCallback(
        (onChange) => {
            const removers = ['focus', 'blur'].map((type) =>
                navigation?.addListener(type, onChange),
            );
            return () => removers.forEach((removeListener) => removeListener?.());
        },
        [navigation],
    );
    return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
