import { useState } from 'react';

import FormRow from '../../../components/fields/FormRow';
import ListRow from '../../../components/ListRow';
import ListSheet from './ListSheet';

/**
 * A form row that opens its `items` in a sheet, where each opens its own sheet. Without items it
 * opens the sheet of `newItem` directly. Other props go to the FormRow.
 *
 * @param {object} props
 * @param {(item: object) => object} props.describeItem Returns the props of the item's ListRow.
 * @param {(sheetProps: object) => import('react').ReactNode} props.renderItemSheet Gets `item`,
 *     and the `onSubmit`, `onRemove` and `onDismiss` of an ItemSheet.
 * @param {(item: object, values: object|null) => void} props.onReplace Null `values` remove `item`.
 * @param {object} [props.initialItem] A new item whose sheet is open from the start.
 */
function ItemListRow({
    label,
    listSubtitle,
    addLabel,
    items,
    newItem,
    initialItem,
    describeItem,
    renderItemSheet,
    onReplace,
    ...rowProps
}) {
    const [isListOpen, setIsListOpen] = useState(false);
    const [selection, setSelection] = useState(initialItem && { item: initialItem, isNew: true });
    const selectNewItem = () => setSelection({ item: newItem, isNew: true });

    function replaceSelectedItem(values) {
        setSelection(null);
        setIsListOpen(isListOpen && (values !== null || items.length > 1));
        onReplace(selection.item, values);
    }

    return (
        <>
            <FormRow
                label={label}
                onPress={() => (items.length > 0 ? setIsListOpen(true) : selectNewItem())}
                {...rowProps}
            />
            {isListOpen && !selection && (
                <ListSheet
                    title={label}
                    subtitle={listSubtitle}
                    items={items}
                    renderRow={(item) => (
                        <ListRow
                            hasChevron
                            onPress={() => setSelection({ item, isNew: false })}
                            {...describeItem(item)}
                        />
                    )}
                    addButton={{ label: addLabel, onPress: selectNewItem }}
                    onDismiss={() => setIsListOpen(false)}
                />
            )}
            {selection &&
                renderItemSheet({
                    item: selection.item,
                    onSubmit: replaceSelectedItem,
                    onRemove: selection.isNew ? null : () => replaceSelectedItem(null),
                    onDismiss: () => setSelection(null),
                })}
        </>
    );
}

export default ItemListRow;
