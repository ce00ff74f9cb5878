import { sum } from 'd3-array';

import { toLabel } from '@/lib/csv/rows/labels';
import { isLiability } from '@/lib/domain/account';
import type { AccountKind, Cents } from '@/lib/domain/schema';

import { sumAmounts, type Series } from './series';

/** The first match wins, so that `Car loan` is a debt and `House savings` is not property. */
const KIND_LABELS: [AccountKind, RegExp][] = [
  ['checking', /\b(checking|chequing|current account|(debit|prepaid|gift)(card)?|offset)\b|giro/],
  ['checking', /\bowed (by|to (me|us))\b/],
  ['debt', /\b(loans?|mortgages?|debts?|liabilit\w+|heloc|hecs|owed?|owing|line of credit|overdraft)\b/],
  ['debt', /\b((car|auto|student) financ\w+|lease$|tax(es)? due|payable|klarna|afterpay|affirm)\b/],
  ['debt', /darlehen|hypothek|kredit\b|schulden|\b(pret|dettes?|hipoteca|prestamo|deudas?)\b/],
  ['investment', /\b(pensions?|retirement|ira|roth|sipp|rrsp|tsp|thrift savings)\b|40[13] ?[kb]\b|rothira/],
  ['savings', /\b(savings?|saver|emergency|rainy day|hysa|deposit|cash isa|money market|cds?)\b/],
  ['savings', /\b(house|home|car|holiday|vacation|travel|wedding|sinking) fund\b/],
  ['savings', /tagesgeld|festgeld|rucklage|spar(buch|konto)|livret|epargne|ahorro/],
  ['credit_card', /cards?\b|\b(visa|amex|american express|discover|cc|credit$|tarjeta)\b|kreditkarte/],
  [
    'investment',
    /\b(invest\w*|broker\w*|funds?|stocks?|shares|bonds?|etfs?|portfolio|crypto|bitcoin|depot)\b/,
  ],
  ['investment', /\b(457|529|isa|tfsa|super|vanguard|fidelity|schwab|robinhood)\b/],
  ['property', /\b(property|house|home|condo|apartment|flat|real estate|car|vehicle|haus|wohnung)\b/],
  ['checking', /\bcash\b/],
];

/** Guesses from the name, the group and the signs. The result always allows every one of `amounts`. */
export function guessAccountKind(name: string, group: string, amounts: Cents[]): AccountKind {
  const groupKind = findKind(group);
  const nameKind = findKind(name) ?? groupKind;
  const isOwed =
    (nameKind && isLiability(nameKind)) ||
    groupKind === 'debt' ||
    (sum(amounts) < 0 && nameKind !== 'checking');
  const hasNegativeAmount = amounts.some((amount) => amount < 0);
  if (!isOwed) return hasNegativeAmount ? 'checking' : (nameKind ?? 'checking');

  const hasBothSigns = hasNegativeAmount && amounts.some((amount) => amount > 0);
  return hasBothSigns || nameKind === 'credit_card' ? 'credit_card' : 'debt';
}

/** Corrects the kind in a file with signed amounts, where a positive `Loan` is money that was lent. */
export function correctKindBySign(series: Series): Series {
  return isLiability(series.kind) && sumAmounts(series) > 0 ? { ...series, kind: 'checking' } : series;
}

function findKind(text: string): AccountKind | undefined {
  const label = toLabel(text);
  return KIND_LABELS.find(([, pattern]) => pattern.test(label))?.[0];
}
