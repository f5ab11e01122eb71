import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/sessionSlice';
import AppText from '../AppText';
import Button from '../Button';
import DateRow from '../fields/DateRow';
import ScreenScrollView from '../layout/ScreenScrollView';
import ListGroup from '../ListGroup';
import OverlaySheet from '../overlays/OverlaySheet';
import DayPairFields from './DayPairFields';
import IntervalFields from './IntervalFields';
import MonthlyRuleField from './MonthlyRuleField';
import MonthsField from './MonthsField';
import { createDraft } from './repeatPresets';
import { listShownDates } from './scheduleDates';
import { alignAnchorDate, getIntervalUnit, setNextDate } from './scheduleEdits';
import { findRecurrenceError } from './scheduleForm';
import ShiftField from './ShiftField';

const PREVIEW_DATE_COUNT = 3;

/**
 * Every part of a recurrence, for the `preset` 'custom' or 'semimonthly'. Dismissing the sheet keeps
 * valid changes, as Done does.
 */
function CustomRepeatSheet({ value, preset, minDate, onSubmit, onDismiss }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const today = useSelector(selectToday);
    const [initialDraft] = useState(() => createDraft(value, preset, minDate ?? today));
    const [draft, setDraft] = useState(initialDraft);
    // Not derived from `draft`, in which 24 months and 2 years are the same.
    const [unit, setUnit] = useState(() => getIntervalUnit(initialDraft));
    const error = findRecurrenceError(draft, today);
    const getError = (field) => (error?.field === field ? error : undefined);
    const previewDates = error
        ? []
        : listShownDates({ ...draft, end: null }, [], PREVIEW_DATE_COUNT);
    const [asksForDate] = useState(
        (preset === 'custom' && value.anchorDate === null) || error?.field === 'anchorDate',
    );
    const fieldProps = { value: draft, onChange: setDraft };
    const submitDraft = () => onSubmit(draft === value ? value : alignAnchorDate(draft));

    return (
        <OverlaySheet
            title={t(`schedule.sheetTitles.${preset}`)}
            footer={
                <>
                    <AppText variant="caption" style={styles.preview}>
                        {error
                            ? t('editor.checkFields')
                            : previewDates.map((date) => formatDate(date)).join(' · ')}
                    </AppText>
                    <Button
                        label={t('common.done')}
                        disabled={Boolean(error)}
                        onPress={submitDraft}
                    />
                </>
            }
            onDismiss={error || draft === initialDraft ? onDismiss : submitDraft}
        >
            <ScreenScrollView>
                {asksForDate && (
                    <ListGroup>
                        <DateRow
                            label={t('schedule.startingDate')}
                            date={draft.anchorDate}
                            dateStyle="weekdayMonthDay"
                            minDate={minDate}
                            error={getError('anchorDate')}
                            disabled={Boolean(error) && error.message !== 'noDateInHorizon'}
                            onSelect={(date) => setDraft(setNextDate(draft, date))}
                        />
                    </ListGroup>
                )}
                {preset === 'semimonthly' ? (
                    <DayPairFields {...fieldProps} getError={getError} />
                ) : (
                    <IntervalFields
                        {...fieldProps}
                        unit={unit}
                        error={getError('intervalCount')}
                        onUnitChange={setUnit}
                    />
                )}
                {unit === 'month' && <MonthlyRuleField {...fieldProps} />}
                {(unit !== 'year' || draft.months) && (
                    <MonthsField {...fieldProps} error={getError('months')} />
                )}
                <ShiftField {...fieldProps} />
            </ScreenScrollView>
        </OverlaySheet>
    );
}

const styles = StyleSheet.create({
    preview: { paddingHorizontal: SPACING.xs },
});

export default CustomRepeatSheet;
