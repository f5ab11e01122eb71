import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ClosingNotice from '../../components/ClosingNotice';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ListGroup from '../../components/ListGroup';
import Section from '../../components/Section';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { selectAccountById } from '../../store/selectors';
import { selectSeriesItems } from '../../store/seriesSelectors';
import AddRow from './AddRow';
import EverydaySpendingOffer from './EverydaySpendingOffer';
import SeriesRow from './SeriesRow';

const SETUP_TYPES = ['income', 'bill'];

/** The optional step after an account is created: its pay, its bills and everyday spending. */
function IncomeSetupScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { accountId } = route.params;
    const account = useSelector((state) => selectAccountById(state, accountId));
    const accountIds = useMemo(() => [accountId], [accountId]);
    const itemsByType = useSelector((state) => selectSeriesItems(state, accountIds));
    const hasItems = Object.values(itemsByType).some((items) => items.length > 0);
    const types = Object.keys(itemsByType).filter(
        (type) => SETUP_TYPES.includes(type) || itemsByType[type].length > 0,
    );
    const hasEverydaySpending = itemsByType.bill.some(
        ({ series }) => series.name === t('series.everyday.name'),
    );

    if (!account) {
        return <ClosingNotice message={t('editErrors.accountNotFound')} />;
    }
    return (
        <Screen
            title={t('series.setup.title')}
            footer={
                <Button
                    variant={hasItems ? 'primary' : 'secondary'}
                    label={hasItems ? t('common.done') : t('series.setup.skip')}
                    onPress={() => navigation.popTo('Home', { screen: 'Dashboard' })}
                />
            }
        >
            <ScreenScrollView>
                <AppText color="textSecondary">{t('series.setup.intro')}</AppText>
                {types.map((type) => (
                    <Section key={type} title={t(`series.types.${type}.plural`)}>
                        <ListGroup>
                            {itemsByType[type].map((item) => (
                                <SeriesRow key={item.series.id} item={item} />
                            ))}
                            <AddRow
                                iconColor={ENTRY_KINDS[type].color}
                                title={t(`series.types.${type}.add`)}
                                subtitle={t(`series.types.${type}.description`)}
                                onPress={() =>
                                    navigation.navigate('SeriesEditor', { type, accountId })
                                }
                            />
                        </ListGroup>
                    </Section>
                ))}
                {!hasEverydaySpending && <EverydaySpendingOffer accountId={accountId} />}
            </ScreenScrollView>
        </Screen>
    );
}

export default IncomeSetupScreen;
