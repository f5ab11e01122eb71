import { useTranslation } from 'react-i18next';

import { describeDayOfMonth, describeOrdinalWeekday } from '../../locales/describeSchedule';
import { LAST_DAY_OF_MONTH } from '../../utils/calendar';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import { listMonthlyRules } from './scheduleEdits';

/** With more segments than this, a weekday's name is abbreviated. */
const MAX_FULL_LABEL_COUNT = 3;

/** Chooses the day of a monthly schedule: "The 13th", "2nd Wednesday" or "Last day". */
function MonthlyRuleField({ value, onChange }) {
    const { t } = useTranslation();
    const rules = listMonthlyRules(value);

    function describeRule(rule, isShort) {
        if (rule.weekdayOrdinal) {
            return describeOrdinalWeekday(rule, { isShort, isCapitalized: true });
        }
        return rule.dayA === LAST_DAY_OF_MONTH
            ? t('schedule.onLastDay')
            : t('schedule.onDay', { day: describeDayOfMonth(rule.dayA) });
    }

    return (
        <Section title={t('schedule.on')}>
            <SegmentedControl
                label={t('schedule.on')}
                options={rules.map((rule, index) => ({
                    value: index,
                    label: describeRule(rule, rules.length > MAX_FULL_LABEL_COUNT),
                    accessibilityLabel: describeRule(rule, false),
                }))}
                value={rules.findIndex(
                    ({ dayA, weekdayOrdinal }) =>
                        dayA === value.dayA && weekdayOrdinal === value.weekdayOrdinal,
                )}
                onChange={(index) => onChange({ ...value, ...rules[index] })}
            />
        </Section>
    );
}

export default MonthlyRuleField;
