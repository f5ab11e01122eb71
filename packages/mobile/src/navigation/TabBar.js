import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { applyOpacity, COLORS, RADII, SPACING } from '../constants/theme';

const FADE_COLORS = [applyOpacity(COLORS.background, 0), COLORS.background];

/** The floating pill of tabs. It reports its height, so that content can scroll clear of it. */
function TabBar({ state, descriptors, navigation, insets }) {
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    function selectTab(route) {
        const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
        });
        if (!event.defaultPrevented) {
            navigation.navigate(route.name);
        }
    }

    return (
        <View
            style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
            onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
        >
            <LinearGradient colors={FADE_COLORS} locations={[0, 0.6]} style={styles.fade} />
            <View role="tablist" style={styles.bar}>
                {state.routes.map((route, index) => {
                    const { title, tabBarIconName } = descriptors[route.key].options;
                    const isSelected = index === state.index;
                    const color = isSelected ? COLORS.onAccent : COLORS.accent;
                    return (
                        <Touchable
                            key={route.key}
                            role="tab"
                            aria-label={title}
                            aria-selected={isSelected}
                            accessibilityShowsLargeContentViewer
                            accessibilityLargeContentTitle={title}
                            style={[styles.tab, isSelected && styles.selected]}
                            onPress={() => selectTab(route)}
                        >
                            <Icon name={tabBarIconName} size={22} color={color} />
                            <AppText
                                variant="small"
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1}
                            >
                                {title}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingHorizontal: SPACING.sm + SPACING.xs,
        paddingTop: SPACING.sm,
        pointerEvents: 'box-none',
    },
    fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    bar: {
        flexDirection: 'row',
        padding: 5,
        borderRadius: RADII.pill,
        borderWidth: 1.5,
        borderColor: applyOpacity(COLORS.accent, 0.4),
        backgroundColor: COLORS.background,
        boxShadow: `0 4px 16px ${COLORS.accentTint}`,
    },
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

export default TabBar;
