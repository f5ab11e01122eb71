import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createAccountOption } from '../../../components/createAccountOption';
import SelectField from '../../../components/fields/SelectField';
import ListGroup from '../../../components/ListGroup';
import { selectScope } from '../../../store/selectors';

/** Both accounts of a transfer, or the account of any other series unless the scope implies it. */
function AccountFields({ control, accounts, type }) {
    const { t } = useTranslation();
    const scope = useSelector(selectScope);
    const [accountId, toAccountId] = useWatch({ control, name: ['accountId', 'toAccountId'] });

    /** A transfer outlives one of its accounts, so `selectedId` can be a deleted one. */
    function renderSelect(name, label, selectedId) {
        const options = accounts.map(createAccountOption);
        if (selectedId !== null && !accounts.some(({ id }) => id === selectedId)) {
            options.push({ value: selectedId, label: t('series.deletedAccount') });
        }
        return <SelectField control={control} name={name} label={label} options={options} />;
    }

    if (type === 'transfer') {
        return (
            <ListGroup>
                {renderSelect('accountId', t('series.editor.fromAccount'), accountId)}
                {renderSelect('toAccountId', t('series.editor.toAccount'), toAccountId)}
            </ListGroup>
        );
    }
    return accountId === scope.account?.id ? null : (
        <ListGroup>{renderSelect('accountId', t('series.editor.account'), accountId)}</ListGroup>
    );
}

export default AccountFields;
