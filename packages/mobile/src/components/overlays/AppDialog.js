import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';

/** A modal dialog, open for as long as it is mounted. A tap outside or Back calls `onDismiss`. */
function AppDialog({ title, onDismiss, contentStyle, children }) {
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
                <View style={styles.container}>
                    <Dialog visible style={styles.dialog} onDismiss={onDismiss}>
                        <View role="alertdialog" aria-modal aria-label={title} style={styles.body}>
                            <AppText role="heading" variant="title" style={styles.title}>
                                {title}
                            </AppText>
                            <View style={[styles.content, contentStyle]}>{children}</View>
                        </View>
                    </Dialog>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const PADDING = SPACING.md + SPACING.xs;

const styles = StyleSheet.create({
    container: { flex: 1 },
    dialog: {
        maxHeight: '98%',
        marginVertical: 0,
        marginHorizontal: SPACING.sm,
        alignSelf: 'center',
        width: '94%',
        maxWidth: 380,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.cardBorder,
    },
    body: { flexShrink: 1, paddingBottom: PADDING },
    title: { paddingHorizontal: PADDING, paddingBottom: SPACING.sm },
    content: { flexShrink: 1, gap: SPACING.sm + 2, paddingHorizontal: PADDING },
});

export default AppDialog;
