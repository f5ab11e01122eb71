import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { createThemedStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import Footer from './Footer';
import FrameTitle from './FrameTitle';
import { CARET_MARGIN, KeyboardScrollContext } from './KeyboardScrollView';
import { useKeyboardOverlap } from './useKeyboardOverlap';

/**
 * The frame of a stacked screen: insets, a header with Back, and a `footer` that stays above the
 * keyboard. `children` is a ScreenScrollView or a ScreenList. `headerAction` is an icon button.
 */
function Screen({ title, headerAction, footer, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const goBack = useGoBack();
    const insets = useSafeAreaInsets();
    const overlap = useKeyboardOverlap();
    const [footerHeight, setFooterHeight] = useState(0);
    const scrollProps = useMemo(
        () => ({ bottomOffset: footerHeight - overlap + CARET_MARGIN }),
        [footerHeight, overlap],
    );
    return (
        <View style={styles.screen} onAccessibilityEscape={goBack}>
            <View style={[styles.header, { marginTop: insets.top }]}>
                <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
                <FrameTitle numberOfLines={1} style={styles.title}>
                    {title}
                </FrameTitle>
                <View style={styles.action}>{headerAction}</View>
            </View>
            <KeyboardScrollContext value={scrollProps}>{children}</KeyboardScrollContext>
            <KeyboardStickyView offset={{ opened: overlap }} style={styles.footer}>
                <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
            </KeyboardStickyView>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs + 2 },
    title: { flex: 1, textAlign: 'center' },
    action: { minWidth: MIN_TOUCH_SIZE },
    footer: { backgroundColor: colors.background },
}));

export default Screen;
