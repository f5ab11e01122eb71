import { FlexWidget } from 'react-native-android-widget';

import { i18n } from '../../locales/i18n';
import BalanceHeader from './BalanceHeader';
import { fitTextStyle } from './textStyles';
import { WIDGET_COLORS } from './widgetColors';
import WidgetText from './WidgetText';

/** The balance, with the week's net and the payday on one line each. */
function SmallFigures({ name, day, width, isShort }) {
    const weekSuffix = ` ${i18n.t('widget.week')}`;
    const characterCount = Math.max(
        day.weekNetText.length + weekSuffix.length,
        day.paydayCaption.length,
    );
    const style = fitTextStyle('caption', characterCount, width);
    const weekNetColor = day.isWeekNetPositive ? WIDGET_COLORS.income : WIDGET_COLORS.text;
    return (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
            <BalanceHeader name={name} day={day} width={width} hasCaption={!isShort} />
            <FlexWidget>
                <FlexWidget style={{ flexDirection: 'row' }}>
                    <WidgetText text={day.weekNetText} style={{ ...style, color: weekNetColor }} />
                    <WidgetText text={weekSuffix} style={style} />
                </FlexWidget>
                <WidgetText text={day.paydayCaption} style={style} />
            </FlexWidget>
        </FlexWidget>
    );
}

export default SmallFigures;
