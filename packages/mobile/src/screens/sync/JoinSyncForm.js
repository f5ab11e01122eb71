import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import SaveFooter from '../../components/fields/SaveFooter';
import TextField from '../../components/fields/TextField';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { showToast } from '../../components/overlays/ToastHost';
import Section from '../../components/Section';
import { useEditor } from '../../hooks/useEditor';
import { syncCodeSchema } from '../../services/sync/syncCode';
import { selectAccounts } from '../../store/selectors';
import { joinCloudCopy } from '../../store/sync/connection';
import { selectSyncStatus } from '../../store/sync/syncSlice';
import { describeSyncError } from './describeSyncError';

const FORM_SCHEMA = z.object({ syncCode: syncCodeSchema });
const STEP_ICONS = { settings: 'settings-outline', switch: 'cloud-outline', code: 'key-outline' };

/** Takes a sync code, and returns to the tabs once the first sync has finished. */
function JoinSyncForm() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { isConnected } = useSelector(selectSyncStatus);
    const hasAccounts = useSelector(selectAccounts).length > 0;
    // The join itself changes both, while this form is still on screen.
    const [initialState] = useState({ isConnected, hasAccounts });
    const editor = useEditor({
        schema: FORM_SCHEMA,
        defaultValues: { syncCode: '' },
        describeError: (error) => describeSyncError(error, 'sync.errors.unknownCode'),
    });

    async function pasteCode() {
        try {
            const options = { shouldDirty: true, shouldValidate: true };
            editor.form.setValue('syncCode', await getStringAsync(), options);
        } catch {
            showToast({ message: t('sync.join.pasteFailed') });
        }
    }

    async function joinWithCode({ syncCode }) {
        await dispatch(joinCloudCopy(syncCode));
        showToast({ message: t('sync.join.joined') });
        if (navigation.isFocused()) {
            editor.closeEditor(() => navigation.popToTop());
        }
    }

    return (
        <Screen
            title={t('sync.join.title')}
            footer={
                <SaveFooter editor={editor} label={t('sync.join.submit')} onSave={joinWithCode} />
            }
        >
            <ScreenScrollView>
                <TextField
                    control={editor.control}
                    name="syncCode"
                    label={t('sync.code.title')}
                    placeholder={t('sync.join.placeholder')}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    spellCheck={false}
                    onSubmitEditing={() => editor.submitForm(joinWithCode)}
                />
                <Button
                    variant="secondary"
                    icon="clipboard-outline"
                    label={t('sync.join.paste')}
                    onPress={pasteCode}
                />
                {initialState.hasAccounts && <Banner message={t('sync.join.keepsData')} />}
                {initialState.isConnected && (
                    <Banner color="warning" message={t('sync.join.leavesGroup')} />
                )}
                <Section title={t('sync.join.stepsTitle')}>
                    <ListGroup>
                        {Object.entries(STEP_ICONS).map(([step, icon]) => (
                            <ListRow key={step} icon={icon} title={t(`sync.join.steps.${step}`)} />
                        ))}
                    </ListGroup>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}

export default JoinSyncForm;
