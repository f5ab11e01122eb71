import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { buildLogoSvg } from '../../constants/logo';
import { SPACING } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import BalanceHeader from './BalanceHeader';
import { fitTextStyle, TEXT_STYLES } from './textStyles';
import { WIDGET_COLORS } from './widgetColors';
import WidgetText from './WidgetText';

const LOGO_SIZE = 30;

function renderColumn({ label, text, color, width }) {
    return (
        <FlexWidget style={{ width }}>
            <WidgetText text={label} style={TEXT_STYLES.caption} />
            <WidgetText
                text={text}
                style={{ ...fitTextStyle('value', text.length, width), color }}
            />
        </FlexWidget>
    );
}

/** The balance and the logo, over a column each for the week's net and the payday. */
function MediumFigures({ name, day, width, isShort }) {
    return (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
            <FlexWidget style={{ flexDirection: 'row' }}>
                <BalanceHeader
                    name={name}
                    day={day}
                    width={width - LOGO_SIZE - SPACING.sm}
                    hasCaption={!isShort}
                />
                <SvgWidget
                    svg={buildLogoSvg(WIDGET_COLORS)}
                    style={{ width: LOGO_SIZE, height: LOGO_SIZE, marginLeft: SPACING.sm }}
                />
            </FlexWidget>
            <FlexWidget style={{ flexDirection: 'row' }}>
                {renderColumn({
                    label: i18n.t('widget.thisWeek'),
                    text: day.weekNetText,
                    color: day.isWeekNetPositive ? WIDGET_COLORS.income : WIDGET_COLORS.text,
                    width: width / 2,
                })}
                {renderColumn({
                    label: i18n.t('widget.nextPayday'),
                    text: day.paydayText,
                    color: WIDGET_COLORS.text,
                    width: width / 2,
                })}
            </FlexWidget>
        </FlexWidget>
    );
}

export default MediumFigures;
