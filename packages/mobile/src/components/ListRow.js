import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A `trailing` element that leaves the text less than this width moves under it. */
const MIN_TEXT_WIDTH = 88;

/**
 * A title and subtitle between an icon (or any `leading` element) and a `trailing` element. With
 * `onPress` the row is a button, which screen readers name by its text.
 */
function ListRow({
    icon,
    iconColor,
    leading,
    title,
    titleStyle,
    subtitle,
    subtitleColor,
    trailing,
    hasChevron = false,
    style,
    ...props
}) {
    const { fontScale } = useWindowDimensions();
    const minTextWidth = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
    const Container = props.onPress ? Touchable : View;
    return (
        <Container style={[styles.row, style]} {...props}>
            {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
            <View style={styles.content}>
                <View style={[styles.text, { flexBasis: minTextWidth }]}>
                    <AppText variant="row" numberOfLines={3} style={titleStyle}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="caption" color={subtitleColor}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {trailing}
            </View>
            {hasChevron && <Icon name="chevron-forward" size={16} />}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + 2,
        minHeight: 54,
        paddingVertical: SPACING.sm + 1,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        columnGap: SPACING.sm,
        rowGap: 2,
    },
    // With flexShrink, Yoga ignores the basis of a row's only flexible child, and nothing wraps.
    text: { flexGrow: 1, maxWidth: '100%' },
});

export default ListRow;
