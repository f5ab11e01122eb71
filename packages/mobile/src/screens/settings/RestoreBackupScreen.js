import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { showToast } from '../../components/overlays/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { BackupError } from '../../services/backup/BackupError';
import { selectAccounts } from '../../store/selectors';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { pickBackup, replaceAllRecords } from '../../store/userData';
import BackupSummary from './BackupSummary';
import RestoreIntroduction from './RestoreIntroduction';
import { useReplacementConfirmation } from './useReplacementConfirmation';

/** Picks a backup file, shows what it holds, and replaces this phone's data with it. */
function RestoreBackupScreen({ navigation }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const updateSettings = useSettingsUpdate();
    const confirmReplacement = useReplacementConfirmation();
    const accountCount = useSelector((state) => selectAccounts(state).length);
    const { isConnected } = useSelector(selectSyncStatus);
    const [backup, setBackup] = useState(null);
    const { runAction, isBusy, errorMessage } = useAsyncAction(describeError);

    function describeError(error) {
        return error instanceof BackupError
            ? `${t(`backupErrors.${error.code}`, error.params)} ${t('restore.nothingChanged')}`
            : t('restore.failed');
    }

    async function chooseFile() {
        try {
            setBackup((await dispatch(pickBackup())) ?? backup);
        } catch (error) {
            // The previous file's summary must not appear beside this file's error.
            setBackup(null);
            throw error instanceof BackupError ? error : new BackupError('unreadable');
        }
    }

    async function restoreBackup() {
        const isConfirmed =
            (accountCount === 0 && !isConnected) ||
            (await confirmReplacement({
                title: t('restore.confirmTitle'),
                message: t('restore.confirmMessage', { count: accountCount }),
                label: t('restore.confirm'),
            }));
        if (isConfirmed) {
            await dispatch(replaceAllRecords(backup.records));
            showToast({ message: t('restore.restored') });
            await updateSettings(backup.settings);
            navigation.popTo('Home', { screen: 'Dashboard' });
        }
    }

    const footer = (
        <>
            <ErrorBanner message={errorMessage} />
            {backup && (
                <Button
                    label={t('restore.restore')}
                    isBusy={isBusy}
                    onPress={() => runAction(restoreBackup)}
                />
            )}
            <Button
                variant={backup ? 'secondary' : 'primary'}
                label={t(backup ? 'restore.chooseAnother' : 'restore.choose')}
                isBusy={isBusy && !backup}
                onPress={() => runAction(chooseFile)}
            />
        </>
    );

    return (
        <Screen title={t('restore.title')} footer={footer}>
            <ScreenScrollView>
                {backup ? <BackupSummary backup={backup} /> : <RestoreIntroduction />}
            </ScreenScrollView>
        </Screen>
    );
}

export default RestoreBackupScreen;
