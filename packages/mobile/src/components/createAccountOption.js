import AccountAvatar from './AccountAvatar';

/** Returns the option of an OptionDialog or a SelectField that stands for `account`. */
export function createAccountOption(account) {
    return { value: account.id, label: account.name, leading: <AccountAvatar account={account} /> };
}
