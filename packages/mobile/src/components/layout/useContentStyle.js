import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

import { SPACING } from '../../constants/theme';

/** The padding of scrolling content. Inside a tab it lets the end scroll clear of the tab bar. */
export function useContentStyle() {
    const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
    return {
        paddingHorizontal: SPACING.md,
        paddingTop: SPACING.xs,
        paddingBottom: tabBarHeight + SPACING.md,
    };
}
