import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import { useDoubleTapGuard } from '../overlays/DoubleTapGuard';
import { SurfaceContext } from '../Surface';
import Footer from './Footer';
import FrameTitle from './FrameTitle';
import KeyboardAvoidingFrame from './KeyboardAvoidingFrame';
import { useSheetDrag } from './useSheetDrag';

/** The height of the handle and a one-line header. */
const HEADER_HEIGHT = 64;

/**
 * A bottom sheet that fills the window with its backdrop. A drag down or a tap outside calls
 * `onDismiss`; see useSheetDrag for `isClosing`. `slidesIn` is for a sheet that no navigator moves.
 * `children` is a ScreenScrollView or a ScreenList.
 */
function SheetFrame({
    title,
    subtitle,
    leading,
    headerAction,
    footer,
    slidesIn = false,
    isClosing,
    onDismiss,
    children,
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const blockSecondTap = useDoubleTapGuard();
    const minBackdropHeight = useSafeAreaInsets().top + MIN_TOUCH_SIZE;
    const [footerHeight, setFooterHeight] = useState(0);
    const [isFullHeight, setIsFullHeight] = useState(true);
    // The body of a full-height sheet scrolls, so only its header drags.
    const { gesture, dragStyle } = useSheetDrag({
        handleHeight: isFullHeight ? HEADER_HEIGHT : null,
        isClosing,
        onDismiss,
    });
    return (
        <KeyboardAvoidingFrame footerHeight={footerHeight} style={styles.container}>
            <Pressable
                role="button"
                aria-label={t('common.close')}
                style={[styles.backdrop, { minHeight: minBackdropHeight }]}
                onLayout={({ nativeEvent }) =>
                    setIsFullHeight(nativeEvent.layout.height < minBackdropHeight + 1)
                }
                onPress={(event) => {
                    blockSecondTap(event);
                    onDismiss();
                }}
            />
            <Animated.View
                entering={slidesIn ? SlideInDown : undefined}
                exiting={slidesIn ? SlideOutDown : undefined}
                style={styles.slide}
            >
                <GestureDetector gesture={gesture}>
                    <Animated.View
                        role="dialog"
                        aria-label={title}
                        style={[styles.sheet, dragStyle]}
                        onAccessibilityEscape={onDismiss}
                    >
                        <View style={styles.handle} />
                        <View style={styles.header}>
                            {leading}
                            <View style={styles.titles}>
                                <FrameTitle numberOfLines={2}>{title}</FrameTitle>
                                {subtitle && <AppText variant="caption">{subtitle}</AppText>}
                            </View>
                            {headerAction}
                        </View>
                        <SurfaceContext value="surface">
                            {children}
                            <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
                        </SurfaceContext>
                    </Animated.View>
                </GestureDetector>
            </Animated.View>
        </KeyboardAvoidingFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: { flex: 1 },
    backdrop: { flexGrow: 1 },
    slide: { flexShrink: 1 },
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

export default SheetFrame;
