import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '../constants/theme';
import TabButton from './TabButton';

const FADE_COLORS = [applyOpacity(COLORS.background, 0), COLORS.background];

/** iOS maps neither 'tablist' nor 'tab', and announces the children of a 'tabbar' as tabs. */
const TAB_LIST_ROLE = Platform.select({
    ios: { accessibilityRole: 'tabbar' },
    default: { role: 'tablist' },
});

/** The floating pill of tabs. It reports its height, so that content can scroll clear of it. */
function TabBar({ state, descriptors, navigation, insets }) {
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    return (
        <View
            style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
            onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
        >
            <LinearGradient colors={FADE_COLORS} locations={[0, 0.6]} style={styles.fade} />
            <View {...TAB_LIST_ROLE} style={styles.bar}>
                {state.routes.map(({ key, name }, index) => (
                    <TabButton
                        key={key}
                        navigation={navigation}
                        routeKey={key}
                        routeName={name}
                        title={descriptors[key].options.title}
                        icon={descriptors[key].options.tabBarIconName}
                        isSelected={index === state.index}
                    />
                ))}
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
});

export default TabBar;
