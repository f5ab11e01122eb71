import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import {
    checkNotificationPermission,
    openNotificationSettings,
    requestNotificationPermission,
} from '../../store/notificationPermission';
import { selectIsInBackground } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';

/**
 * The state and actions of the reminders switch, which turns on only with permission. `isBlocked`
 * is true after a refusal, and while reminders are on but the permission has been revoked.
 */
export function useReminderSwitch() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const updateSettings = useSettingsUpdate();
    const { remindersEnabled } = useSelector(selectSettings);
    const isInBackground = useSelector(selectIsInBackground);
    const { runAction, errorMessage } = useAsyncAction(() => t('reminders.failed'));
    const [isBlocked, setIsBlocked] = useState(false);
    const shouldCheckPermission = (remindersEnabled || isBlocked) && !isInBackground;

    // The permission changes in the system settings, so each foreground reads it again.
    useEffect(() => {
        if (shouldCheckPermission) {
            dispatch(checkNotificationPermission()).then((isGranted) => setIsBlocked(!isGranted));
        }
    }, [dispatch, shouldCheckPermission]);

    async function changeEnabled(isRequested) {
        const isEnabled = isRequested && (await dispatch(requestNotificationPermission()));
        setIsBlocked(isRequested && !isEnabled);
        await updateSettings({ remindersEnabled: isEnabled });
    }

    return {
        isEnabled: remindersEnabled,
        isBlocked,
        errorMessage,
        setEnabled: (isRequested) => runAction(() => changeEnabled(isRequested)),
        openSystemSettings: () => runAction(() => dispatch(openNotificationSettings())),
    };
}
