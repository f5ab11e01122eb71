import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { useToastDismissal } from '../overlays/ToastHost';
import Footer from './Footer';

/**
 * The frame of a stacked screen: insets, a header with Back, and a `footer` that stays above the
 * keyboard. `children` is a ScreenScrollView or a ScreenList. `headerAction` is an icon button.
 */
function Screen({ title, headerAction, footer, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    useToastDismissal();
    return (
        // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <View style={[styles.header, { marginTop: insets.top }]}>
                <IconButton
                    icon="arrow-back"
                    label={t('common.back')}
                    color={COLORS.text}
                    onPress={() => navigation.goBack()}
                />
                <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                <View style={styles.action}>{headerAction}</View>
            </View>
            {children}
            <Footer>{footer}</Footer>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: COLORS.background },
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs + 2 },
    title: { flex: 1, textAlign: 'center' },
    action: { minWidth: MIN_TOUCH_SIZE },
});

export default Screen;
