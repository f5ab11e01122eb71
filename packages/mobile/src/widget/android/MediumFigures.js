import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { buildLogoSvg } from '../../constants/logo';
import { SPACING } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import BalanceHeader from './BalanceHeader';
import FigureTile from './FigureTile';

const LOGO_SIZE = 30;

/** The balance and the logo, over a tile each for the week's net and the payday. */
function MediumFigures({ name, day, colors, width, isShort }) {
    const tileProps = { colors, width: (width - SPACING.sm) / 2, isShort };
    return (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
            <FlexWidget style={{ flexDirection: 'row' }}>
                <BalanceHeader
                    name={name}
                    day={day}
                    colors={colors}
                    width={width - LOGO_SIZE - SPACING.sm}
                    captionPosition="inline"
                />
                <SvgWidget
                    svg={buildLogoSvg(colors)}
                    style={{ width: LOGO_SIZE, height: LOGO_SIZE, marginLeft: SPACING.sm }}
                />
            </FlexWidget>
            <FlexWidget style={{ width, flexDirection: 'row', justifyContent: 'space-between' }}>
                <FigureTile
                    label={i18n.t('widget.thisWeek')}
                    text={day.weekNetText}
                    color={day.isWeekNetPositive ? colors.income : colors.text}
                    {...tileProps}
                />
                <FigureTile
                    label={i18n.t('widget.nextPayday')}
                    text={day.paydayText}
                    color={colors.text}
                    {...tileProps}
                />
            </FlexWidget>
        </FlexWidget>
    );
}

export default MediumFigures;
