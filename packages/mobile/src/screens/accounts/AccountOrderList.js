import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import { SPACING } from '../../constants/theme';
import ScopeRow from './ScopeRow';

/** `accounts` with buttons that move each up or down. `onReorder` takes the ids in their new order. */
function AccountOrderList({ accounts, onReorder }) {
    const { t } = useTranslation();

    function moveAccount(fromIndex, toIndex) {
        const accountIds = accounts.map(({ id }) => id);
        accountIds.splice(toIndex, 0, ...accountIds.splice(fromIndex, 1));
        onReorder(accountIds);
    }

    return (
        <ScreenScrollView gap={SPACING.sm}>
            {accounts.map((account, index) => (
                <ScopeRow key={account.id} account={account} title={account.name}>
                    <IconButton
                        icon="arrow-up"
                        label={t('accounts.moveUp', { name: account.name })}
                        size={20}
                        disabled={index === 0}
                        onPress={() => moveAccount(index, index - 1)}
                    />
                    <IconButton
                        icon="arrow-down"
                        label={t('accounts.moveDown', { name: account.name })}
                        size={20}
                        disabled={index === accounts.length - 1}
                        onPress={() => moveAccount(index, index + 1)}
                    />
                </ScopeRow>
            ))}
        </ScreenScrollView>
    );
}

export default AccountOrderList;
