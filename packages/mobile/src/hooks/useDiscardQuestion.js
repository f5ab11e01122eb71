import { useTranslation } from 'react-i18next';

import { useDialog } from '../components/overlays/DialogProvider';

/** Returns `askToDiscard()`, which resolves to true when the user gives up unsaved edits. */
export function useDiscardQuestion() {
    const { t } = useTranslation();
    const showDialog = useDialog();
    return () =>
        showDialog({
            title: t('editor.discardTitle'),
            message: t('editor.discardMessage'),
            choices: [{ value: true, label: t('editor.discard'), variant: 'danger' }],
            cancelLabel: t('editor.keepEditing'),
        });
}
