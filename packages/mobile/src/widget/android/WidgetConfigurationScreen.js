import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Footer from '../../components/layout/Footer';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { i18n } from '../../locales/i18n';
import { listEntries } from '../widgetState';
import { buildWidget } from './buildWidget';
import EntryList from './EntryList';
import { readInstance, writePin } from './widgetStorage';

/**
 * Pins a scope to one widget instance. Android mounts it as a React root of its own, so it has no
 * store and no navigator. The props other than `services` come from react-native-android-widget.
 */
function WidgetConfigurationScreen({ services, widgetInfo, renderWidget, setResult }) {
    const styles = useStyles();
    const { clock, settingsStorage } = services;
    const { widgetId } = widgetInfo;
    const [entries, setEntries] = useState(null);
    const [scopeId, setScopeId] = useState(null);
    const { runAction, isBusy, errorMessage } = useAsyncAction();

    useEffect(() => {
        readInstance(settingsStorage, widgetId).then(({ snapshot, pinnedScopeId }) => {
            const storedEntries = listEntries(snapshot);
            const isPinListed = storedEntries.some(({ id }) => id === pinnedScopeId);
            setScopeId(isPinListed ? pinnedScopeId : (snapshot?.defaultScopeId ?? null));
            setEntries(storedEntries);
        });
    }, [settingsStorage, widgetId]);

    async function savePin() {
        if (scopeId !== null) {
            await writePin(settingsStorage, widgetId, scopeId);
        }
        renderWidget(await buildWidget(settingsStorage, widgetInfo, clock.now()));
        setResult('ok');
    }

    return (
        <SafeAreaProvider style={styles.screen}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.content}>
                <View style={styles.header}>
                    <AppText role="heading" variant="heading">
                        {i18n.t('widget.chooseAccount')}
                    </AppText>
                    <AppText color="textSecondary">{i18n.t('widget.configurationHint')}</AppText>
                </View>
                {entries && (
                    <EntryList entries={entries} selectedId={scopeId} onSelect={setScopeId} />
                )}
            </SafeAreaView>
            <Footer>
                <ErrorBanner message={errorMessage} />
                <Button
                    label={i18n.t('common.save')}
                    disabled={entries === null}
                    isBusy={isBusy}
                    onPress={() => runAction(savePin)}
                />
                <Button
                    variant="link"
                    label={i18n.t('common.cancel')}
                    onPress={() => setResult('cancel')}
                />
            </Footer>
        </SafeAreaProvider>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { backgroundColor: colors.background },
    content: { flex: 1 },
    header: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.lg },
}));

export default WidgetConfigurationScreen;
