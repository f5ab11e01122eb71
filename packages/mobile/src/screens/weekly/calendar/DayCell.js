import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { FONT_FAMILIES, RADII, SPACING } from '../../../constants/theme';
import { useBalanceColor } from '../../../hooks/useBalanceColor';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { i18n } from '../../../locales/i18n';
import { getDayOfMonth } from '../../../utils/calendar';
import DayMarker from './DayMarker';
import { listMarkerKinds } from './markerKinds';

/** Seven columns leave no room for text at the full font scale. */
const MAX_CELL_FONT_SCALE = 1.2;

/** One day of the month grid, tinted when its balance is low. A day without a balance is disabled. */
function DayCell({ day: { date, balance, entries }, isToday, isSelected, formatters, onSelect }) {
    const styles = useStyles();
    const { tints } = useTheme();
    const getBalanceColor = useBalanceColor();
    const isNarrow = useIsNarrowWindow();
    const hasBalance = balance !== null;
    const balanceColor = hasBalance && getBalanceColor(balance);
    const markerKinds = listMarkerKinds(entries);
    const labelParts = [
        formatters.formatDate(date),
        hasBalance && i18n.t('timeline.balanceAfter', { amount: formatters.formatMoney(balance) }),
        isToday && i18n.t('calendar.today'),
        ...markerKinds.map((kind) => i18n.t(`calendar.markers.${kind}`)),
    ];
    return (
        <Touchable
            role="radio"
            aria-label={labelParts.filter(Boolean).join(', ')}
            aria-checked={isSelected}
            disabled={!hasBalance}
            style={styles.cell}
            testID={`day/${date}`}
            onPress={() => onSelect(date)}
        >
            <View
                testID={`day-fill/${date}`}
                style={[
                    styles.fill,
                    balanceColor && { backgroundColor: tints[balanceColor] },
                    isSelected && styles.selectedFill,
                ]}
            />
            <AppText
                variant={isToday ? 'captionStrong' : 'caption'}
                color={isToday && 'onAccent'}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                style={isToday && styles.today}
            >
                {getDayOfMonth(date)}
            </AppText>
            {hasBalance && (
                <AppText
                    variant="captionStrong"
                    color={balanceColor}
                    maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={[styles.balance, isNarrow && styles.narrowBalance]}
                >
                    {formatters.formatShortAmount(balance)}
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

const useStyles = createThemedStyles(({ colors }) => ({
    cell: { flex: 1, alignItems: 'center', minWidth: 0, paddingVertical: SPACING.xs + 1 },
    fill: { position: 'absolute', inset: 1, borderRadius: RADII.input - 2 },
    selectedFill: { borderWidth: 1.5, borderColor: colors.balanceLine },
    today: {
        paddingHorizontal: SPACING.xs + 2,
        borderRadius: RADII.input,
        overflow: 'hidden',
        backgroundColor: colors.accent,
    },
    balance: { fontFamily: FONT_FAMILIES.bold, fontSize: 12.5 },
    narrowBalance: { fontSize: 10.5 },
    markers: { flexDirection: 'row', alignItems: 'center', gap: 2, height: SPACING.sm },
}));

export default memo(DayCell);
