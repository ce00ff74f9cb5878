/** How each account kind is presented. */
export const ACCOUNT_KINDS = {
  checking: { label: 'Checking', description: 'Everyday money and cash', icon: 'wallet-outline' },
  savings: { label: 'Savings', description: 'Money you have put aside', icon: 'shield-checkmark-outline' },
  investment: { label: 'Investment', description: 'Funds, shares or a pension', icon: 'trending-up-outline' },
  property: { label: 'Property', description: 'A home or something else of value', icon: 'home-outline' },
  credit_card: { label: 'Credit card', description: 'What you owe on a card', icon: 'card-outline' },
  debt: { label: 'Debt', description: 'A loan or a mortgage', icon: 'document-text-outline' },
  total: {
    label: 'Single total',
    description: 'All you have, minus all you owe',
    icon: 'calculator-outline',
  },
} as const;

/** The kinds that the user can give an account. A total is never created in an account form. */
export const SELECTABLE_ACCOUNT_KINDS = [
  'checking',
  'savings',
  'investment',
  'property',
  'credit_card',
  'debt',
] as const;

export const TOTAL_ACCOUNT_NAME = 'Total';
