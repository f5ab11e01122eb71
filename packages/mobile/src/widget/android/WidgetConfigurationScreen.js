import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import ColumnRow from '../../components/ColumnRow';
import ErrorBanner from '../../components/ErrorBanner';
import Footer from '../../components/layout/Footer';
import PageHeading from '../../components/PageHeading';
import SystemBars from '../../components/SystemBars';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ThemeContext, useAppearanceTheme } from '../../hooks/useTheme';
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
    const { clock, settingsStorage } = services;
    const { widgetId } = widgetInfo;
    const [entries, setEntries] = useState(null);
    const [scopeId, setScopeId] = useState(null);
    const [appearance, setAppearance] = useState('system');
    const theme = useAppearanceTheme(appearance);
    const { runAction, isBusy, errorMessage } = useAsyncAction();

    useEffect(() => {
        readInstance(settingsStorage, widgetId).then(({ snapshot, pinnedScopeId }) => {
            const storedEntries = listEntries(snapshot);
            const isPinListed = storedEntries.some(({ id }) => id === pinnedScopeId);
            setScopeId(isPinListed ? pinnedScopeId : (snapshot?.defaultScopeId ?? null));
            setAppearance(snapshot?.appearance ?? 'system');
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
        <ThemeContext value={theme}>
            <SystemBars />
            <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
                <SafeAreaView edges={['top', 'left', 'right']} style={styles.content}>
                    <View style={styles.header}>
                        <PageHeading
                            title={i18n.t('widget.chooseAccount')}
                            description={i18n.t('widget.configurationHint')}
                        />
                    </View>
                    {entries && (
                        <EntryList entries={entries} selectedId={scopeId} onSelect={setScopeId} />
                    )}
                </SafeAreaView>
                <Footer>
                    <ErrorBanner message={errorMessage} />
                    <ColumnRow minColumnWidth={110}>
                        <Button
                            variant="secondary"
                            label={i18n.t('common.cancel')}
                            onPress={() => setResult('cancel')}
                        />
                        <Button
                            label={i18n.t('common.save')}
                            disabled={entries === null}
                            isBusy={isBusy}
                            onPress={() => runAction(savePin)}
                        />
                    </ColumnRow>
                </Footer>
            </SafeAreaProvider>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    header: { padding: SPACING.md, paddingBottom: SPACING.sm },
});

export default WidgetConfigurationScreen;
