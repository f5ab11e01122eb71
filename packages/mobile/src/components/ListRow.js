import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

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
    const Container = props.onPress ? Touchable : View;
    return (
        <Container style={[styles.row, style]} {...props}>
            {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
            <View style={styles.text}>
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
            {hasChevron && <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm + SPACING.xs,
        minHeight: 60,
        paddingVertical: SPACING.sm + 2,
    },
    text: { flex: 1 },
});

export default ListRow;
