import { useTranslation } from 'react-i18next';

import { LAST_DAY_OF_MONTH } from '../../utils/calendar';
import ListGroup from '../ListGroup';
import Stepper from '../Stepper';

/** The two days of a semi-monthly schedule. */
function DayPairFields({ value, getError, onChange }) {
    const { t } = useTranslation();
    return (
        <ListGroup note={t('schedule.lastDayHint')}>
            {['dayA', 'dayB'].map((field) => (
                <Stepper
                    key={field}
                    label={t(`schedule.${field}`)}
                    value={value[field]}
                    max={LAST_DAY_OF_MONTH}
                    error={getError(field)}
                    onChange={(day) => onChange({ ...value, [field]: day })}
                />
            ))}
        </ListGroup>
    );
}

export default DayPairFields;
