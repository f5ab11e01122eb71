import { FlexWidget } from 'react-native-android-widget';

import { i18n } from '../../locales/i18n';
import { fitTextStyle, TEXT_STYLES } from './textStyles';
import WidgetText from './WidgetText';

/** Free to spend, aligned to the end of `width`, with a note when it includes an overdraft. */
function FreeToSpendFigure({ day, colors, width, isShort }) {
    const { freeToSpendText, includesOverdraft } = day;
    const captionProps = { color: colors.textSecondary, style: TEXT_STYLES.caption };
    return (
        <FlexWidget style={{ width, alignItems: 'flex-end' }}>
            <WidgetText text={i18n.t('widget.freeToSpend')} {...captionProps} />
            <WidgetText
                text={freeToSpendText}
                color={colors.text}
                style={fitTextStyle(isShort ? 'value' : 'figure', freeToSpendText.length, width)}
            />
            {includesOverdraft && (
                <WidgetText text={i18n.t('widget.withOverdraft')} {...captionProps} />
            )}
        </FlexWidget>
    );
}

export default FreeToSpendFigure;
