import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const INITIAL_ITEM_COUNT = 8;
const PAGE_ITEM_COUNT = 20;

/**
 * Limits a dated list, which grows for years, to its last items. `action` is the Section action
 * that reveals earlier ones, and is false when all of `items` are visible.
 */
export function useLatestItems(items) {
    const { t } = useTranslation();
    const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);
    return {
        visibleItems: items.slice(-itemCount),
        action: items.length > itemCount && {
            label: t('series.showEarlier'),
            onPress: () => setItemCount(itemCount + PAGE_ITEM_COUNT),
        },
    };
}
