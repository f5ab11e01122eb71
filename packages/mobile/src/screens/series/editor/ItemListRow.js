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
    const [openItem, setOpenItem] = useState(initialItem);
    const isOpenItemNew = openItem === newItem || openItem === initialItem;

    function replaceOpenItem(values) {
        setOpenItem(null);
        setIsListOpen(isListOpen && (values !== null || items.length > 1));
        onReplace(openItem, values);
    }

    return (
        <>
            <FormRow
                label={label}
                onPress={() => (items.length > 0 ? setIsListOpen(true) : setOpenItem(newItem))}
                {...rowProps}
            />
            {isListOpen && !openItem && (
                <ListSheet
                    title={label}
                    items={items}
                    renderRow={(item) => (
                        <ListRow
                            hasChevron
                            onPress={() => setOpenItem(item)}
                            {...describeItem(item)}
                        />
                    )}
                    addButton={{ label: addLabel, onPress: () => setOpenItem(newItem) }}
                    onDismiss={() => setIsListOpen(false)}
                />
            )}
            {openItem &&
                renderItemSheet({
                    item: openItem,
                    onSubmit: replaceOpenItem,
                    onRemove: isOpenItemNew ? null : () => replaceOpenItem(null),
                    onDismiss: () => setOpenItem(null),
                })}
        </>
    );
}

export default ItemListRow;
