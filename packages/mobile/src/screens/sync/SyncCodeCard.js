import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ColumnRow from '../../components/ColumnRow';
import ErrorBanner from '../../components/ErrorBanner';
import { showToast } from '../../components/overlays/ToastHost';
import { MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { readSyncCode } from '../../store/sync/connection';
import { describeSyncError } from './describeSyncError';

const HIDDEN_GROUPS = Array(6).fill('••••');
const MIN_GROUP_WIDTH = 72;

/** The sync code, hidden until asked for. It is read from the secure store only then. */
function SyncCodeCard() {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useDispatch();
    const { fontScale } = useWindowDimensions();
    const [visibleCode, setVisibleCode] = useState(null);
    const { runAction, errorMessage } = useAsyncAction(describeSyncError);

    async function toggleCode() {
        setVisibleCode(visibleCode ? null : await dispatch(readSyncCode()));
    }

    async function copyCode() {
        const isCopied = await setStringAsync(await dispatch(readSyncCode()));
        showToast({ message: t(isCopied ? 'sync.code.copied' : 'sync.code.copyFailed') });
    }

    const minWidth = MIN_GROUP_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
    const groups = visibleCode?.split('-') ?? HIDDEN_GROUPS;
    // Spaces make a screen reader spell each group instead of pronouncing it.
    const spelledCode = groups.map((group) => Array.from(group).join(' ')).join(', ');
    return (
        <Card>
            <AppText variant="label">{t('sync.code.label')}</AppText>
            <View
                accessible
                role="img"
                aria-label={visibleCode ? spelledCode : t('sync.code.hidden')}
                style={styles.groups}
            >
                {groups.map((group, index) => (
                    <View key={index} style={[styles.group, { minWidth }]}>
                        <AppText variant="title" style={styles.characters}>
                            {group}
                        </AppText>
                    </View>
                ))}
            </View>
            <ColumnRow minColumnWidth={120}>
                <Button
                    variant="secondary"
                    icon={visibleCode ? 'eye-off-outline' : 'eye-outline'}
                    label={t(visibleCode ? 'sync.code.hide' : 'sync.code.reveal')}
                    onPress={() => runAction(toggleCode)}
                />
                <Button
                    icon="copy-outline"
                    label={t('sync.code.copy')}
                    onPress={() => runAction(copyCode)}
                />
            </ColumnRow>
            <ErrorBanner message={errorMessage} />
            <AppText variant="caption">{t('sync.code.instructions')}</AppText>
        </Card>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    // At a large font size a group outgrows a third of the row, and the rest wrap.
    group: {
        flexGrow: 1,
        flexBasis: '30%',
        paddingVertical: SPACING.sm + SPACING.xs,
        borderRadius: RADII.input,
        backgroundColor: colors.inset,
    },
    characters: { textAlign: 'center', letterSpacing: 2, fontVariant: ['tabular-nums'] },
}));

export default SyncCodeCard;
