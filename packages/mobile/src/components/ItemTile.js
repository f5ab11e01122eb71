import { memo } from 'react';

import { ITEM_ICONS } from '../constants/itemIcons';
import { resolveIconKey } from '../utils/iconSuggestion';
import IconTile from './IconTile';

/**
 * The tile of a series, entry or goal: its stored `icon`, or the one that `name` and `type` suggest.
 * `color` replaces the icon's own.
 */
function ItemTile({ icon, name, type, color, size }) {
    const itemIcon = ITEM_ICONS[resolveIconKey({ icon, name, type })];
    const defaultColor = type === 'interest' ? 'grey' : itemIcon.color;
    return <IconTile icon={itemIcon.glyph} color={color || defaultColor} size={size} />;
}

export default memo(ItemTile);
