import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import { showToast } from '../../components/overlays/ToastHost';
import { formatErrorLog } from '../../services/errorLog';
import { selectErrorLog } from '../../store/errorLog';

/** Copies the last errors for a bug report. It renders nothing while there are none. */
function ErrorLogRow() {
    const { t } = useTranslation();
    const entries = useSelector(selectErrorLog);

    async function copyErrors() {
        const isCopied = await setStringAsync(formatErrorLog(entries)).catch(() => false);
        showToast({ message: t(isCopied ? 'sync.errorLog.copied' : 'sync.errorLog.copyFailed') });
    }

    return entries.length === 0 ? null : (
        <ListRow
            icon="bug-outline"
            title={t('sync.errorLog.title')}
            subtitle={t('sync.errorLog.detail')}
            onPress={copyErrors}
        />
    );
}

export default ErrorLogRow;
