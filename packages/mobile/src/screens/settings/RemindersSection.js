import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../components/ErrorBanner';
import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {
    BALANCE_UPDATE_INTERVAL_DAYS,
    balanceUpdateReminders,
} from '../../services/reminders/balanceUpdateReminders';
import { billReminders } from '../../services/reminders/billReminders';
import {
    LOW_BALANCE_LEAD_DAYS,
    lowBalanceReminders,
} from '../../services/reminders/lowBalanceReminders';
import ReminderTimingRow from './ReminderTimingRow';
import { useReminderSwitches } from './useReminderSwitches';

/** A switch for each kind of reminder, the bills' timing, and the explanation of a refused permission. */
function RemindersSection() {
    const { t } = useTranslation();
    const { isBlocked, errorMessage, getSwitchProps, openSystemSettings } = useReminderSwitches();
    const billSwitchProps = getSwitchProps(billReminders);
    return (
        <>
            <Section title={t('reminders.title')}>
                <ListGroup>
                    <SwitchRow
                        icon="notifications-outline"
                        subtitle={t('reminders.bills.detail')}
                        {...billSwitchProps}
                    />
                    {billSwitchProps.value && <ReminderTimingRow />}
                    <SwitchRow
                        icon="trending-down-outline"
                        subtitle={t('reminders.lowBalance.detail', {
                            dayCount: LOW_BALANCE_LEAD_DAYS,
                        })}
                        {...getSwitchProps(lowBalanceReminders)}
                    />
                    <SwitchRow
                        icon="refresh-outline"
                        subtitle={t('reminders.balanceUpdate.detail', {
                            dayCount: BALANCE_UPDATE_INTERVAL_DAYS,
                        })}
                        {...getSwitchProps(balanceUpdateReminders)}
                    />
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
