import { useController } from 'react-hook-form';

import SegmentedControl from '../SegmentedControl';

/** A form value chosen with a segmented control. */
function SegmentedField({ control, name, ...controlProps }) {
    const { field } = useController({ control, name });
    return <SegmentedControl value={field.value} onChange={field.onChange} {...controlProps} />;
}

export default SegmentedField;
