import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Animated,
    KeyboardAvoidingView,
    PanResponder,
    Pressable,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import { useToastDismissal } from '../overlays/ToastHost';
import Footer from './Footer';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 0.8;

/** Tracks a downward drag, and calls `onDismiss` when it is long or fast enough. */
function useDragToDismiss(onDismiss) {
    const [translateY] = useState(() => new Animated.Value(0));
    const { panHandlers } = useMemo(() => {
        // A sheet with unsaved edits stays open after onDismiss, so the offset always returns to 0.
        const resetOffset = () =>
            Animated.spring(translateY, {
                toValue: 0,
                bounciness: 0,
                useNativeDriver: true,
            }).start();
        return PanResponder.create({
            onStartShouldSetPanResponder: () => true,
            onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
            onPanResponderRelease: (_event, { dy, vy }) => {
                if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
                    onDismiss();
                }
                resetOffset();
            },
            onPanResponderTerminate: resetOffset,
        });
    }, [onDismiss, translateY]);
    return { translateY, panHandlers };
}

/**
 * The frame of a route that is presented as a bottom sheet. A drag on its header or a tap outside
 * goes back. `children` is a ScreenScrollView or a ScreenList.
 */
function Sheet({ title, subtitle, leading, headerAction, footer, children }) {
    const { t } = useTranslation();
    const { goBack } = useNavigation();
    const { top } = useSafeAreaInsets();
    const { translateY, panHandlers } = useDragToDismiss(goBack);
    useToastDismissal();
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <Pressable
                role="button"
                aria-label={t('common.close')}
                style={[styles.backdrop, { minHeight: top + MIN_TOUCH_SIZE }]}
                onPress={() => goBack()}
            />
            <Animated.View
                role="dialog"
                aria-label={title}
                style={[styles.sheet, { transform: [{ translateY }] }]}
                onAccessibilityEscape={() => goBack()}
            >
                <View {...panHandlers}>
                    <View style={styles.handle} />
                    <View style={styles.header}>
                        {leading}
                        <View style={styles.titles}>
                            <AppText role="heading" variant="title" numberOfLines={2}>
                                {title}
                            </AppText>
                            {subtitle && <AppText variant="caption">{subtitle}</AppText>}
                        </View>
                        {headerAction}
                    </View>
                </View>
                {children}
                <Footer>{footer}</Footer>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    backdrop: { flexGrow: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
        borderTopWidth: 1,
        borderColor: COLORS.inputBorder,
        backgroundColor: COLORS.sheet,
    },
    handle: {
        alignSelf: 'center',
        width: 38,
        height: 4,
        marginTop: SPACING.sm + 2,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.track,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + SPACING.xs,
        minHeight: 60,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    titles: { flex: 1 },
});

export default Sheet;
