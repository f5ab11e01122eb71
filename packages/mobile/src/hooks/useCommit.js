import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showToast } from '../components/overlays/ToastHost';
import { describeSaveError } from '../locales/describeSaveError';
import { i18n } from '../locales/i18n';
import { commitLocalChanges } from '../store/commits';

/** Reports a failed write where no form is open to show it. */
export function showSaveError(error) {
    showToast({ message: describeSaveError(error) });
}

/**
 * Returns `commit(edit, input, {undoMessage, onUndo})`, which saves an edit from records/ and rejects when
 * the edit is refused or the write fails. With `undoMessage`, a notice offers Undo, and `onUndo`
 * runs once that has been written.
 */
export function useCommit() {
    const dispatch = useDispatch();
    return useCallback(
        async (edit, input, { undoMessage, onUndo } = {}) => {
            const undoEdit = await dispatch(commitLocalChanges(edit, input));
            // A device without a haptic engine rejects, and the save has succeeded regardless.
            notificationAsync(NotificationFeedbackType.Success).catch(() => {});
            if (undoMessage) {
                const commitUndo = () =>
                    dispatch(commitLocalChanges(undoEdit)).then(onUndo, showSaveError);
                showToast({
                    message: undoMessage,
                    action: { label: i18n.t('common.undo'), onPress: commitUndo },
                });
            }
        },
        [dispatch],
    );
}
