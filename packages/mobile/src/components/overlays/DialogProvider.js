import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import AppDialog from './AppDialog';

const DialogContext = createContext(null);

/**
 * Returns `showDialog({title, message, choices, cancelLabel})`, which resolves to the `value` of
 * the chosen `{value, label, variant, description}`, or to null when the user cancels.
 */
export function useDialog() {
    return useContext(DialogContext);
}

/** Hosts the dialog that useDialog opens. */
function DialogProvider({ children }) {
    const { t } = useTranslation();
    const [request, setRequest] = useState(null);
    const showDialog = useCallback(
        (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
        [],
    );

    // A request that another one replaces is cancelled, so that its caller does not wait forever.
    useEffect(() => () => request?.resolve(null), [request]);

    function closeDialog(value) {
        request.resolve(value);
        setRequest(null);
    }

    return (
        <DialogContext value={showDialog}>
            {children}
            {request && (
                <AppDialog title={request.title} onDismiss={() => closeDialog(null)}>
                    <ScrollView contentContainerStyle={styles.content}>
                        {request.message && (
                            <AppText color="textSecondary" style={styles.message}>
                                {request.message}
                            </AppText>
                        )}
                        {request.choices?.map(({ value, description, ...buttonProps }) => (
                            <View key={value}>
                                <Button onPress={() => closeDialog(value)} {...buttonProps} />
                                {description && (
                                    <AppText variant="caption" style={styles.description}>
                                        {description}
                                    </AppText>
                                )}
                            </View>
                        ))}
                        <Button
                            variant="secondary"
                            label={request.cancelLabel ?? t('common.cancel')}
                            onPress={() => closeDialog(null)}
                        />
                    </ScrollView>
                </AppDialog>
            )}
        </DialogContext>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.sm },
    message: { marginBottom: SPACING.sm },
    description: { padding: SPACING.xs + 2, textAlign: 'center' },
});

export default DialogProvider;
