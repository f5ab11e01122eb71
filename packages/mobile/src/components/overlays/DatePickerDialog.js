import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Button from '../Button';
import DatePicker from '../datePicker/DatePicker';
import AppDialog from './AppDialog';

/** A DatePicker for a control that is not a form's row. Other props go to the picker. */
function DatePickerDialog({ title, onDismiss, ...pickerProps }) {
    const { t } = useTranslation();
    return (
        <AppDialog title={title} onDismiss={onDismiss}>
            <ScrollView>
                <DatePicker {...pickerProps} />
            </ScrollView>
            <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        </AppDialog>
    );
}

export default DatePickerDialog;
