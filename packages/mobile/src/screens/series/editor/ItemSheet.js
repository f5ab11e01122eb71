import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ColumnRow from '../../../components/ColumnRow';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import OverlaySheet from '../../../components/overlays/OverlaySheet';
import { useDiscardQuestion } from '../../../hooks/useDiscardQuestion';

/**
 * The sheet around the `form` of one amount change or payment. `onRemove` is null for a new one.
 * An existing one that the user leaves unchanged is not submitted.
 */
function ItemSheet({ title, form, onSubmit, onRemove, onDismiss, children }) {
    const { t } = useTranslation();
    const askToDiscard = useDiscardQuestion();
    const { isDirty } = form.formState;

    async function dismissSheet() {
        if (!isDirty || (await askToDiscard())) {
            onDismiss();
        }
    }

    return (
        <OverlaySheet
            title={title}
            footer={
                <ColumnRow minColumnWidth={110}>
                    {onRemove && (
                        <Button variant="secondary" label={t('series.remove')} onPress={onRemove} />
                    )}
                    <Button
                        label={t('common.done')}
                        onPress={onRemove && !isDirty ? onDismiss : form.handleSubmit(onSubmit)}
                    />
                </ColumnRow>
            }
            onDismiss={dismissSheet}
        >
            <ScreenScrollView>{children}</ScreenScrollView>
        </OverlaySheet>
    );
}

export default ItemSheet;
