import { FlexWidget } from 'react-native-android-widget';

import { FRACTION_SCALE } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import { fitTextStyle, TEXT_STYLES } from './textStyles';
import WidgetText from './WidgetText';

/** The space that the caption takes beside the balance. */
const INLINE_CAPTION_WIDTH = 44;

/**
 * The scope's name over its balance, which shrinks to fit `width`. `captionPosition` puts "today"
 * 'inline' with the balance or 'below' it, and null omits it.
 */
function BalanceHeader({ name, day, colors, width, captionPosition }) {
    const { balanceWhole, balanceFraction, isBalanceNegative } = day;
    const isCaptionInline = captionPosition === 'inline';
    const style = fitTextStyle(
        'balance',
        balanceWhole.length + balanceFraction.length * FRACTION_SCALE,
        isCaptionInline ? width - INLINE_CAPTION_WIDTH : width,
    );
    const caption = (
        <WidgetText
            text={i18n.t('widget.today')}
            color={colors.textSecondary}
            style={{ ...TEXT_STYLES.caption, marginLeft: isCaptionInline ? 6 : 0 }}
        />
    );
    return (
        <FlexWidget style={{ width }}>
            <WidgetText
                text={name.toUpperCase()}
                color={colors.textSecondary}
                style={TEXT_STYLES.label}
            />
            <FlexWidget style={{ flexDirection: 'row' }}>
                <WidgetText
                    text={balanceWhole}
                    color={isBalanceNegative ? colors.negative : colors.text}
                    style={style}
                />
                <WidgetText
                    text={balanceFraction}
                    color={isBalanceNegative ? colors.negative : colors.textSecondary}
                    style={{ ...style, fontSize: style.fontSize * FRACTION_SCALE }}
                />
                {isCaptionInline && caption}
            </FlexWidget>
            {captionPosition === 'below' && caption}
        </FlexWidget>
    );
}

export default BalanceHeader;
