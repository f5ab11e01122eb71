import { useTranslation } from 'react-i18next';

import ClosingNotice from '../../components/ClosingNotice';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import AccountEditor from './AccountEditor';
import { selectAccountDraft } from './accountForm';

/** Takes `{accountId}` to edit an account, or no params to create one. */
function AccountEditorScreen({ route }) {
    const { t } = useTranslation();
    const draft = useInitialSelection((state) =>
        selectAccountDraft(state, route.params?.accountId),
    );

    return draft ? (
        <AccountEditor {...draft} />
    ) : (
        <ClosingNotice message={t('editErrors.accountNotFound')} />
    );
}

export default AccountEditorScreen;
