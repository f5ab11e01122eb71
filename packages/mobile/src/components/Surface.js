import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { useColor } from '../hooks/useTheme';

/** The name of the colour that the nearest container is filled with. */
export const SurfaceContext = createContext('background');

/** Returns the name of the fill that sets a container apart from the one around it. */
export function useNestedSurfaceName() {
    return useContext(SurfaceContext) === 'surface' ? 'inset' : 'surface';
}

/** A filled container that stands out on the background, in a card, and in a sheet or dialog. */
function Surface({ style, ...viewProps }) {
    const surfaceName = useNestedSurfaceName();
    const backgroundColor = useColor(surfaceName);
    return (
        <SurfaceContext value={surfaceName}>
            <View style={[{ backgroundColor }, style]} {...viewProps} />
        </SurfaceContext>
    );
}

export default Surface;
