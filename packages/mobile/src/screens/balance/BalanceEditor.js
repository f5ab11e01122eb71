import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import SaveFooter from '../../components/fields/SaveFooter';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/layout/Sheet';
import { useCommit } from '../../hooks/useCommit';
import { deleteReconciliation, saveReconciliation } from '../../records';
import { selectAccounts } from '../../store/selectors';
import BalanceItemList from './BalanceItemList';
import OtherItemSheet from './OtherItemSheet';
import ReportedBalanceField from './ReportedBalanceField';
import TodayBalanceLine from './TodayBalanceLine';
import { useBalanceUpdate } from './useBalanceUpdate';

/** Records what the bank shows for `account`, or changes or removes the `stored` update. */
function BalanceEditor({ account, stored, hasFixedDate }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const hasOtherAccounts = useSelector((state) => selectAccounts(state).length > 1);
    const [isSearching, setIsSearching] = useState(false);
    const update = useBalanceUpdate({ account, stored, hasFixedDate });
    const { editor } = update;

    async function saveBalance(values) {
        const undoMessage = t('balance.saved');
        await commit(saveReconciliation, update.buildInput(values), { undoMessage });
        editor.closeEditor();
    }

    async function removeUpdate() {
        const undoMessage = t('balance.removed');
        await commit(deleteReconciliation, { id: stored.id }, { undoMessage });
        editor.closeEditor();
    }

    return (
        <Sheet
            title={t(hasFixedDate ? 'balance.editTitle' : 'balance.title')}
            subtitle={hasOtherAccounts && account.name}
            headerAction={
                stored?.date === update.date && (
                    <IconButton
                        icon="trash-outline"
                        label={t('balance.remove')}
                        size={22}
                        onPress={() => editor.runAction(removeUpdate)}
                    />
                )
            }
            footer={
                <>
                    <TodayBalanceLine update={update} />
                    <SaveFooter editor={editor} label={t('balance.save')} onSave={saveBalance} />
                </>
            }
        >
            <BalanceItemList
                update={update}
                header={<ReportedBalanceField update={update} autoFocus={!stored} />}
                onSearch={() => setIsSearching(true)}
            />
            {isSearching && (
                <OtherItemSheet update={update} onDismiss={() => setIsSearching(false)} />
            )}
        </Sheet>
    );
}

export default BalanceEditor;
