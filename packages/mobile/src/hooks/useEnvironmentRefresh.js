import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { appBackgrounded, appForegrounded, refreshEnvironment } from '../store/sessionSlice';

/** The date can change at any moment: at midnight, or with the clock or the time zone. */
const REFRESH_INTERVAL_MS = 5000;

/** Keeps today's date and the region current while the app is open, and on each foreground. */
export function useEnvironmentRefresh() {
    const dispatch = useDispatch();
    useEffect(() => {
        const interval = setInterval(() => dispatch(refreshEnvironment()), REFRESH_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                dispatch(refreshEnvironment());
                dispatch(appForegrounded());
            } else {
                dispatch(appBackgrounded());
            }
        });
        return () => {
            clearInterval(interval);
            subscription.remove();
        };
    }, [dispatch]);
}
