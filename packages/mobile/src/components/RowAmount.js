import { StyleSheet, View } from 'react-native';

import Amount from './Amount';
import AppText from './AppText';

/** The end of a list row: an amount above an optional `caption`. */
function RowAmount({ caption, ...amountProps }) {
    return (
        <View style={styles.column}>
            <Amount {...amountProps} />
            {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignItems: 'flex-end', maxWidth: '100%' },
});

export default RowAmount;
