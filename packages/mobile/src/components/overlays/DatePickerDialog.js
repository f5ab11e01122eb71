import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Button from '../Button';
import ColumnRow from '../ColumnRow';
import DatePicker from '../datePicker/DatePicker';
import AppDialog from './AppDialog';

/**
 * A DatePicker for a control that is not a form's row. `children` are buttons beside Cancel, and
 * other props go to the picker.
 */
function DatePickerDialog({ title, onDismiss, children, ...pickerProps }) {
    const { t } = useTranslation();
    return (
        <AppDialog title={title} onDismiss={onDismiss}>
            <ScrollView>
                <DatePicker {...pickerProps} />
            </ScrollView>
            <ColumnRow minColumnWidth={110}>
                <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
                {children}
            </ColumnRow>
        </AppDialog>
    );
}

export default DatePickerDialog;
