import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AccountAvatar from '../../components/AccountAvatar';
import ListRow from '../../components/ListRow';
import OptionDialog from '../../components/overlays/OptionDialog';
import { useSettingsUpdate } from '../../hooks/useSettingsUpdate';
import { selectScopes } from '../../store/selectors';
import { selectDefaultWidgetScope } from '../../store/widgetSnapshot';
import { getScopeName } from '../../widget/snapshot';

/** Chooses the scope that a newly added widget starts with. */
function WidgetAccountRow() {
    const { t } = useTranslation();
    const changeSettings = useSettingsUpdate();
    const scopes = useSelector(selectScopes);
    const defaultScope = useSelector(selectDefaultWidgetScope);
    const [isOpen, setIsOpen] = useState(false);

    function selectScope(widgetScopeId) {
        setIsOpen(false);
        changeSettings({ widgetScopeId });
    }

    return (
        <>
            <ListRow
                icon="apps-outline"
                title={t('widget.defaultAccount')}
                subtitle={
                    defaultScope &&
                    t('widget.defaultAccountSubtitle', { name: getScopeName(defaultScope) })
                }
                hasChevron
                disabled={defaultScope === null}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionDialog
                    title={t('widget.defaultAccount')}
                    options={scopes.map((scope) => ({
                        value: scope.id,
                        label: getScopeName(scope),
                        leading: <AccountAvatar account={scope.account} />,
                    }))}
                    value={defaultScope?.id}
                    onSelect={selectScope}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export default WidgetAccountRow;
