import { useTranslation } from 'react-i18next';

import ItemTile from '../../../components/ItemTile';
import ListRow from '../../../components/ListRow';

/** Offers a new payment of the irregular income `source`. `onOpen` takes the editor's params. */
function AddPaymentRow({ source, date, onOpen }) {
    const { t } = useTranslation();
    return (
        <ListRow
            leading={<ItemTile icon={source.icon} name={source.name} type="income" />}
            title={t('series.irregularPays.add')}
            subtitle={`${t('series.types.income.name')} · ${source.name}`}
            hasChevron
            onPress={() => onOpen({ seriesId: source.id, isAddingPayment: true, date })}
        />
    );
}

export default AddPaymentRow;
