import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ClosingNotice from '../../components/ClosingNotice';
import SegmentedControl from '../../components/SegmentedControl';
import { isDebtAccount } from '../../forecast';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { selectActiveAccounts } from '../../store/selectors';
import DebtEditor from '../debts/editor/DebtEditor';
import AccountEditor from './AccountEditor';
import { selectAccountDraft } from './accountForm';

const ACCOUNT_TYPES = ['cash', 'card', 'loan'];

/** Takes `{accountId}` to edit an account, or no params to create one. */
function AccountEditorScreen({ route }) {
    const { t } = useTranslation();
    const draft = useInitialSelection((state) =>
        selectAccountDraft(state, route.params?.accountId),
    );
    const hasCashAccount = useInitialSelection(
        (state) => !selectActiveAccounts(state).every(isDebtAccount),
    );
    const [type, setType] = useState(draft?.account?.type ?? 'cash');

    if (!draft) {
        return <ClosingNotice message={t('editErrors.accountNotFound')} />;
    }
    const { account, defaultValues } = draft;
    // A card or loan needs an account that pays it.
    const header = !account && hasCashAccount && (
        <SegmentedControl
            label={t('debts.accountType')}
            options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`debts.types.${value}`) }))}
            value={type}
            onChange={setType}
        />
    );
    return type === 'cash' ? (
        <AccountEditor {...draft} header={header} />
    ) : (
        <DebtEditor key={type} {...{ account, type, header }} colour={defaultValues.colour} />
    );
}

export default AccountEditorScreen;
