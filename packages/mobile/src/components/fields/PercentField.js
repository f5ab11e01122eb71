import TextField from './TextField';

/** A percentage as typed text, which createPercentTextSchema converts to a number. */
function PercentField(fieldProps) {
    return (
        <TextField
            inputMode="decimal"
            placeholder="0"
            suffix="%"
            selectTextOnFocus
            {...fieldProps}
        />
    );
}

export default PercentField;
