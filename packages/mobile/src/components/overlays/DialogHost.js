import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DialogStackContext = createContext(null);

export function useIsDialogOpen() {
    const [dialogIds] = useContext(DialogStackContext);
    return dialogIds.length > 0;
}

/** Registers a dialog while it is mounted, and returns whether a later one covers it. */
export function useDialogRegistration() {
    const id = useId();
    const [dialogIds, setDialogIds] = useContext(DialogStackContext);
    useEffect(() => {
        setDialogIds((ids) => [...ids, id]);
        return () => setDialogIds((ids) => ids.filter((otherId) => otherId !== id));
    }, [id, setDialogIds]);
    return dialogIds.slice(0, -1).includes(id);
}

/**
 * Renders each AppDialog above `children`, and hides them from screen readers while one is open.
 * `aria-modal` cannot do that: Android ignores it, and iOS applies it to sibling views only.
 */
function DialogHost({ children }) {
    const dialogStack = useState([]);
    const [dialogIds] = dialogStack;
    return (
        <DialogStackContext value={dialogStack}>
            <Portal.Host>
                <View aria-hidden={dialogIds.length > 0} collapsable={false} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
        </DialogStackContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});

export default DialogHost;
