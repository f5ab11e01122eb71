import { memo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { COLORS, RADII, SPACING } from '../constants/theme';

/** One tab of TabBar. `navigation` is that of the tab navigator. */
function TabButton({ navigation, routeKey, routeName, title, icon, isSelected }) {
    const color = isSelected ? COLORS.onAccent : COLORS.accent;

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
            style={[styles.tab, isSelected && styles.selected]}
            onPress={selectTab}
        >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
                {title}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tab: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        height: 54,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.pill,
    },
    selected: { backgroundColor: COLORS.accent },
});

export default memo(TabButton);
