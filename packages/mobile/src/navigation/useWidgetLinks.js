import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showToast } from '../components/overlays/ToastHost';
import { subscribeToWidgetLinks } from '../store/widgetLinks';

/** Opens the Dashboard when a widget is tapped. An editor with unsaved changes asks first. */
export function useWidgetLinks() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();

    const openDashboard = useEffectEvent(({ isScopeAvailable }) => {
        navigation.popTo('Home', { screen: 'Dashboard' });
        if (!isScopeAvailable) {
            showToast({ message: t('widget.scopeUnavailable') });
        }
    });

    useEffect(() => dispatch(subscribeToWidgetLinks((link) => openDashboard(link))), [dispatch]);
}
