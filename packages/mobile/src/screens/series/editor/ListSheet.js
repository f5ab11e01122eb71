import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ColumnRow from '../../../components/ColumnRow';
import ScreenList from '../../../components/layout/ScreenList';
import ListGroupItem from '../../../components/ListGroupItem';
import OverlaySheet from '../../../components/overlays/OverlaySheet';

/** A sheet of dated `items`, which it lists latest first. `addButton` holds a Button's props. */
function ListSheet({ title, subtitle, items, renderRow, addButton, onDismiss }) {
    const { t } = useTranslation();
    return (
        <OverlaySheet
            title={title}
            subtitle={subtitle}
            footer={
                <ColumnRow minColumnWidth={110}>
                    {addButton && <Button variant="secondary" icon="add" {...addButton} />}
                    <Button label={t('common.done')} onPress={onDismiss} />
                </ColumnRow>
            }
            onDismiss={onDismiss}
        >
            <ScreenList
                data={[...items].reverse()}
                renderItem={({ item, index }) => (
                    <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                        {renderRow(item)}
                    </ListGroupItem>
                )}
            />
        </OverlaySheet>
    );
}

export default ListSheet;
