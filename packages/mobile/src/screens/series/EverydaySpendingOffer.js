import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

/** Opens the editor on a weekly bill that needs only its amount. `accountId` is optional. */
function EverydaySpendingOffer({ accountId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <ListGroup>
            <ListRow
                icon="basket-outline"
                title={t('series.everyday.name')}
                subtitle={t('series.everyday.description')}
                hasChevron
                onPress={() =>
                    navigation.navigate('SeriesEditor', {
                        type: 'bill',
                        accountId,
                        isEverydaySpending: true,
                    })
                }
            />
        </ListGroup>
    );
}

export default EverydaySpendingOffer;
