import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { SPACING } from '../../constants/theme';
import { selectScope } from '../../store/selectors';
import { selectUnreadableRowCount } from '../../store/sessionSlice';
import AccountAvatar from '../AccountAvatar';
import AppText from '../AppText';
import Banner from '../Banner';
import Icon from '../Icon';
import IconButton from '../IconButton';
import SyncBanner from '../SyncBanner';
import Touchable from '../Touchable';

/** The frame of a tab: the account switcher, the header's buttons and the app-wide notices. */
function TabScreen({ title, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const { account } = useSelector(selectScope);
    const unreadableRowCount = useSelector(selectUnreadableRowCount);
    const scopeName = account?.name ?? t('common.allAccounts');
    return (
        <View style={[styles.screen, { paddingTop: top }]}>
            <View style={styles.header}>
                <Touchable
                    aria-label={t('header.switchAccount', { name: scopeName })}
                    style={styles.switcher}
                    onPress={() => navigation.navigate('AccountSwitcher')}
                >
                    <AccountAvatar account={account} />
                    <View style={styles.shrink}>
                        <AppText variant="caption" numberOfLines={1}>
                            {title}
                        </AppText>
                        <View style={styles.name}>
                            <AppText variant="title" numberOfLines={1} style={styles.shrink}>
                                {scopeName}
                            </AppText>
                            <Icon name="chevron-down" size={16} />
                        </View>
                    </View>
                </Touchable>
                <IconButton
                    icon="list-outline"
                    label={t('header.incomeAndBills')}
                    onPress={() => navigation.navigate('SeriesList')}
                />
                <IconButton
                    icon="settings-outline"
                    label={t('header.settings')}
                    onPress={() => navigation.navigate('Settings')}
                />
            </View>
            <SyncBanner style={styles.notice} />
            {unreadableRowCount > 0 && (
                <Banner
                    icon="alert-circle-outline"
                    color="warning"
                    message={t('startup.unreadableRows', { count: unreadableRowCount })}
                    style={styles.notice}
                />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs + 2,
        paddingVertical: SPACING.sm + 2,
    },
    switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
    name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    shrink: { flexShrink: 1 },
    notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});

export default TabScreen;
