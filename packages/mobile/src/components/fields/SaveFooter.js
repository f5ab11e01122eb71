import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../Button';
import ColumnRow from '../ColumnRow';
import ErrorBanner from '../ErrorBanner';
import { useIsDialogOpen } from '../overlays/DialogHost';

/**
 * The footer of a useEditor form: its error, and a button that submits the values to `onSave`.
 * `children` are buttons beside it.
 */
function SaveFooter({ editor, label, onSave, children }) {
    const { t } = useTranslation();
    const isAwaitingAnswer = useIsDialogOpen();
    const hasFieldErrors = Object.keys(editor.form.formState.errors).length > 0;
    return (
        <>
            {/* An invalid field can be scrolled out of view, so the footer points to it. */}
            <ErrorBanner
                message={editor.errorMessage ?? (hasFieldErrors && t('editor.checkFields'))}
            />
            <ColumnRow minColumnWidth={110}>
                {children}
                <Button
                    label={label}
                    isBusy={editor.isBusy && !isAwaitingAnswer}
                    style={styles.button}
                    onPress={() => editor.submitForm(onSave)}
                />
            </ColumnRow>
        </>
    );
}

const styles = StyleSheet.create({
    // As high as a button beside it whose label wraps.
    button: { flexGrow: 1 },
});

export default SaveFooter;
