import Button from '@paytide/mobile/src/components/Button';
import { SPACING } from '@paytide/mobile/src/constants/theme';
import { useTheme } from '@paytide/mobile/src/hooks/useTheme';
import { buildWidget } from '@paytide/mobile/src/widget/android/buildWidget';
import WidgetConfigurationScreen from '@paytide/mobile/src/widget/android/WidgetConfigurationScreen';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { clock } from '../standIns/clock';
import { renderWidgetElement } from './renderWidgetElement';

const SERVICES = { clock, settingsStorage: AsyncStorage };

/** Android's period is 30 minutes; a short one lets `?now=` show midnight and the expiry. */
const UPDATE_PERIOD_MS = 1000;

/** One instance of the Android widget, with the configuration screen that a launcher would open. */
function WidgetInstance({ widgetInfo }) {
    const { widgetId, width, height } = widgetInfo;
    const { scheme } = useTheme();
    const [representation, setRepresentation] = useState(null);
    const element = representation?.[scheme] ?? representation;
    const [isConfiguring, setIsConfiguring] = useState(false);

    useEffect(() => {
        const updateWidget = () =>
            buildWidget(AsyncStorage, widgetInfo, clock.now()).then(setRepresentation);
        updateWidget();
        const interval = setInterval(updateWidget, UPDATE_PERIOD_MS);
        window.addEventListener('storage', updateWidget);
        return () => {
            clearInterval(interval);
            window.removeEventListener('storage', updateWidget);
        };
    }, [widgetInfo]);

    return (
        <View role="group" aria-label={`Widget ${widgetId}`} style={styles.instance}>
            <View style={{ width, height }}>{element && renderWidgetElement(element)}</View>
            <Button
                variant="link"
                icon="create-outline"
                label={`Edit widget ${widgetId}`}
                onPress={() => setIsConfiguring(true)}
            />
            {isConfiguring && (
                <Modal aria-label={`Edit widget ${widgetId}`}>
                    <WidgetConfigurationScreen
                        services={SERVICES}
                        widgetInfo={widgetInfo}
                        renderWidget={setRepresentation}
                        setResult={() => setIsConfiguring(false)}
                    />
                </Modal>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    instance: { alignItems: 'flex-start', gap: SPACING.xs },
});

export default WidgetInstance;
