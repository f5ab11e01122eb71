import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState } from 'react';
import { Platform, View } from 'react-native';

import { useToastClearance } from '../components/overlays/ToastInsetProvider';
import { applyOpacity, RADII, SPACING } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import TabButton from './TabButton';

/** iOS maps neither 'tablist' nor 'tab', and announces the children of a 'tabbar' as tabs. */
const TAB_LIST_ROLE = Platform.select({
    ios: { accessibilityRole: 'tabbar' },
    default: { role: 'tablist' },
});

/** The floating pill of tabs. It reports its height, so that content and toasts clear it. */
function TabBar({ state, descriptors, navigation, insets }) {
    const { colors } = useTheme();
    const styles = useStyles();
    const isNarrow = useIsNarrowWindow();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);
    const [height, setHeight] = useState(0);
    useToastClearance(height);

    return (
        <View
            style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
            onLayout={({ nativeEvent }) => {
                setHeight(nativeEvent.layout.height);
                reportHeight(nativeEvent.layout.height);
            }}
        >
            <LinearGradient
                colors={[applyOpacity(colors.background, 0), colors.background]}
                locations={[0, 0.5]}
                style={styles.fade}
            />
            <View {...TAB_LIST_ROLE} style={[styles.bar, isNarrow && styles.narrowBar]}>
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

const useStyles = createThemedStyles(({ colors }) => ({
    container: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingHorizontal: SPACING.sm + SPACING.xs,
        paddingTop: SPACING.sm,
        pointerEvents: 'box-none',
    },
    fade: {
        position: 'absolute',
        top: -SPACING.lg,
        right: 0,
        bottom: 0,
        left: 0,
        pointerEvents: 'none',
    },
    bar: {
        flexDirection: 'row',
        padding: 5,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
        boxShadow: `0 6px 16px ${colors.shadow}`,
    },
    narrowBar: { borderRadius: RADII.group },
}));

export default TabBar;
