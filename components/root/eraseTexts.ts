/** The confirmation for erasing data that is locked or unreadable, and so cannot be described. */
export const ERASE_CONFIRMATION = {
  icon: 'trash-outline',
  title: 'Erase all data?',
  message: 'Every account, month and goal on this phone is deleted for good.',
  confirmLabel: 'Erase all data',
  isDestructive: true,
} as const;

export const STORAGE_ERROR = 'Your phone’s storage is not responding. Close the app and try again.';
