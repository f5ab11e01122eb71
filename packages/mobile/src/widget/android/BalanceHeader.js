import { FlexWidget } from 'react-native-android-widget';

import { i18n } from '../../locales/i18n';
import { fitTextStyle, TEXT_STYLES } from './textStyles';
import { WIDGET_COLORS } from './widgetColors';
import WidgetText from './WidgetText';

const FRACTION_SCALE = 0.6;

/** The scope's name over its balance, which shrinks to fit `width`. */
function BalanceHeader({ name, day, width, hasCaption }) {
    const { balanceWhole, balanceFraction, isBalanceNegative } = day;
    const characterCount = balanceWhole.length + balanceFraction.length * FRACTION_SCALE;
    const style = fitTextStyle('balance', characterCount, width);
    return (
        <FlexWidget style={{ width }}>
            <WidgetText text={name.toUpperCase()} style={TEXT_STYLES.label} />
            <FlexWidget style={{ flexDirection: 'row' }}>
                <WidgetText
                    text={balanceWhole}
                    style={{
                        ...style,
                        color: isBalanceNegative ? WIDGET_COLORS.negative : WIDGET_COLORS.text,
                    }}
                />
                <WidgetText
                    text={balanceFraction}
                    style={{
                        ...style,
                        fontSize: style.fontSize * FRACTION_SCALE,
                        color: isBalanceNegative
                            ? WIDGET_COLORS.negative
                            : WIDGET_COLORS.textSecondary,
                    }}
                />
            </FlexWidget>
            {hasCaption && <WidgetText text={i18n.t('widget.today')} style={TEXT_STYLES.caption} />}
        </FlexWidget>
    );
}

export default BalanceHeader;
