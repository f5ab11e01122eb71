import { memo } from 'react';
import { View } from 'react-native';

import Amount from './Amount';
import AppText from './AppText';

/** A caption above an amount, which screen readers read as one item. */
function Stat({ label, style, testID, ...amountProps }) {
    return (
        <View accessible style={style}>
            <AppText variant="caption">{label}</AppText>
            <Amount testID={testID} {...amountProps} />
        </View>
    );
}

export default memo(Stat);
