import { pickFields } from '../../utils/collections';

/** Returns those of `fields` whose primitive value in `values` differs from `initialValues`. */
export function pickChangedValues(initialValues, values, fields) {
    return pickFields(
        values,
        fields.filter((field) => values[field] !== initialValues[field]),
    );
}
