import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';
import { i18n } from '../../../locales/i18n';
import { getDayOfMonth } from '../../../utils/calendar';
import DayMarker from './DayMarker';
import { listMarkerKinds } from './monthGrid';

/** Seven columns leave no room for text at the full font scale. */
const MAX_CELL_FONT_SCALE = 1.2;

/** One day of the month grid. A `disabled` day is outside the timeline and has no figures. */
function DayCell({ day, balanceText, isToday, isSelected, disabled, formatters, onSelect }) {
    const styles = useStyles();
    const { date, balance, entries } = day;
    const markerKinds = disabled ? [] : listMarkerKinds(entries);
    const labelParts = [
        formatters.formatDate(date),
        !disabled && i18n.t('timeline.balanceAfter', { amount: formatters.formatMoney(balance) }),
        isToday && i18n.t('calendar.today'),
        ...markerKinds.map((kind) => i18n.t(`calendar.markers.${kind}`)),
    ];
    return (
        <Touchable
            role="radio"
            aria-label={labelParts.filter(Boolean).join(', ')}
            aria-checked={Boolean(isSelected)}
            disabled={disabled}
            style={styles.cell}
            testID={`day/${date}`}
            onPress={() => onSelect(date)}
        >
            {isSelected && <View style={styles.selection} />}
            <AppText
                variant="strong"
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                style={isToday && styles.today}
            >
                {getDayOfMonth(date)}
            </AppText>
            {!disabled && (
                <AppText
                    variant="small"
                    maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={balance < 0 && [styles.negative, isSelected && styles.selectedNegative]}
                >
                    {balanceText}
                </AppText>
            )}
            <View style={styles.markers}>
                {markerKinds.map((kind) => (
                    <DayMarker key={kind} kind={kind} />
                ))}
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
    cell: { flex: 1, alignItems: 'center', gap: 1, minWidth: 0, paddingVertical: SPACING.xs + 1 },
    selection: {
        position: 'absolute',
        inset: 0,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: colors.accent,
        backgroundColor: colors.accentTint,
    },
    today: {
        paddingHorizontal: SPACING.xs + 2,
        borderRadius: RADII.input,
        overflow: 'hidden',
        color: colors.onAccent,
        backgroundColor: colors.accent,
    },
    negative: {
        borderRadius: SPACING.xs,
        color: colors.negative,
        backgroundColor: tints.negative,
    },
    // The red tint over the selection's tint has less than 4.5:1 contrast with the text.
    selectedNegative: { backgroundColor: colors.surface },
    markers: { flexDirection: 'row', alignItems: 'center', gap: 2, height: SPACING.sm },
}));

export default memo(DayCell);
