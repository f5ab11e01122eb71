import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { COLORS } from '../constants/theme';

/** A decorative Ionicons glyph. The control around it carries the accessibility label. */
function Icon({ name, size = 20, color = COLORS.accentText }) {
    return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export default memo(Icon);
