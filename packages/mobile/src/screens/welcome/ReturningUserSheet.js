import { useTranslation } from 'react-i18next';

import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

/** The two ways to bring existing data to a new phone. */
function ReturningUserSheet({ navigation }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t('welcome.returningTitle')}>
            <ScreenScrollView>
                <ListGroup>
                    <ListRow
                        icon="key-outline"
                        iconColor="blue"
                        title={t('welcome.joinTitle')}
                        subtitle={t('welcome.joinDetail')}
                        hasChevron
                        onPress={() => navigation.replace('JoinSync')}
                    />
                    <ListRow
                        icon="download-outline"
                        iconColor="teal"
                        title={t('welcome.restoreTitle')}
                        subtitle={t('welcome.restoreDetail')}
                        hasChevron
                        onPress={() => navigation.replace('RestoreBackup')}
                    />
                </ListGroup>
            </ScreenScrollView>
        </Sheet>
    );
}

export default ReturningUserSheet;
