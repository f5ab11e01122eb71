import { StyleSheet, View } from 'react-native';

import AccountAvatar from '../../components/AccountAvatar';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useNestedSurfaceName } from '../../components/Surface';
import { RADII, SPACING } from '../../constants/theme';
import { useColor } from '../../hooks/useTheme';

/** A row of a ListGroup for an account or the combined scope. `children` are buttons at its end. */
function ScopeRow({ account, isSelected = false, children, ...rowProps }) {
    const backgroundColor = useColor(useNestedSurfaceName());
    return (
        <View style={styles.container}>
            <ListRow
                leading={
                    <View>
                        <AccountAvatar account={account} />
                        {isSelected && (
                            <View style={[styles.tick, { backgroundColor }]}>
                                <Icon name="checkmark-circle" size={18} color="balanceLine" />
                            </View>
                        )}
                    </View>
                }
                aria-current={isSelected}
                accessibilityState={{ selected: isSelected }}
                style={styles.row}
                {...rowProps}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center' },
    row: { flex: 1, paddingVertical: SPACING.sm + SPACING.xs },
    tick: { position: 'absolute', right: -4, bottom: -4, borderRadius: RADII.pill },
});

export default ScopeRow;
