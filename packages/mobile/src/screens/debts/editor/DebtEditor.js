import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import HeroAmountField from '../../../components/fields/HeroAmountField';
import SaveFooter from '../../../components/fields/SaveFooter';
import SwitchField from '../../../components/fields/SwitchField';
import TextField from '../../../components/fields/TextField';
import Screen from '../../../components/layout/Screen';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ListGroup from '../../../components/ListGroup';
import { useCommit } from '../../../hooks/useCommit';
import { useEditor } from '../../../hooks/useEditor';
import { useFormatters } from '../../../hooks/useFormatters';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { useSettingsUpdate } from '../../../hooks/useSettingsUpdate';
import { createDebt, updateDebt } from '../../../records';
import { createRecordId } from '../../../store/commits';
import ColorField from '../../accounts/ColorField';
import DeleteAccountButton from '../../accounts/DeleteAccountButton';
import { createDebtSchema, readFormLayout, selectDebtDraft, toDebtInput } from './debtForm';
import PaymentFields from './PaymentFields';

/** Edits the card or loan `account`, or adds one of `type` and `colour`. `header` opens the form. */
function DebtEditor({ account, type, colour, header }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const commit = useCommit();
    const changeSettings = useSettingsUpdate();
    const { formatDate } = useFormatters();
    const draft = useInitialSelection((state) => selectDebtDraft(state, { account, type, colour }));
    const editor = useEditor({
        schema: (values) => createDebtSchema(values, draft),
        defaultValues: draft.defaultValues,
    });
    const { form, control } = editor;
    const [payingAccountId, paymentRule] = useWatch({
        control,
        name: ['payingAccountId', 'paymentRule'],
    });
    const layout = readFormLayout({ payingAccountId, paymentRule }, draft);

    async function saveDebt(output) {
        const id = account?.id ?? dispatch(createRecordId());
        const input = { id, ...toDebtInput(output, form.getValues(), draft) };
        const undoMessage = t(account ? 'accounts.saved' : 'accounts.added', { name: output.name });
        await commit(account ? updateDebt : createDebt, input, { undoMessage });
        if (!account) {
            changeSettings({ activeScopeId: id });
        }
        editor.closeEditor();
    }

    return (
        <Screen
            title={t(account ? `debts.editor.title.${type}` : 'accounts.newTitle')}
            headerAction={account && <DeleteAccountButton editor={editor} account={account} />}
            footer={<SaveFooter editor={editor} label={t('accounts.save')} onSave={saveDebt} />}
        >
            <ScreenScrollView>
                {header}
                <HeroAmountField
                    control={control}
                    name="owedAmount"
                    label={
                        account
                            ? t('debts.owedOn', { date: formatDate(account.startDate, 'monthDay') })
                            : t('debts.owedToday')
                    }
                    hint={account && t('debts.editor.startHint')}
                    currency={layout.currency}
                    autoFocus={!account}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('name')}
                />
                <TextField
                    control={control}
                    name="name"
                    label={t('common.name')}
                    placeholder={t(`debts.namePlaceholders.${type}`)}
                    autoCapitalize="words"
                />
                <PaymentFields control={control} draft={draft} layout={layout} />
                {account && (
                    <ListGroup>
                        <SwitchField
                            control={control}
                            name="includeInCombined"
                            label={t('accounts.includeInCombined')}
                        />
                        <ColorField control={control} name="colour" label={t('accounts.color')} />
                    </ListGroup>
                )}
            </ScreenScrollView>
        </Screen>
    );
}

export default DebtEditor;
