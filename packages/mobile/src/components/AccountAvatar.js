import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCOUNT_COLORS, applyOpacity, getAccountColorName, RADII } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

const FILL_OPACITY = 0.25;

/** The account's initial on a tint of its colour. Without `account` it is the combined scope. */
function AccountAvatar({ account }) {
    const { colors } = useTheme();
    const color = account ? ACCOUNT_COLORS[getAccountColorName(account.colour)] : colors.grey;
    return (
        <View
            aria-hidden
            style={[styles.avatar, { backgroundColor: applyOpacity(color, FILL_OPACITY) }]}
        >
            {account ? (
                <AppText variant="strong" maxFontSizeMultiplier={1}>
                    {Array.from(account.name)[0].toUpperCase()}
                </AppText>
            ) : (
                <Icon name="layers-outline" color="text" />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 40,
        height: 40,
        borderRadius: RADII.pill,
    },
});

export default memo(AccountAvatar);
