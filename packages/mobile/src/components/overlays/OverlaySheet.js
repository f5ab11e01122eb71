import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import SheetFrame from '../layout/SheetFrame';
import { useDialogRegistration } from './DialogHost';

/**
 * A bottom sheet that edits a value of the form under it, open for as long as it is mounted. It
 * takes the props of SheetFrame, and Back also calls `onDismiss`.
 */
function OverlaySheet(frameProps) {
    const isCovered = useDialogRegistration();
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
                <Modal
                    visible
                    style={styles.wrapper}
                    contentContainerStyle={styles.content}
                    onDismiss={frameProps.onDismiss}
                >
                    <SheetFrame {...frameProps} slidesIn />
                </Modal>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    // SheetFrame applies the safe-area insets itself.
    wrapper: { marginTop: 0, marginBottom: 0 },
    // On iOS, Paper passes a height on to its inner view, but not `flex`.
    content: { height: '100%' },
});

export default OverlaySheet;
