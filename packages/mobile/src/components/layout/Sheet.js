import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import { useToastDismissal } from '../overlays/ToastHost';
import { SurfaceContext } from '../Surface';
import Footer from './Footer';
import FrameTitle from './FrameTitle';
import KeyboardAvoidingFrame from './KeyboardAvoidingFrame';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 0.8;

/** Tracks a downward drag, and goes back when it is long or fast enough. */
function useDragToDismiss() {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const [translateY] = useState(() => new Animated.Value(0));
    const { panHandlers } = useMemo(() => {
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
                    goBack();
                }
                // A closing sheet continues from its offset. One with unsaved edits stays focused.
                if (navigation.isFocused()) {
                    resetOffset();
                }
            },
            onPanResponderTerminate: resetOffset,
        });
    }, [goBack, navigation, translateY]);
    return { translateY, panHandlers };
}

/**
 * The frame of a route that is presented as a bottom sheet. A drag on its header or a tap outside
 * goes back. `children` is a ScreenScrollView or a ScreenList.
 */
function Sheet({ title, subtitle, leading, headerAction, footer, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const goBack = useGoBack();
    const { top } = useSafeAreaInsets();
    const { translateY, panHandlers } = useDragToDismiss();
    useToastDismissal();
    return (
        <KeyboardAvoidingFrame style={styles.container}>
            <Pressable
                role="button"
                aria-label={t('common.close')}
                style={[styles.backdrop, { minHeight: top + MIN_TOUCH_SIZE }]}
                onPress={goBack}
            />
            <Animated.View
                role="dialog"
                aria-label={title}
                style={[styles.sheet, { transform: [{ translateY }] }]}
                onAccessibilityEscape={goBack}
            >
                <View {...panHandlers}>
                    <View style={styles.handle} />
                    <View style={styles.header}>
                        {leading}
                        <View style={styles.titles}>
                            <FrameTitle numberOfLines={2}>{title}</FrameTitle>
                            {subtitle && <AppText variant="caption">{subtitle}</AppText>}
                        </View>
                        {headerAction}
                    </View>
                </View>
                <SurfaceContext value="surface">
                    {children}
                    <Footer>{footer}</Footer>
                </SurfaceContext>
            </Animated.View>
        </KeyboardAvoidingFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: { flex: 1 },
    backdrop: { flexGrow: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
        backgroundColor: colors.surface,
    },
    handle: {
        alignSelf: 'center',
        width: 38,
        height: 4,
        marginTop: SPACING.sm,
        borderRadius: RADII.pill,
        backgroundColor: colors.track,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + SPACING.xs,
        minHeight: 52,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    titles: { flex: 1 },
}));

export default Sheet;
