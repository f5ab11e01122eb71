import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../components/ErrorBanner';
import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import ReminderTimingRow from './ReminderTimingRow';
import { useReminderSwitch } from './useReminderSwitch';

/** The bill reminders switch, their timing, and the explanation of a refused permission. */
function RemindersSection() {
    const { t } = useTranslation();
    const { isEnabled, isBlocked, errorMessage, setEnabled, openSystemSettings } =
        useReminderSwitch();
    return (
        <>
            <Section title={t('reminders.title')}>
                <ListGroup>
                    <SwitchRow
                        icon="notifications-outline"
                        title={t('reminders.billReminders')}
                        subtitle={t('reminders.detail')}
                        value={isEnabled}
                        onChange={setEnabled}
                    />
                    {isEnabled && <ReminderTimingRow />}
                </ListGroup>
            </Section>
            <ErrorBanner
                icon="notifications-off-outline"
                color="warning"
                message={isBlocked && t('reminders.blocked')}
                action={{
                    label: t('reminders.open'),
                    'aria-label': t('reminders.openSettings'),
                    onPress: openSystemSettings,
                }}
            />
            <ErrorBanner message={errorMessage} />
        </>
    );
}

export default RemindersSection;
