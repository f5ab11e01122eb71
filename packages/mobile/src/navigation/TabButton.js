import { memo } from 'react';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { RADII, SPACING } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles } from '../hooks/useTheme';

/** One tab of TabBar. `navigation` is that of the tab navigator. */
function TabButton({ navigation, routeKey, routeName, title, icon, isSelected }) {
    const styles = useStyles();
    const isNarrow = useIsNarrowWindow();
    const color = isSelected ? 'onAccent' : 'textSecondary';

    function selectTab() {
        const event = navigation.emit({
            type: 'tabPress',
            target: routeKey,
            canPreventDefault: true,
        });
        if (!event.defaultPrevented) {
            navigation.navigate(routeName);
        }
    }

    return (
        <Touchable
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            style={[styles.tab, isNarrow && styles.narrowTab, isSelected && styles.selected]}
            onPress={selectTab}
        >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
                {title}
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    tab: {
        flexGrow: 1,
        // Nearly equal widths, which leave the longest title room on a narrow screen.
        minWidth: '19%',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        height: 52,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.pill,
    },
    // The corners of a pill this narrow would cut into the title.
    narrowTab: { borderRadius: RADII.list },
    selected: { backgroundColor: colors.accent },
}));

export default memo(TabButton);
