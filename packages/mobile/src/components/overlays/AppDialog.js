import { useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import FrameTitle from '../layout/FrameTitle';
import KeyboardAvoidingFrame from '../layout/KeyboardAvoidingFrame';
import { SurfaceContext } from '../Surface';
import { useDialogRegistration } from './DialogHost';

const MAX_WIDTH = 380;
const WINDOW_WIDTH_RATIO = 0.94;

/** A modal dialog, open for as long as it is mounted. A tap outside or Back calls `onDismiss`. */
function AppDialog({ title, onDismiss, contentStyle, children }) {
    const styles = useStyles();
    const isCovered = useDialogRegistration();
    const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_RATIO, MAX_WIDTH);
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <KeyboardAvoidingFrame aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
                <View style={styles.container}>
                    <Dialog visible style={[styles.dialog, { width }]} onDismiss={onDismiss}>
                        <View role="alertdialog" aria-modal aria-label={title} style={styles.body}>
                            <FrameTitle style={styles.title}>{title}</FrameTitle>
                            <View style={[styles.content, contentStyle]}>
                                <SurfaceContext value="surface">{children}</SurfaceContext>
                            </View>
                        </View>
                    </Dialog>
                </View>
            </KeyboardAvoidingFrame>
        </Portal>
    );
}

const PADDING = SPACING.md + SPACING.xs;

const useStyles = createThemedStyles(({ colors }) => ({
    container: { flex: 1 },
    // On iOS, Paper splits these over two views: `width` and `flexShrink` go to the outer one, and
    // each maximum to the inner one, where a percentage refers to the outer.
    dialog: {
        flexShrink: 1,
        maxHeight: '100%',
        marginVertical: SPACING.xs,
        marginHorizontal: SPACING.sm,
        alignSelf: 'center',
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: colors.divider,
    },
    body: { flexShrink: 1, paddingBottom: PADDING },
    title: { paddingHorizontal: PADDING, paddingBottom: SPACING.sm },
    content: { flexShrink: 1, gap: SPACING.sm + 2, paddingHorizontal: PADDING },
}));

export default AppDialog;
