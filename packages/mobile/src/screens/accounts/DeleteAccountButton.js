import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useAccountDeletion } from './useAccountDeletion';

/** Deletes `account` after a confirmation, and then closes its `editor`. */
function DeleteAccountButton({ editor, account }) {
    const { t } = useTranslation();
    const confirmAndDelete = useAccountDeletion();

    async function removeAccount() {
        if (await confirmAndDelete(account)) {
            editor.closeEditor();
        }
    }

    return (
        <IconButton
            icon="trash-outline"
            label={t('accounts.delete')}
            onPress={() => editor.runAction(removeAccount)}
        />
    );
}

export default DeleteAccountButton;
