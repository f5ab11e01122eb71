import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { describeSchedule } from '../../locales/describeSchedule';
import { createSchedule } from '../../records';
import AppText from '../AppText';
import Icon from '../Icon';
import { listPreviewDates, scheduleSchema } from './scheduleForm';

const PREVIEW_DATE_COUNT = 3;

/** The form's schedule in words, with its next dates. It renders nothing while that is invalid. */
function SchedulePreview({ control, overriddenOccurrences }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { data: values } = scheduleSchema.safeParse(useWatch({ control, name: 'schedule' }));
    const dates = values
        ? listPreviewDates(values, overriddenOccurrences, PREVIEW_DATE_COUNT + 1)
        : [];
    if (dates.length === 0) {
        return null;
    }
    const dateList = dates
        .slice(0, PREVIEW_DATE_COUNT)
        .map((date) => formatDate(date))
        .join(' · ');

    return (
        <View accessible style={styles.preview}>
            <Icon name="repeat" size={18} />
            <View style={styles.text}>
                <AppText variant="caption">{describeSchedule(createSchedule(values))}</AppText>
                <AppText variant="captionStrong" color={COLORS.accentText}>
                    {dates.length > PREVIEW_DATE_COUNT
                        ? t('schedule.continuedDates', { dateList })
                        : dateList}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + SPACING.xs,
        paddingHorizontal: SPACING.md - 2,
        paddingVertical: SPACING.sm + 2,
        borderRadius: RADII.input,
        backgroundColor: applyOpacity(COLORS.accent, 0.1),
    },
    text: { flex: 1, gap: 2 },
});

export default SchedulePreview;
