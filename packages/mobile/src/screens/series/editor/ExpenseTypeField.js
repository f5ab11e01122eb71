import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../../components/SegmentedControl';

/** The form's `type`, for an expense. */
function ExpenseTypeField({ control, allowsTransfer }) {
    const { t } = useTranslation();
    const { field } = useController({ control, name: 'type' });
    const types = ['bill', 'allocation', ...(allowsTransfer ? ['transfer'] : [])];

    return (
        <SegmentedControl
            label={t('series.type')}
            options={types.map((value) => ({ value, label: t(`series.types.${value}.name`) }))}
            value={field.value}
            onChange={field.onChange}
        />
    );
}

export default ExpenseTypeField;
