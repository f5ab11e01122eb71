import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A ring in the account's colour around its initial. Without `account` it is the combined scope. */
function AccountAvatar({ account }) {
    const color = account?.colour ?? COLORS.textSecondary;
    return (
        <View aria-hidden style={[styles.ring, { borderColor: color }]}>
            {account ? (
                <AppText variant="strong" color={color} maxFontSizeMultiplier={1}>
                    {Array.from(account.name)[0].toUpperCase()}
                </AppText>
            ) : (
                <Icon name="layers-outline" color={COLORS.text} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 40,
        height: 40,
        borderRadius: RADII.pill,
        borderWidth: 2,
    },
});

export default memo(AccountAvatar);
