import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { ENTRY_KINDS } from '../../constants/entryKinds';
import { SPACING } from '../../constants/theme';
import { selectHasIncomeSource } from '../../store/timelineSelectors';

/** What a cycle's card would show. */
const OUTLINE_ROWS = [
    { name: 'pay', ...ENTRY_KINDS.income },
    { name: 'bills', ...ENTRY_KINDS.bill },
    { name: 'setAside', ...ENTRY_KINDS.allocation },
    { name: 'leftOver', icon: 'wallet-outline', color: 'income' },
];

/** Explains why the scope has no pay cycles: it has no income, or none that starts a cycle. */
function NoCyclesState() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasIncomeSource = useSelector(selectHasIncomeSource);
    return (
        <View style={styles.state}>
            {hasIncomeSource ? (
                <EmptyState
                    icon="sync-outline"
                    title={t('payCycle.noPaydayTitle')}
                    description={t('payCycle.noPaydayDescription')}
                    action={{
                        label: t('payCycle.viewIncome'),
                        onPress: () => navigation.navigate('SeriesList', { type: 'income' }),
                    }}
                />
            ) : (
                <EmptyState
                    icon="sync-outline"
                    title={t('payCycle.noIncomeTitle')}
                    action={{
                        label: t('payCycle.addIncome'),
                        onPress: () => navigation.navigate('SeriesEditor', { type: 'income' }),
                    }}
                />
            )}
            <Section title={t('payCycle.outline.title')}>
                <ListGroup>
                    {OUTLINE_ROWS.map(({ name, icon, color }) => (
                        <ListRow
                            key={name}
                            icon={icon}
                            iconColor={color}
                            title={t(`payCycle.outline.${name}`)}
                        />
                    ))}
                </ListGroup>
            </Section>
        </View>
    );
}

const styles = StyleSheet.create({
    state: { gap: SPACING.sm + SPACING.xs },
});

export default NoCyclesState;
