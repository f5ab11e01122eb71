import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const CONTENT_COLORS = {
    primary: 'onAccent',
    secondary: 'text',
    danger: 'negative',
    link: 'accentText',
};

/** `variant` is 'primary', 'secondary', 'danger' or 'link'. `isBusy` replaces the icon. */
function Button({ label, icon, variant = 'primary', color, isBusy = false, style, ...props }) {
    const styles = useStyles();
    const contentColor = color ?? CONTENT_COLORS[variant];
    const isLink = variant === 'link';
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            style={[styles.button, !isLink && styles.box, styles[variant], style]}
            {...props}
        >
            {isBusy && <Spinner color={contentColor} />}
            {icon && !isBusy && <Icon name={icon} size={isLink ? 15 : 18} color={contentColor} />}
            <AppText variant={isLink ? 'link' : 'strong'} color={contentColor} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    box: {
        gap: SPACING.xs + 2,
        minHeight: 48,
        paddingHorizontal: SPACING.sm + 2,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.list,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.raised },
    danger: { backgroundColor: tints.negative },
    link: { gap: 2 },
    label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
