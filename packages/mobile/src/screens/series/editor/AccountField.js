import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createAccountOption } from '../../../components/createAccountOption';
import SelectField from '../../../components/fields/SelectField';

/** A row that picks one of `accounts`. A transfer can also name an account that was deleted. */
function AccountField({ control, name, label, accounts }) {
    const { t } = useTranslation();
    const accountId = useWatch({ control, name });
    const isDeleted = accountId !== null && !accounts.some(({ id }) => id === accountId);
    const options = accounts
        .map(createAccountOption)
        .concat(isDeleted ? { value: accountId, label: t('series.deletedAccount') } : []);
    return <SelectField control={control} name={name} label={label} options={options} />;
}

export default AccountField;
