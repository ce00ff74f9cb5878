export const MAX_ACCOUNT_COUNT = 100;
export const MAX_GOAL_COUNT = 100;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_AMOUNT_CENTS = 999_999_999_999_99;
export const MIN_MONTH = '1970-01';
export const MAX_PICKED_FILE_BYTES = 10_000_000;

/** Android writes a stored value over 2 MB but cannot read it back. */
export const MAX_STORED_STATE_BYTES = 1_800_000;

/** What fits in `MAX_STORED_STATE_BYTES`, in the user's words. */
export const APPROXIMATE_BALANCE_LIMIT = 'about 20,000 balances';
