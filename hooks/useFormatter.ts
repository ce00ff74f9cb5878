import { createContext } from 'react';

import type { AmountFormatter } from '@/lib/format/amountFormatter';

import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<AmountFormatter | null>(null);

export function useFormatter(): AmountFormatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
