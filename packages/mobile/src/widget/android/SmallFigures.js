import { FlexWidget } from 'react-native-android-widget';

import { i18n } from '../../locales/i18n';
import BalanceHeader from './BalanceHeader';
import { fitTextStyle } from './textStyles';
import WidgetText from './WidgetText';

/** The balance, with the week's net and the payday on one line each. */
function SmallFigures({ name, day, colors, width, isShort }) {
    const weekSuffix = ` ${i18n.t('widget.week')}`;
    const characterCount = Math.max(
        day.weekNetText.length + weekSuffix.length,
        day.paydayCaption.length,
    );
    const style = fitTextStyle('caption', characterCount, width);
    const weekNetColor = day.isWeekNetPositive ? colors.income : colors.text;
    return (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
            <BalanceHeader
                name={name}
                day={day}
                colors={colors}
                width={width}
                captionPosition={isShort ? null : 'below'}
            />
            <FlexWidget>
                <FlexWidget style={{ flexDirection: 'row' }}>
                    <WidgetText text={day.weekNetText} color={weekNetColor} style={style} />
                    <WidgetText text={weekSuffix} color={colors.textSecondary} style={style} />
                </FlexWidget>
                <WidgetText text={day.paydayCaption} color={colors.textSecondary} style={style} />
            </FlexWidget>
        </FlexWidget>
    );
}

export default SmallFigures;
