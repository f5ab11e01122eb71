import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Sheet from '../../components/layout/Sheet';
import ListGroup from '../../components/ListGroup';
import { useDialog } from '../../components/overlays/DialogProvider';
import Section from '../../components/Section';
import { isDebtAccount } from '../../forecast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCommit } from '../../hooks/useCommit';
import { useFormatters } from '../../hooks/useFormatters';
import { useGoBack } from '../../hooks/useGoBack';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { describeLimit } from '../../locales/describeLowBalance';
import { archiveAccount, restoreAccount } from '../../records';
import { selectAccountBalances } from '../../store/summarySelectors';
import { selectAccounts, selectActiveAccounts, selectScope } from '../../store/selectors';
import { groupByField } from '../../utils/collections';
import DebtTotalRow from '../debts/DebtTotalRow';
import AccountBalance from './AccountBalance';
import AccountOrderEditor from './AccountOrderEditor';
import CombinedScopeRow from './CombinedScopeRow';
import ScopeRow from './ScopeRow';

const CHOICE_ICONS = {
    edit: 'create-outline',
    archive: 'archive-outline',
    restore: 'arrow-undo-outline',
};

/** Selects the active scope, and adds, edits, reorders, archives and restores accounts. */
function AccountSwitcherSheet({ navigation }) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const formatters = useFormatters();
    const commit = useCommit();
    const changeSettings = useSettingsUpdate();
    const showDialog = useDialog();
    const { runAction, errorMessage } = useAsyncAction();
    const activeAccounts = useSelector(selectActiveAccounts);
    const archivedAccounts = useSelector(selectAccounts).filter(({ archived }) => archived);
    const debts = activeAccounts.filter(isDebtAccount);
    const balances = useSelector(selectAccountBalances);
    const scope = useSelector(selectScope);
    const [isReordering, setIsReordering] = useState(false);

    function openScope(activeScopeId) {
        changeSettings({ activeScopeId });
        goBack();
    }

    async function showAccountOptions({ id, name, archived }) {
        const archiveChoice = archived ? 'restore' : 'archive';
        const choice = await showDialog({
            title: name,
            choices: ['edit', archiveChoice].map((value) => ({
                value,
                label: t(`accounts.${value}`),
                icon: CHOICE_ICONS[value],
                variant: 'secondary',
            })),
        });
        if (choice === 'edit') {
            navigation.replace('AccountEditor', { accountId: id });
        } else if (choice === archiveChoice) {
            const undoMessage = t(archived ? 'accounts.restored' : 'accounts.archivedNotice', {
                name,
            });
            await commit(archived ? restoreAccount : archiveAccount, { id }, { undoMessage });
        }
    }

    function describeAccount(account) {
        const { id, type, kind, currency, minimumBalance: limit } = account;
        if (isDebtAccount(account)) {
            return `${t(`debts.types.${type}`)} · ${currency}`;
        }
        return limit !== 0 && balances[id] < limit
            ? describeLimit({ limit, state: 'now', currency }, formatters)
            : `${t(`accounts.kinds.${kind}`)} · ${currency}`;
    }

    function renderAccount(account) {
        const { id, name, archived } = account;
        return (
            <ScopeRow
                key={id}
                account={account}
                title={name}
                subtitle={describeAccount(account)}
                trailing={<AccountBalance account={account} balance={balances[id]} />}
                isSelected={id === scope.id}
                onPress={archived ? undefined : () => openScope(id)}
            >
                <IconButton
                    icon="ellipsis-vertical"
                    label={t('accounts.options', { name })}
                    color="textSecondary"
                    size={18}
                    style={styles.optionsButton}
                    onPress={() => runAction(() => showAccountOptions(account))}
                />
            </ScopeRow>
        );
    }

    if (isReordering) {
        return (
            <AccountOrderEditor accounts={activeAccounts} onClose={() => setIsReordering(false)} />
        );
    }
    return (
        <Sheet
            title={t('accounts.title')}
            headerAction={
                activeAccounts.length > 1 && (
                    <Button
                        variant="link"
                        label={t('accounts.reorder')}
                        onPress={() => setIsReordering(true)}
                    />
                )
            }
            footer={
                <>
                    <ErrorBanner message={errorMessage} />
                    <Button
                        variant="secondary"
                        icon="add"
                        label={t('accounts.add')}
                        onPress={() => navigation.replace('AccountEditor')}
                    />
                </>
            }
        >
            <ScreenScrollView>
                <ListGroup>
                    {activeAccounts.filter((account) => !isDebtAccount(account)).map(renderAccount)}
                    <CombinedScopeRow isSelected={scope.account === null} onSelect={openScope} />
                </ListGroup>
                {debts.length > 0 && (
                    <Section title={t('debts.switcher.title')}>
                        <ListGroup>
                            {debts.map(renderAccount)}
                            {debts.length > 1 &&
                                Array.from(groupByField(debts, 'currency'), ([currency, group]) => (
                                    <DebtTotalRow
                                        key={currency}
                                        debts={group}
                                        {...{ currency, balances }}
                                    />
                                ))}
                        </ListGroup>
                    </Section>
                )}
                {archivedAccounts.length > 0 && (
                    <Section title={t('accounts.archived')}>
                        <ListGroup>{archivedAccounts.map(renderAccount)}</ListGroup>
                    </Section>
                )}
            </ScreenScrollView>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    optionsButton: { alignItems: 'flex-end' },
});

export default AccountSwitcherSheet;
