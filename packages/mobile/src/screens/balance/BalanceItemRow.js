import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import CheckIcon, { CHECK_ICON_SIZE } from '../../components/CheckIcon';
import Touchable from '../../components/Touchable';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectToday } from '../../store/sessionSlice';
import { describeRow } from './describeRow';

/** An amount that leaves the text less than this width moves under it. */
const MIN_TEXT_WIDTH = 110;

/**
 * A BalanceRow. A tap ticks it, except on its amount and on its `link`, which is `{label, onPress}`.
 * The three are separate controls, because a screen reader cannot reach one inside another.
 */
function BalanceItemRow({ row, currency, link, isCorrecting, onToggle, onAmountPress }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const today = useSelector(selectToday);
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const { name, isCleared, status } = row;
    const { detail, amountText, amountColor } = describeRow(
        row,
        { currency, today },
        useFormatters(),
    );
    return (
        <Touchable
            role="none"
            accessible={false}
            isRepeatable
            style={styles.row}
            onPress={onToggle}
        >
            <Touchable
                role="checkbox"
                aria-checked={isCleared}
                aria-label={[name, detail, amountText].join(', ')}
                style={styles.checkbox}
                onPress={onToggle}
            >
                <CheckIcon isChecked={isCleared} />
            </Touchable>
            <View style={styles.content}>
                <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
                    <AppText aria-hidden variant="row" numberOfLines={3}>
                        {name}
                    </AppText>
                    <View style={styles.details}>
                        <AppText aria-hidden variant="caption" style={styles.detail}>
                            {link ? `${detail} · ` : detail}
                        </AppText>
                        {link && (
                            <Touchable
                                aria-label={`${link.label}, ${name}`}
                                style={styles.link}
                                onPress={link.onPress}
                            >
                                <AppText variant="captionStrong" color="accentText">
                                    {link.label}
                                </AppText>
                            </Touchable>
                        )}
                    </View>
                </View>
                <Touchable
                    aria-label={t('balance.changeAmount', { name, amount: amountText })}
                    aria-expanded={isCorrecting}
                    style={styles.amountButton}
                    onPress={onAmountPress}
                >
                    <View style={styles.underline}>
                        <AppText
                            variant="row"
                            color={amountColor}
                            style={[styles.amount, status === 'skipped' && styles.skipped]}
                        >
                            {amountText}
                        </AppText>
                    </View>
                </Touchable>
            </View>
        </Touchable>
    );
}

const ROW_PADDING = SPACING.sm + 1;
const CHECKBOX_OVERHANG = (MIN_TOUCH_SIZE - CHECK_ICON_SIZE) / 2;
/** The link's touch target extends over the name, so that it adds no height. */
const LINK_OVERHANG = MIN_TOUCH_SIZE - TYPOGRAPHY.caption.lineHeight - ROW_PADDING;

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    checkbox: { alignItems: 'center', justifyContent: 'center', marginLeft: -CHECKBOX_OVERHANG },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        columnGap: SPACING.sm,
    },
    text: { flexGrow: 1, maxWidth: '100%', paddingVertical: ROW_PADDING },
    details: { flexDirection: 'row', flexWrap: 'wrap' },
    detail: { flexShrink: 1 },
    link: {
        marginTop: -LINK_OVERHANG,
        marginBottom: -ROW_PADDING,
        paddingTop: LINK_OVERHANG,
        paddingBottom: ROW_PADDING,
    },
    amountButton: { alignItems: 'flex-end', justifyContent: 'center' },
    underline: { borderBottomWidth: 1, borderBottomColor: colors.track },
    amount: { fontVariant: ['tabular-nums'] },
    skipped: { textDecorationLine: 'line-through' },
}));

export default BalanceItemRow;
