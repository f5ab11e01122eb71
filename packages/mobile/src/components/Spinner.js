import { ActivityIndicator } from 'react-native';

import { useColor } from '../hooks/useTheme';

/** An activity indicator. It is decorative unless `label` names it for screen readers. */
function Spinner({ label, color = 'textSecondary', ...indicatorProps }) {
    return (
        <ActivityIndicator
            aria-label={label}
            aria-hidden={!label}
            color={useColor(color)}
            {...indicatorProps}
        />
    );
}

export default Spinner;
