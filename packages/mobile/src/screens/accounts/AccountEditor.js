import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import DateField from '../../components/fields/DateField';
import HeroAmountField from '../../components/fields/HeroAmountField';
import SaveFooter from '../../components/fields/SaveFooter';
import SegmentedField from '../../components/fields/SegmentedField';
import SelectField from '../../components/fields/SelectField';
import SwitchField from '../../components/fields/SwitchField';
import TextField from '../../components/fields/TextField';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListGroup from '../../components/ListGroup';
import { useDialog } from '../../components/overlays/DialogProvider';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { deleteAccount, saveAccount } from '../../records';
import { createRecordId } from '../../store/commits';
import { selectLocale } from '../../store/sessionSlice';
import { CURRENCIES } from '../../utils/currencies';
import { createAccountFormSchema } from './accountForm';
import BalanceChangeNotice from './BalanceChangeNotice';
import ColorField from './ColorField';
import IncludedItemsField from './IncludedItemsField';

const KINDS = ['personal', 'business'];
const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: code,
    description: name,
}));

/** Creates an account and leads to Income Setup, or edits `account`. */
function AccountEditor({ account, defaultValues, hasOtherAccounts }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const commit = useCommit();
    const changeSettings = useSettingsUpdate();
    const showDialog = useDialog();
    const locale = useSelector(selectLocale);
    const editor = useEditor({
        schema: ({ currency }) => createAccountFormSchema({ locale, currency }),
        defaultValues,
    });
    const { control } = editor;
    const currency = useWatch({ control, name: 'currency' });

    async function createAccount(values) {
        const accountId = dispatch(createRecordId());
        await commit(saveAccount, { ...values, id: accountId });
        changeSettings({ activeScopeId: accountId });
        editor.closeEditor(() => navigation.replace('IncomeSetup', { accountId }));
    }

    async function updateAccount(values) {
        await commit(saveAccount, { ...values, id: account.id, isExisting: true });
        editor.closeEditor();
    }

    async function confirmDeletion() {
        const { id, name } = account;
        const isConfirmed = await showDialog({
            title: t('accounts.deleteTitle', { name }),
            message: t('accounts.deleteMessage'),
            choices: [{ value: true, label: t('accounts.deleteConfirm'), variant: 'danger' }],
        });
        if (isConfirmed) {
            await commit(deleteAccount, { id }, { undoMessage: t('accounts.deleted', { name }) });
            editor.closeEditor();
        }
    }

    return (
        <Screen
            title={t(account ? 'accounts.editTitle' : 'accounts.newTitle')}
            footer={
                <>
                    {account && <BalanceChangeNotice control={control} accountId={account.id} />}
                    <SaveFooter
                        editor={editor}
                        label={t('accounts.save')}
                        onSave={account ? updateAccount : createAccount}
                    />
                </>
            }
        >
            <ScreenScrollView>
                <SegmentedField
                    control={control}
                    name="kind"
                    label={t('accounts.kind')}
                    options={KINDS.map((kind) => ({
                        value: kind,
                        label: t(`accounts.kinds.${kind}`),
                    }))}
                />
                <HeroAmountField
                    control={control}
                    name="startBalance"
                    label={t('accounts.startBalance')}
                    hint={t(
                        account ? 'accounts.startBalanceEditHint' : 'accounts.startBalanceHint',
                    )}
                    currency={currency}
                    hasSignControl
                    autoFocus={!account}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => editor.form.setFocus('name')}
                />
                <TextField
                    control={control}
                    name="name"
                    label={t('common.name')}
                    placeholder={t('accounts.namePlaceholder')}
                    autoCapitalize="words"
                />
                <ListGroup>
                    <DateField control={control} name="startDate" label={t('accounts.startDate')} />
                    <SelectField
                        control={control}
                        name="currency"
                        label={t('accounts.currency')}
                        hint={
                            account && currency !== account.currency && t('accounts.currencyHint')
                        }
                        options={CURRENCY_OPTIONS}
                    />
                </ListGroup>

                <ColorField control={control} name="colour" label={t('accounts.color')} />
                {hasOtherAccounts && (
                    <ListGroup>
                        <SwitchField
                            control={control}
                            name="includeInCombined"
                            label={t('accounts.includeInCombined')}
                        />
                    </ListGroup>
                )}
                {account && (
                    <>
                        <IncludedItemsField control={control} accountId={account.id} />
                        <Button
                            variant="danger"
                            icon="trash-outline"
                            label={t('accounts.delete')}
                            onPress={() => editor.runAction(confirmDeletion)}
                        />
                    </>
                )}
            </ScreenScrollView>
        </Screen>
    );
}

export default AccountEditor;
