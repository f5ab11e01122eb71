import UpdateBalanceSheet from '../balance/UpdateBalanceSheet';

export const SCREENS = {};
export const SHEETS = { UpdateBalance: UpdateBalanceSheet };
