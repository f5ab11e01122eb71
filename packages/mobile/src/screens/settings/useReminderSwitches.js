import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { listEnabledKinds } from '../../services/reminders/reminderPlan';
import {
    checkNotificationPermission,
    openNotificationSettings,
    requestNotificationPermission,
} from '../../store/notificationPermission';
import { selectIsInBackground } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';

/**
 * The state and actions of the reminder switches, which turn on only with permission. A switch that
 * was refused turns on once the permission is granted in the system settings. `isBlocked` is true
 * after a refusal, and while a switch is on but the permission has been revoked.
 */
export function useReminderSwitches() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const updateSettings = useSettingsUpdate();
    const settings = useSelector(selectSettings);
    const isInBackground = useSelector(selectIsInBackground);
    const { runAction, errorMessage } = useAsyncAction(() => t('reminders.failed'));
    const [isGranted, setIsGranted] = useState(true);
    const [refusedChanges, setRefusedChanges] = useState(null);
    const needsPermission = refusedChanges !== null || listEnabledKinds(settings).length > 0;

    // The permission changes in the system settings, so each foreground reads it again.
    useEffect(() => {
        if (needsPermission && !isInBackground) {
            dispatch(checkNotificationPermission()).then((hasPermission) => {
                setIsGranted(hasPermission);
                if (hasPermission && refusedChanges !== null) {
                    setRefusedChanges(null);
                    updateSettings(refusedChanges);
                }
            });
        }
    }, [dispatch, isInBackground, needsPermission, refusedChanges, updateSettings]);

    async function changeSetting(setting, isEnabled) {
        if (isEnabled && !(await dispatch(requestNotificationPermission()))) {
            setIsGranted(false);
            setRefusedChanges((changes) => ({ ...changes, [setting]: true }));
            return;
        }
        await updateSettings({ [setting]: isEnabled });
    }

    return {
        isBlocked: needsPermission && !isGranted,
        errorMessage,
        getSwitchProps: ({ name, setting }) => ({
            title: t(`reminders.${name}.title`),
            value: settings[setting],
            onChange: (isEnabled) => runAction(() => changeSetting(setting, isEnabled)),
        }),
        openSystemSettings: () => runAction(() => dispatch(openNotificationSettings())),
    };
}
