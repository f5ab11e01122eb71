import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { BackupError } from '../../services/backup/BackupError';
import { selectScope } from '../../store/selectors';
import { eraseAllData, exportBackup, exportForecastCsv } from '../../store/userData';
import ActionRow from './ActionRow';
import { useReplacementConfirmation } from './useReplacementConfirmation';

/** The two exports, restore and erase. */
function DataSection() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const confirmReplacement = useReplacementConfirmation();
    const scopeName = useSelector(selectScope).account?.name ?? t('common.allAccounts');

    function describeExportError(error) {
        return error instanceof BackupError
            ? t(`exportErrors.${error.code}`, error.params)
            : t('settings.exportFailed');
    }

    async function eraseAfterConfirmation() {
        const isConfirmed = await confirmReplacement({
            title: t('settings.eraseTitle'),
            message: t('settings.eraseMessage'),
            label: t('settings.eraseConfirm'),
        });
        if (isConfirmed) {
            await dispatch(eraseAllData());
            navigation.popToTop();
        }
    }

    return (
        <Section title={t('settings.yourData')}>
            <ListGroup>
                <ActionRow
                    icon="share-outline"
                    title={t('settings.exportBackup')}
                    subtitle={t('settings.exportBackupDetail')}
                    describeError={describeExportError}
                    onPress={() => dispatch(exportBackup())}
                />
                <ActionRow
                    icon="document-text-outline"
                    title={t('settings.exportCsv')}
                    subtitle={t('settings.exportCsvDetail', { scopeName })}
                    describeError={describeExportError}
                    onPress={() => dispatch(exportForecastCsv())}
                />
                <ListRow
                    icon="download-outline"
                    title={t('restore.title')}
                    hasChevron
                    onPress={() => navigation.navigate('RestoreBackup')}
                />
                <ActionRow
                    icon="trash-outline"
                    iconColor="negative"
                    title={t('settings.erase')}
                    describeError={() => t('settings.eraseFailed')}
                    onPress={eraseAfterConfirmation}
                />
            </ListGroup>
        </Section>
    );
}

export default DataSection;
