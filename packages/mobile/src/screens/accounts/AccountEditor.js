import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import HeroAmountField from '../../components/fields/HeroAmountField';
import SaveFooter from '../../components/fields/SaveFooter';
import TextField from '../../components/fields/TextField';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { useCommit } from '../../hooks/useCommit';
import { useEditor } from '../../hooks/useEditor';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { saveAccount } from '../../records';
import { createRecordId } from '../../store/commits';
import { selectLocale } from '../../store/sessionSlice';
import AccountDetailRows from './AccountDetailRows';
import { createAccountFormSchema, toAccountUpdate } from './accountForm';
import BalanceChangeNotice from './BalanceChangeNotice';
import DeleteAccountButton from './DeleteAccountButton';

/** Creates an account and leads to the set-up, or edits `account` as it was when this opened. */
function AccountEditor({ account, defaultValues, hasOtherAccounts, header }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const commit = useCommit();
    const changeSettings = useSettingsUpdate();
    const locale = useSelector(selectLocale);
    const editor = useEditor({
        schema: ({ currency }) => createAccountFormSchema({ locale, currency }),
        defaultValues,
    });
    const { control } = editor;
    const currency = useWatch({ control, name: 'currency' });

    async function createAccount(values) {
        const accountId = dispatch(createRecordId());
        const undoMessage = t('accounts.added', { name: values.name });
        await commit(saveAccount, { ...values, id: accountId }, { undoMessage });
        changeSettings({ activeScopeId: accountId });
        editor.closeEditor(() => navigation.replace('IncomeSetup', { accountId }));
    }

    async function updateAccount(values) {
        const undoMessage = t('accounts.saved', { name: values.name });
        await commit(saveAccount, toAccountUpdate(account, values), { undoMessage });
        editor.closeEditor();
    }

    return (
        <Screen
            title={t(account ? 'accounts.editTitle' : 'accounts.newTitle')}
            headerAction={account && <DeleteAccountButton editor={editor} account={account} />}
            footer={
                <>
                    {account && <BalanceChangeNotice control={control} openedAccount={account} />}
                    <SaveFooter
                        editor={editor}
                        label={t('accounts.save')}
                        onSave={account ? updateAccount : createAccount}
                    />
                </>
            }
        >
            <ScreenScrollView>
                {header}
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
                    selectTextOnFocus={!account}
                />
                <AccountDetailRows
                    control={control}
                    account={account}
                    hasOtherAccounts={hasOtherAccounts}
                />
            </ScreenScrollView>
        </Screen>
    );
}

export default AccountEditor;
