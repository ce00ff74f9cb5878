import { isCurrencyLabel } from '@/lib/format/currencies';

import type { Row } from './parseRows';

/** The headers that give a column its job. They match the result of `toLabel`. */
const HEADERS = {
  date: /^(date|month|period|as of|datum|monat|mois|fecha|mes)$/,
  year: /^(year|jahr|annee|ano)$/,
  month: /^(month|monat|mois|mes)$/,
  account: /^(accounts?|account ?name|name|konto|compte|cuenta)$/,
  balance: /^((closing|ending|current|account) )?(balance|saldo|kontostand|solde)$/,
  amount: /^(amount|(market |current )?value|betrag|wert|montant|valor)$/,
  group: /^((account )?(kind|type)|category|class|bank|institution|owner)$/,
  currency: /^(currency|wahrung|devise|moneda)$/,
  paidIn: /^paid in$/,
  netIncome: /^net income$/,
  note: /^(notes?|comments?|memo|remarks?|notiz(en)?|kommentar|bemerkung(en)?)$/,
  transaction: /^(payee|merchant|transaction( .*)?)$/,
  description: /^(description|details|verwendungszweck)$/,
};

type HeaderKind = keyof typeof HEADERS;

/** Reduces `text` to lower-case words without accents, punctuation or a final currency: `Total (USD)` is `total`. */
export function toLabel(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\p{L}\d%#]+/gu, ' ')
    .trim()
    .replace(/(?: in)? (\w{3})$/, (suffix, word: string) => (isCurrencyLabel(word) ? '' : suffix));
}

export function isHeader(cell: string, kind: HeaderKind): boolean {
  return HEADERS[kind].test(toLabel(cell));
}

/** Returns -1 if no cell of `row` is a header of `kind`. */
export function findHeaderIndex(row: Row, kind: HeaderKind): number {
  return row.findIndex((cell) => isHeader(cell, kind));
}
