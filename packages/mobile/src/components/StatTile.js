import { View } from 'react-native';

import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles, useColor } from '../hooks/useTheme';
import Amount from './Amount';
import AppText from './AppText';
import Icon from './Icon';
import { useNestedSurfaceName } from './Surface';
import Touchable from './Touchable';

/**
 * A filled tile with a `label`, a figure and a `caption`. The figure is `text`, or else the Amount
 * of the remaining props. With `onPress` the tile is a button.
 */
function StatTile({
    label,
    text,
    caption,
    captionColor,
    isSelected = false,
    onPress,
    style,
    ...amountProps
}) {
    const styles = useStyles();
    const backgroundColor = useColor(useNestedSurfaceName());
    const Container = onPress ? Touchable : View;
    const figureProps = { variant: 'title', numberOfLines: 1, adjustsFontSizeToFit: true };
    return (
        <Container
            accessible
            style={[styles.tile, { backgroundColor }, isSelected && styles.selected, style]}
            onPress={onPress}
        >
            <View style={styles.header}>
                <AppText variant="caption" style={styles.label}>
                    {label}
                </AppText>
                {onPress && (
                    <View style={styles.chevron}>
                        <Icon name="chevron-forward" size={16} />
                    </View>
                )}
            </View>
            {text === undefined ? (
                <Amount {...figureProps} {...amountProps} />
            ) : (
                <AppText variant="title" {...amountProps}>
                    {text}
                </AppText>
            )}
            {Boolean(caption) && (
                <AppText variant="caption" color={captionColor}>
                    {caption}
                </AppText>
            )}
        </Container>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    tile: {
        flexGrow: 1,
        // The content's width is the basis, so a long figure wraps the row instead of being cut.
        minWidth: '48%',
        maxWidth: '100%',
        paddingHorizontal: SPACING.sm + 3,
        paddingVertical: SPACING.sm + 1,
        borderRadius: RADII.list,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    selected: { borderColor: colors.balanceLine },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    label: { flexShrink: 1 },
    chevron: { marginRight: -SPACING.xs - 2 },
}));

export default StatTile;
