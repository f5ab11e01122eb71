import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeMonth } from '../../locales/describeSchedule';
import { ALL_MONTHS } from '../../utils/calendar';
import Chip from '../Chip';
import FieldMessage from '../fields/FieldMessage';
import Section from '../Section';
import { toggleMonth } from './scheduleEdits';

const MONTH_ROWS = [ALL_MONTHS.slice(0, 6), ALL_MONTHS.slice(6)];

/** Twelve switches for the months in which a schedule runs. */
function MonthsField({ value, error, onChange }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const months = value.months ?? ALL_MONTHS;

    function renderMonth(month) {
        const isIncluded = months.includes(month);
        return (
            <Chip
                key={month}
                role="checkbox"
                aria-label={describeMonth(month, 'longMonth')}
                aria-checked={isIncluded}
                label={describeMonth(month, 'month')}
                isSelected={isIncluded}
                style={styles.chip}
                labelStyle={!isIncluded && styles.excludedLabel}
                onPress={() => onChange(toggleMonth(value, month))}
            />
        );
    }

    return (
        <Section title={t('schedule.months')}>
            <View role="group" aria-label={t('schedule.months')} style={styles.grid}>
                {MONTH_ROWS.map((monthRow) => (
                    <View key={monthRow[0]} style={styles.row}>
                        {monthRow.map(renderMonth)}
                    </View>
                ))}
                <FieldMessage error={error} style={styles.message} />
            </View>
        </Section>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    grid: { gap: SPACING.xs },
    row: { flexDirection: 'row', gap: SPACING.xs },
    chip: { flex: 1, paddingHorizontal: 0, borderWidth: 0 },
    excludedLabel: { color: colors.textSecondary, textDecorationLine: 'line-through' },
    message: { paddingHorizontal: SPACING.xs },
}));

export default MonthsField;
