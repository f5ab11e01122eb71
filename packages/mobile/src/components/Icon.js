import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useColor } from '../hooks/useTheme';

/** A decorative Ionicons glyph. The control around it carries the accessibility label. */
function Icon({ name, size = 20, color = 'textSecondary' }) {
    return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} />;
}

export default memo(Icon);
