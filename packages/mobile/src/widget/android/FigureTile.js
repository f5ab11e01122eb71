import { FlexWidget } from 'react-native-android-widget';

import { RADII, SPACING } from '../../constants/theme';
import { fitTextStyle, TEXT_STYLES } from './textStyles';
import WidgetText from './WidgetText';

const HORIZONTAL_PADDING = SPACING.sm + 2;

/** A `label` over a `text` in `color`, on a filled tile of `width`. */
function FigureTile({ label, text, color, colors, width, isShort }) {
    return (
        <FlexWidget
            style={{
                width,
                height: isShort ? 40 : 54,
                justifyContent: 'center',
                paddingHorizontal: HORIZONTAL_PADDING,
                borderRadius: isShort ? RADII.input - SPACING.xs : RADII.input,
                backgroundColor: colors.inset,
            }}
        >
            <WidgetText text={label} color={colors.textSecondary} style={TEXT_STYLES.caption} />
            <WidgetText
                text={text}
                color={color}
                style={fitTextStyle('value', text.length, width - 2 * HORIZONTAL_PADDING)}
            />
        </FlexWidget>
    );
}

export default FigureTile;
