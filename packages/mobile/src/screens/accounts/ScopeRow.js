import { StyleSheet, View } from 'react-native';

import AccountAvatar from '../../components/AccountAvatar';
import ListRow from '../../components/ListRow';
import { COLORS, RADII, SPACING } from '../../constants/theme';

/** One entry of the account switcher. `children` are the buttons at its end. */
function ScopeRow({ account, isSelected = false, children, ...rowProps }) {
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

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.md - 2,
        borderRadius: RADII.list,
        borderWidth: 1,
        borderColor: COLORS.cardBorder,
    },
    selected: { borderColor: COLORS.accent },
    row: { flex: 1 },
    buttons: { flexDirection: 'row', minWidth: SPACING.md },
});

export default ScopeRow;
