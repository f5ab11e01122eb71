import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';

/** Returns the most exact format in which no text of `values` is longer than `maxLength`. */
function chooseFormat(values, maxLength, { formatMoney, formatCompactMoney }) {
    const formats = [formatMoney, (value) => formatMoney(value, { wholeUnits: true })];
    const fitsAll = (format) => values.every((value) => format(value).length <= maxLength);
    return formats.find(fitsAll) ?? formatCompactMoney;
}

/**
 * A table of amounts. They lose their decimals, and then become compact, when one would be longer
 * than `maxFigureLength` characters. Where the columns leave a row's label less than
 * `minLabelWidth`, the label goes above them. `isDense` makes the figures smaller.
 *
 * @param {object} props
 * @param {{label: string, heading?: object}[]} props.columns `heading` is drawn in place of `label`.
 * @param {{label: string, cells: Cell[]}[]} props.rows
 *
 * @typedef {object} Cell
 * @property {number} [value]
 * @property {string} [text] For a cell that is not an amount.
 * @property {string} [color]
 * @property {boolean} [isStrong]
 * @property {string} [testID]
 * @property {{text?: string, value?: number, label?: string, color?: string}} [note] A second line.
 */
function FigureTable({
    label,
    cornerLabel,
    columns,
    rows,
    maxFigureLength,
    minLabelWidth,
    minColumnWidth,
    isDense = false,
}) {
    const styles = useStyles();
    const formatters = useFormatters();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const [variant, strongVariant] = isDense
        ? ['caption', 'captionStrong']
        : ['detail', 'detailStrong'];
    const values = rows.flatMap(({ cells }) =>
        cells.flatMap(({ value, note }) => [value ?? 0, note?.value ?? 0]),
    );
    const formatFigure = chooseFormat(values, maxFigureLength, formatters);
    const labelStyle = [styles.label, { flexBasis: minLabelWidth * fontScale }];
    const cellsStyle = [styles.cells, { flexBasis: columns.length * minColumnWidth * fontScale }];

    function renderCell(
        { value, text = formatFigure(value), color, isStrong, testID, note },
        index,
    ) {
        const noteText = note && (note.text ?? formatFigure(note.value));
        // A phone's screen reader has no table navigation, so each cell names its column.
        const parts = [columns[index].label, text, note?.label, noteText];
        return (
            <View
                key={index}
                accessible
                role="cell"
                aria-label={parts.filter(Boolean).join(', ')}
                style={styles.cell}
            >
                <AppText
                    variant={isStrong ? strongVariant : variant}
                    color={color ?? 'text'}
                    testID={testID}
                    adjustsFontSizeToFit
                    numberOfLines={Number.isSafeInteger(value) ? 1 : undefined}
                    style={styles.figure}
                >
                    {text}
                </AppText>
                {note && (
                    <AppText variant="small" color={note.color} style={styles.figure}>
                        {noteText}
                    </AppText>
                )}
            </View>
        );
    }

    return (
        <View role="table" aria-label={label}>
            <View role="row" style={styles.row}>
                <View role={cornerLabel ? 'columnheader' : 'cell'} style={labelStyle}>
                    {cornerLabel && <AppText variant="caption">{cornerLabel}</AppText>}
                </View>
                <View style={cellsStyle}>
                    {columns.map((column) => (
                        <View key={column.label} role="columnheader" style={styles.cell}>
                            {column.heading || <AppText variant="caption">{column.label}</AppText>}
                        </View>
                    ))}
                </View>
            </View>
            {rows.map((row) => (
                <View key={row.label} role="row" style={[styles.row, styles.bodyRow]}>
                    <AppText role="rowheader" variant="caption" style={labelStyle}>
                        {row.label}
                    </AppText>
                    <View style={cellsStyle}>{row.cells.map(renderCell)}</View>
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: SPACING.sm - 1 },
    bodyRow: {
        paddingTop: SPACING.sm - 1,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
    },
    label: { flexGrow: 1, minWidth: 0, paddingTop: 1 },
    cells: { flexGrow: 1, flexDirection: 'row', maxWidth: '100%' },
    cell: { flex: 1, alignItems: 'flex-end' },
    figure: { maxWidth: '100%', textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

export default FigureTable;
