import { createContext, useContext, useEffect, useState } from 'react';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

const BarsContext = createContext([]);
const SetBarsContext = createContext(() => {});

/** Keeps toasts above a bottom bar of this `height` while its screen has the focus. */
export function useToastClearance(height) {
    const setBars = useContext(SetBarsContext);
    const isFocused = useIsScreenFocused();
    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        const bar = { height };
        setBars((bars) => [...bars, bar]);
        return () => setBars((bars) => bars.filter((otherBar) => otherBar !== bar));
    }, [height, isFocused, setBars]);
}

/** Returns the height of the tallest bar that useToastClearance has registered. */
export function useToastInset() {
    return Math.max(0, ...useContext(BarsContext).map(({ height }) => height));
}

/** Connects the footers and the tab bar among `children` with the ToastHost. */
function ToastInsetProvider({ children }) {
    const [bars, setBars] = useState([]);
    return (
        <SetBarsContext value={setBars}>
            <BarsContext value={bars}>{children}</BarsContext>
        </SetBarsContext>
    );
}

export default ToastInsetProvider;
