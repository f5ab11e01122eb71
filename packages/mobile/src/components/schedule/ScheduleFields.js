import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Chip from '../Chip';
import ColumnRow from '../ColumnRow';
import ChoiceField from '../fields/ChoiceField';
import DateField from '../fields/DateField';
import TextField from '../fields/TextField';
import ListGroup from '../ListGroup';
import { hasCustomInterval } from './scheduleForm';
import SchedulePreview from './SchedulePreview';

const INCOME_PATTERNS = ['weekly', 'biweekly', 'semimonthly', 'monthly', 'irregular'];
const EXPENSE_PATTERNS = ['weekly', 'biweekly', 'monthly', 'yearly', 'once'];
const EXTRA_PATTERNS = [
    'yearly',
    'once',
    'semimonthly',
    'monthEnd',
    'quarterly',
    'semiannual',
    'weekInterval',
    'monthInterval',
];
const WEEKEND_SHIFTS = ['none', 'before', 'after'];

/**
 * The fields of a form's `schedule` object (see scheduleForm), with a preview of the next dates.
 * `isIncome` selects the patterns that show before "More…". `children` follow the patterns.
 * `overriddenOccurrences` are the changed and skipped SeriesOccurrences of a stored series.
 */
function ScheduleFields({
    control,
    isIncome = false,
    allowsIrregular = false,
    overriddenOccurrences = [],
    children,
}) {
    const { t } = useTranslation();
    const [pattern, weekendShift] = useWatch({
        control,
        name: ['schedule.pattern', 'schedule.weekendShift'],
    });
    const commonPatterns = (isIncome ? INCOME_PATTERNS : EXPENSE_PATTERNS).filter(
        (value) => allowsIrregular || value !== 'irregular',
    );
    const [isExpanded, setIsExpanded] = useState(false);
    const [hasInitialShift] = useState(weekendShift !== 'none');
    // A selected pattern from behind "More…" is listed while the others are collapsed.
    const patterns = new Set([...commonPatterns, ...(isExpanded ? EXTRA_PATTERNS : [pattern])]);
    const hasFixedDays = pattern === 'semimonthly' || pattern === 'monthEnd';
    const numberProps = { control, inputMode: 'numeric', selectTextOnFocus: true };

    return (
        <>
            <ChoiceField
                control={control}
                name="schedule.pattern"
                label={t('schedule.repeats')}
                options={Array.from(patterns, (value) => ({
                    value,
                    label: t(`schedule.patterns.${value}`),
                }))}
            >
                {!isExpanded && (
                    <Chip label={t('schedule.more')} onPress={() => setIsExpanded(true)} />
                )}
            </ChoiceField>
            {children}
            {hasCustomInterval(pattern) && (
                <TextField
                    {...numberProps}
                    name="schedule.intervalCount"
                    label={t(`schedule.intervalLabels.${pattern}`)}
                />
            )}
            {pattern === 'semimonthly' && (
                <ColumnRow>
                    <TextField {...numberProps} name="schedule.dayA" label={t('schedule.dayA')} />
                    <TextField
                        {...numberProps}
                        name="schedule.dayB"
                        label={t('schedule.dayB')}
                        hint={t('schedule.dayBHint')}
                    />
                </ColumnRow>
            )}
            <ListGroup>
                {pattern !== 'irregular' && (
                    <DateField
                        control={control}
                        name="schedule.nextDate"
                        label={t('schedule.nextDate')}
                        hint={hasFixedDays && t('schedule.nextDateHint')}
                    />
                )}
                {pattern !== 'once' && (
                    <DateField
                        control={control}
                        name="schedule.endDate"
                        label={t('schedule.endDate')}
                        emptyLabel={t('schedule.never')}
                    />
                )}
            </ListGroup>
            {(isExpanded || hasInitialShift) && pattern !== 'irregular' && (
                <ChoiceField
                    control={control}
                    name="schedule.weekendShift"
                    label={t('schedule.weekendShift')}
                    options={WEEKEND_SHIFTS.map((value) => ({
                        value,
                        label: t(`schedule.weekendShifts.${value}`),
                    }))}
                />
            )}
            <SchedulePreview control={control} overriddenOccurrences={overriddenOccurrences} />
        </>
    );
}

export default ScheduleFields;
