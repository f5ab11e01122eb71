import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';

/** The content of a toast. Pressing its `action` calls `onHide` first. */
function ToastNotice({ message, action, onHide }) {
    const styles = useStyles();
    useAnnouncement(message);
    return (
        <View role="status" style={styles.toast}>
            <AppText variant="detail" style={styles.message}>
                {message}
            </AppText>
            {action && (
                <Button
                    variant="link"
                    label={action.label}
                    onPress={() => {
                        onHide();
                        action.onPress();
                    }}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'stretch',
        gap: SPACING.md,
        marginHorizontal: SPACING.md,
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.list,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.raised,
        boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    message: { flex: 1, paddingVertical: SPACING.md - 2 },
}));

export default ToastNotice;
