import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeSchedule } from '../../locales/describeSchedule';
import { createSchedule } from '../../records';
import AppText from '../AppText';
import Icon from '../Icon';
import { listPreviewDates, scheduleSchema } from './scheduleForm';

const PREVIEW_DATE_COUNT = 3;

/** The form's schedule in words, with its next dates. It renders nothing while that is invalid. */
function SchedulePreview({ control, overriddenOccurrences }) {
    const { t } = useTranslation();
    const styles = useStyles();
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
                <AppText variant="captionStrong">
                    {dates.length > PREVIEW_DATE_COUNT
                        ? t('schedule.continuedDates', { dateList })
                        : dateList}
                </AppText>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    preview: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + SPACING.xs,
        paddingHorizontal: SPACING.md - 2,
        paddingVertical: SPACING.sm + 2,
        borderRadius: RADII.input,
        backgroundColor: colors.surface,
    },
    text: { flex: 1, gap: 2 },
}));

export default SchedulePreview;
