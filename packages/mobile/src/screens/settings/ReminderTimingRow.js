import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../components/ListRow';
import OptionDialog from '../../components/overlays/OptionDialog';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { getReminderTime } from '../../services/reminders/reminderPlan';
import { selectLocale, selectToday } from '../../store/sessionSlice';
import { selectSettings } from '../../store/settingsSlice';
import { splitTimestamp } from '../../utils/dateFormat';

const LEAD_DAY_COUNTS = [0, 1, 2, 3, 5, 7];

/** Shows and changes how many days before a bill its reminder appears. */
function ReminderTimingRow() {
    const { t } = useTranslation();
    const updateSettings = useSettingsUpdate();
    const { reminderLeadDays } = useSelector(selectSettings);
    const locale = useSelector(selectLocale);
    const today = useSelector(selectToday);
    const [isOpen, setIsOpen] = useState(false);
    const { time } = splitTimestamp(getReminderTime(today), { locale });
    const describeLeadDays = (count) => t('reminders.leadDays', { count });

    function selectLeadDays(dayCount) {
        setIsOpen(false);
        updateSettings({ reminderLeadDays: dayCount });
    }

    return (
        <>
            <ListRow
                icon="time-outline"
                title={t('reminders.timing')}
                subtitle={t('reminders.timingDetail', {
                    leadDays: describeLeadDays(reminderLeadDays),
                    time,
                })}
                hasChevron
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionDialog
                    title={t('reminders.timing')}
                    options={LEAD_DAY_COUNTS.map((value) => ({
                        value,
                        label: describeLeadDays(value),
                    }))}
                    value={reminderLeadDays}
                    onSelect={selectLeadDays}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export default ReminderTimingRow;
