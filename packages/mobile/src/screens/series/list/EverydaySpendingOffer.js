import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import ItemTile from '../../../components/ItemTile';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { SPACING } from '../../../constants/theme';

/** Opens the editor on the active account's Everyday spending, which needs only its amount. */
function EverydaySpendingOffer() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListGroup style={styles.offer}>
            <ListRow
                leading={<ItemTile icon="groceries" />}
                title={t('series.everyday.name')}
                subtitle={t('seriesList.everydayOffer')}
                trailing={<Icon name="add" color="accentText" />}
                onPress={() =>
                    navigation.navigate('SeriesEditor', { type: 'bill', isEverydaySpending: true })
                }
            />
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    offer: { marginTop: SPACING.sm + SPACING.xs },
});

export default EverydaySpendingOffer;
