import { StyleSheet, View } from 'react-native';

import AccountAvatar from '../../components/AccountAvatar';
import EmptyState from '../../components/EmptyState';
import ScreenList from '../../components/layout/ScreenList';
import ListGroupItem from '../../components/ListGroupItem';
import OptionRow from '../../components/overlays/OptionRow';
import { SPACING } from '../../constants/theme';
import { i18n } from '../../locales/i18n';
import { COMBINED_SCOPE_ID } from '../../services/settings';

/** The snapshot's entries as a single choice. */
function EntryList({ entries, selectedId, onSelect }) {
    if (entries.length === 0) {
        return (
            <View style={styles.empty}>
                <EmptyState icon="wallet-outline" title={i18n.t('widget.noAccounts')} />
            </View>
        );
    }
    return (
        <ScreenList
            role="radiogroup"
            aria-label={i18n.t('widget.account')}
            data={entries}
            renderItem={({ item: entry, index }) => (
                <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
                    <OptionRow
                        isSelected={entry.id === selectedId}
                        leading={
                            <AccountAvatar
                                account={entry.id === COMBINED_SCOPE_ID ? null : entry}
                            />
                        }
                        title={entry.name}
                        onPress={() => onSelect(entry.id)}
                    />
                </ListGroupItem>
            )}
        />
    );
}

const styles = StyleSheet.create({
    empty: { paddingHorizontal: SPACING.md },
});

export default EntryList;
