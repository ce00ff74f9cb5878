export const SECURE_STORE_ERROR =
  'Your phone’s secure storage did not respond. Nothing was changed. Try again.';
