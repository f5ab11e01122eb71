import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../../components/fields/SelectField';
import ItemTile from '../../../components/ItemTile';

/** A row that picks which of `goals` an allocation adds to, or a bill is paid from. */
function GoalField({ control, type, goals }) {
    const { t } = useTranslation();
    const goalId = useWatch({ control, name: 'goalId' });
    return (
        <SelectField
            control={control}
            name="goalId"
            label={t(`series.editor.goal.${type}`)}
            hint={type === 'bill' && goalId && t('series.editor.goal.billHint')}
            options={[
                { value: null, label: t('series.editor.goal.none', { context: type }) },
                ...goals.map(({ id, name, icon }) => ({
                    value: id,
                    label: name,
                    leading: <ItemTile icon={icon} name={name} type="goal" />,
                })),
            ]}
        />
    );
}

export default GoalField;
