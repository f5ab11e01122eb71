import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { buildLogoSvg } from '../../constants/logo';
import { SPACING } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import BalanceHeader from './BalanceHeader';
import FigureTile from './FigureTile';
import FreeToSpendFigure from './FreeToSpendFigure';

const LOGO_SIZE = 30;
const FREE_TO_SPEND_WIDTH = 100;

/** With less width than this, the balance omits its caption. */
const MIN_CAPTIONED_BALANCE_WIDTH = 170;

/**
 * The balance and Free to spend, over a tile each for the week's net and the payday. A day without
 * Free to spend has the logo.
 */
function MediumFigures({ name, day, colors, width, isShort }) {
    const tileProps = { colors, width: (width - SPACING.sm) / 2, isShort };
    const hasFreeToSpend = day.freeToSpendText !== undefined;
    const balanceWidth = width - SPACING.sm - (hasFreeToSpend ? FREE_TO_SPEND_WIDTH : LOGO_SIZE);
    const rowStyle = { width, flexDirection: 'row', justifyContent: 'space-between' };
    return (
        <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
            <FlexWidget style={rowStyle}>
                <BalanceHeader
                    name={name}
                    day={day}
                    colors={colors}
                    width={balanceWidth}
                    captionPosition={balanceWidth < MIN_CAPTIONED_BALANCE_WIDTH ? null : 'inline'}
                />
                {hasFreeToSpend ? (
                    <FreeToSpendFigure
                        day={day}
                        colors={colors}
                        width={FREE_TO_SPEND_WIDTH}
                        isShort={isShort}
                    />
                ) : (
                    <SvgWidget
                        svg={buildLogoSvg(colors)}
                        style={{ width: LOGO_SIZE, height: LOGO_SIZE }}
                    />
                )}
            </FlexWidget>
            <FlexWidget style={rowStyle}>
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
