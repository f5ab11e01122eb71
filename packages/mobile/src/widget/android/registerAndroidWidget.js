import {
    registerWidgetConfigurationScreen,
    registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { buildWidget } from './buildWidget';
import WidgetConfigurationScreen from './WidgetConfigurationScreen';
import { removePin } from './widgetStorage';

/**
 * Registers the headless task that Android runs for each widget event, and the configuration
 * screen. The task only reads the snapshot, so a periodic update cannot extend its lifetime.
 */
export function registerAndroidWidget(services) {
    const { clock, settingsStorage } = services;
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') {
            await removePin(settingsStorage, widgetInfo.widgetId);
        } else {
            renderWidget(await buildWidget(settingsStorage, widgetInfo, clock.now()));
        }
    });
    registerWidgetConfigurationScreen((props) => (
        <WidgetConfigurationScreen services={services} {...props} />
    ));
}
