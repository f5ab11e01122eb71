import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showToast } from '../components/overlays/ToastHost';
import { i18n } from '../locales/i18n';
import { updateSettings } from '../store/settingsSlice';

/** Returns `changeSettings(changes)`, which applies settings at once and reports a failed write. */
export function useSettingsUpdate() {
    const dispatch = useDispatch();
    return useCallback(
        (changes) =>
            dispatch(updateSettings(changes)).catch(() =>
                showToast({ message: i18n.t('common.settingNotSaved') }),
            ),
        [dispatch],
    );
}
