import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../components/Button';
import SaveFooter from '../../components/fields/SaveFooter';
import IconButton from '../../components/IconButton';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import ListGroup from '../../components/ListGroup';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { reorderAccounts } from '../../records';
import ScopeRow from './ScopeRow';

const schema = z.object({ accountIds: z.array(z.string()) });

/** Moves `accounts` up and down, and saves their order as one edit. */
function AccountOrderEditor({ accounts, onClose }) {
    const { t } = useTranslation();
    const commit = useCommit();
    const editor = useEditor({
        schema,
        defaultValues: { accountIds: accounts.map(({ id }) => id) },
    });
    const { field } = useController({ control: editor.control, name: 'accountIds' });
    const orderedAccounts = field.value
        .map((id) => accounts.find((account) => account.id === id))
        .filter(Boolean);

    function moveAccount(fromIndex, toIndex) {
        const accountIds = orderedAccounts.map(({ id }) => id);
        accountIds.splice(toIndex, 0, ...accountIds.splice(fromIndex, 1));
        field.onChange(accountIds);
    }

    async function saveOrder(values) {
        await commit(reorderAccounts, values, { undoMessage: t('accounts.reordered') });
        editor.closeEditor(onClose);
    }

    function renderMoveButton({ name }, index, step) {
        return (
            <IconButton
                icon={step < 0 ? 'arrow-up' : 'arrow-down'}
                label={t(step < 0 ? 'accounts.moveUp' : 'accounts.moveDown', { name })}
                color="accentText"
                size={20}
                disabled={!orderedAccounts[index + step]}
                onPress={() => moveAccount(index, index + step)}
            />
        );
    }

    return (
        <Sheet
            title={t('accounts.title')}
            headerAction={<Button variant="link" label={t('common.cancel')} onPress={onClose} />}
            footer={<SaveFooter editor={editor} label={t('common.done')} onSave={saveOrder} />}
        >
            <ScreenScrollView>
                <ListGroup>
                    {orderedAccounts.map((account, index) => (
                        <ScopeRow key={account.id} account={account} title={account.name}>
                            {renderMoveButton(account, index, -1)}
                            {renderMoveButton(account, index, 1)}
                        </ScopeRow>
                    ))}
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default AccountOrderEditor;
