import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useGoBack } from '../../hooks/useGoBack';
import { createThemedStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import { useToastDismissal } from '../overlays/ToastHost';
import Footer from './Footer';
import FrameTitle from './FrameTitle';
import KeyboardAvoidingFrame from './KeyboardAvoidingFrame';

/**
 * The frame of a stacked screen: insets, a header with Back, and a `footer` that stays above the
 * keyboard. `children` is a ScreenScrollView or a ScreenList. `headerAction` is an icon button.
 */
function Screen({ title, headerAction, footer, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const goBack = useGoBack();
    const insets = useSafeAreaInsets();
    useToastDismissal();
    return (
        <KeyboardAvoidingFrame style={styles.screen} onAccessibilityEscape={goBack}>
            <View style={[styles.header, { marginTop: insets.top }]}>
                <IconButton
                    icon="arrow-back"
                    label={t('common.back')}

                    onPress={goBack}
                />
                <FrameTitle numberOfLines={1} style={styles.title}>
                    {title}
                </FrameTitle>
                <View style={styles.action}>{headerAction}</View>
            </View>
            {children}
            <Footer>{footer}</Footer>
        </KeyboardAvoidingFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs + 2 },
    title: { flex: 1, textAlign: 'center' },
    action: { minWidth: MIN_TOUCH_SIZE },
}));

export default Screen;
