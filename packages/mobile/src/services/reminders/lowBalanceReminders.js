import { isDebtAccount, projectDailyBalances, SPENDING_DAY_COUNT } from '../../forecast';
import { i18n } from '../../locales/i18n';
import { addDays } from '../../utils/calendar';

export const LOW_BALANCE_LEAD_DAYS = 3;

/** Lists the limits of an account, lowest first. An overdraft limit allows a negative balance. */
function listLimits({ minimumBalance }) {
    if (minimumBalance < 0) {
        return [{ limitName: 'overdraft', limit: minimumBalance }];
    }
    const minimum = { limitName: 'minimum', limit: minimumBalance };
    return [{ limitName: 'zero', limit: 0 }, ...(minimumBalance > 0 ? [minimum] : [])];
}

/** Lists the days on which `account` closes below a limit that it met the day before. */
function listAccountEvents(records, account, today) {
    const fromDate = addDays(today, -1);
    const toDate = addDays(today, SPENDING_DAY_COUNT);
    const balances = projectDailyBalances(records, { accountIds: [account.id], fromDate, toDate });
    return listLimits(account).flatMap(({ limitName, limit }) =>
        balances.flatMap((balance, index) => {
            if (index === 0 || balance >= limit || balances[index - 1] < limit) {
                return [];
            }
            const date = addDays(fromDate, index);
            return {
                subject: `${limitName}:${account.id}`,
                date,
                groupId: `low-${account.id}-${date}`,
                reminderDate: addDays(date, -LOW_BALANCE_LEAD_DAYS),
                lastReminderDate: date,
                account,
                limitName,
                balance,
            };
        }),
    );
}

function listEvents(records, { accounts, today }) {
    return accounts
        .filter((account) => !isDebtAccount(account))
        .flatMap((account) => listAccountEvents(records, account, today));
}

/** A day that passes two limits is described by the lower one. */
function describeEvents([{ account, date, limitName, balance }], { settings }, formatters) {
    const { formatDate, formatMoney, formatRelativeDate } = formatters;
    return {
        title: i18n.t(`reminders.lowBalance.notificationTitles.${limitName}`, {
            when: formatRelativeDate(date),
            date: formatDate(date, 'monthDay'),
        }),
        body: settings.hideAmounts
            ? account.name
            : i18n.t('reminders.lowBalance.notificationBody', {
                  name: account.name,
                  amount: formatMoney(balance, { currency: account.currency }),
              }),
    };
}

/** One reminder before each day on which a cash account drops below its minimum or below zero. */
export const lowBalanceReminders = {
    name: 'lowBalance',
    setting: 'lowBalanceRemindersEnabled',
    toleranceDayCount: LOW_BALANCE_LEAD_DAYS,
    listEvents,
    describeEvents,
};
