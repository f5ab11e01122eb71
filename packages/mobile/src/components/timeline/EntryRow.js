import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { useBalanceColor } from '../../hooks/useBalanceColor';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { i18n } from '../../locales/i18n';
import { selectEntryContext } from '../../store/timelineSelectors';
import { getDayOfMonth } from '../../utils/calendar';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import ItemTile from '../ItemTile';
import Touchable from '../Touchable';
import { describeEntry } from './describeEntry';
import { getEntryRoute } from './getEntryRoute';

/** With less room than this beside the figures, a name takes the whole line. */
const MIN_TITLE_WIDTH = 76;

/** One forecast entry with its running balance. The figures wrap below a name that lacks room. */
function EntryRow({ entry, hasDate = true, style }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
    const navigation = useNavigation();
    const formatters = useFormatters();
    const getBalanceColor = useBalanceColor();
    const row = describeEntry(entry, useSelector(selectEntryContext), formatters);

    return (
        <Touchable
            aria-label={row.accessibilityLabel}
            style={[styles.row, style]}
            onPress={() => navigation.navigate(...getEntryRoute(entry))}
        >
            {hasDate && (
                <View style={styles.date}>
                    <AppText variant="caption" maxFontSizeMultiplier={1} numberOfLines={1}>
                        {formatters.formatDate(entry.date, 'weekday')}
                    </AppText>
                    <AppText variant="row" maxFontSizeMultiplier={1.2}>
                        {getDayOfMonth(entry.date)}
                    </AppText>
                </View>
            )}
            <View>
                <ItemTile icon={entry.icon} name={entry.name} type={entry.kind} size={32} />
                {row.accountColor && (
                    <View
                        style={[styles.accountDot, { backgroundColor: colors[row.accountColor] }]}
                    />
                )}
            </View>
            <View style={styles.content}>
                <View style={[styles.description, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
                    <AppText style={styles.title}>
                        {row.title}
                        {row.isTicked && (
                            <>
                                {'\u00a0'}
                                <Icon name="checkmark" size={14} />
                            </>
                        )}
                    </AppText>
                    {entry.isOverridden && <Badge label={i18n.t('timeline.changed')} />}
                    {row.note !== '' && (
                        <AppText variant="caption" style={styles.note}>
                            {row.note}
                        </AppText>
                    )}
                </View>
                <View style={styles.figures}>
                    <AppText
                        variant="row"
                        color={row.amountColor}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.figure}
                    >
                        {row.amountText}
                    </AppText>
                    <AppText
                        variant="caption"
                        color={getBalanceColor(entry.balance)}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.figure}
                    >
                        {row.balanceText}
                    </AppText>
                </View>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2, paddingVertical: 5 },
    date: { alignItems: 'center', width: 30 },
    accountDot: {
        position: 'absolute',
        right: -3,
        bottom: -3,
        width: 13,
        height: 13,
        borderRadius: RADII.pill,
        borderWidth: 2,
        borderColor: colors.surface,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
    },
    // With flexShrink, Yoga would ignore the flex basis and never wrap the figures.
    description: {
        flexGrow: 1,
        maxWidth: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.xs + 2,
    },
    title: { flexShrink: 1, lineHeight: 20 },
    note: { width: '100%' },
    figures: { maxWidth: '100%', marginLeft: 'auto' },
    figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
}));

export default memo(EntryRow);
