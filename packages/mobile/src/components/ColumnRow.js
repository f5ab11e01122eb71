import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** Lays its children out as equal columns, which wrap when narrower than `minColumnWidth`. */
function ColumnRow({ minColumnWidth = 140, style, children }) {
    const { fontScale } = useWindowDimensions();
    const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
    return (
        <View style={[styles.row, style]}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={columnStyle}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ColumnRow;
