import { View } from 'react-native';

import AccountAvatar from '../../components/AccountAvatar';
import ListRow from '../../components/ListRow';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** One entry of the account switcher. `children` are the buttons at its end. */
function ScopeRow({ account, isSelected = false, children, ...rowProps }) {
    const styles = useStyles();
    return (
        <View style={[styles.card, isSelected && styles.selected]}>
            <ListRow
                leading={<AccountAvatar account={account} />}
                aria-current={isSelected}
                accessibilityState={{ selected: isSelected }}
                style={styles.row}
                {...rowProps}
            />
            <View style={styles.buttons}>{children}</View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.md - 2,
        borderRadius: RADII.list,
        borderWidth: 1,
        borderColor: colors.divider,
    },
    selected: { borderColor: colors.accent },
    row: { flex: 1 },
    buttons: { flexDirection: 'row', minWidth: SPACING.md },
}));

export default ScopeRow;
