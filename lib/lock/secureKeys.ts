/** The lock's keys in the secure store, which accepts only keys that match `/^[\w.-]+$/`. */
export const SECURE_KEYS = {
  hash: 'tallymoon.pinHash',
  salt: 'tallymoon.pinSalt',
  attempts: 'tallymoon.pinAttempts',
  passcodeReset: 'tallymoon.passcodeReset',
};
