// The two counts limit what the user adds. A sync or a restore can exceed them.
export const MAX_ACCOUNT_COUNT = 50;
export const MAX_SERIES_COUNT = 2000;

/** The size of a full cloud copy. Its base64 is a third larger than a backup of the same records. */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export const MAX_NAME_LENGTH = 40;
export const MAX_INTERVAL_COUNT = 52;
export const MAX_DAY_INTERVAL_COUNT = 365;
export const MAX_PAYMENT_COUNT = 999;
export const MAX_GROWTH_RATE_PCT = 20;
export const MAX_YEARLY_INCREASE_PCT = 20;
export const MAX_INTEREST_RATE_PCT = 100;

/** The largest amount, 999,999,999.99, in thousandths: the smallest minor unit of any currency. */
export const MAX_AMOUNT_THOUSANDTHS = 999_999_999_990;
