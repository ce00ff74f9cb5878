import { toLabel } from '@/lib/csv/rows/labels';
import { isCurrencyLabel } from '@/lib/format/currencies';

import type { Series, SeriesRole } from './series';

const QUALIFIER = `(${[
  'monthly|months?|yearly|years?|annual|ytd|mom|yoy|per|this|last|\\d+ ?(months?|mo|m)',
  'total|net|gross|adjusted|average|avg|rolling|moving|cumulative|worth|amount',
].join('|')})`;
/** These also occur in account names, such as `Growth fund`, so they count only alone or with qualifiers. */
const METRIC_WORD = `(${[
  'saving|saved|surplus|growth|returns?|profit|interest|dividends?|goal|target|average|avg|ytd|mom|yoy',
  'income|salary|wages?|bonus|pay|take home( pay)?|expenses?|spending|spent|rent',
].join('|')})`;
const PLUS_MINUS = /\+ ?\/ ?[-−]|±/;

/** The first match wins, so that `Net worth change` is not the total. */
const ROLE_LABELS: [SeriesRole, RegExp][] = [
  ['metric', /^(|#|id|no|nr|row|index|year|month|day|week|quarter|age|jahr|in|out|opening( balance)?)$/],
  ['metric', /^(change|diff|difference|increase|percent|percentage)\b|^%|δ|[^\d ] ?%|anderung|differenz/],
  ['metric', /\b(changes?|chg|diff|difference|delta|increase|gains?|loss|percent|percentage|pct|ratio)$/],
  [
    'metric',
    /\b(rate|apr|apy|limit|paid in|contributions?|cost basis|price|units|number|sparrate|sparquote)$/,
  ],
  [
    'metric',
    /^vs\b|\b(vs|since|from) (last|prev\w*|prior|start)\b|\b(gains?|growth|saved) since\b|^up down$/,
  ],
  ['metric', /\b(variance|variation|movement|evolution|progress|cash ?flow|runway)$|^(years|months) to\b/],
  ['metric', /\b(score|fico|projected|projection|forecast)\b|(einkommen|gehalt|ausgaben|zuwachs)$/],
  ['metric', new RegExp(`^(${QUALIFIER} )*${METRIC_WORD}( ${QUALIFIER})*$`)],
  ['metric', /^(monthly|net|average) savings$|\b(per|this) month$/],
  ['total', /^((grand )?totals?( balance| value| wealth)?|sum|net|nw|wealth)$/],
  ['total', /^(net|overall|combined) (assets|total|position|value|balance|wealth)$|^overall$/],
  ['total', /^((total|my|our) )?net ?worth$|^(summe|gesamt|(gesamt|netto)?vermogen|patrimoine|patrimonio)$/],
  ['account', /^total (stock|bond|market|world|international)\b/],
  ['subtotal', /^(sub ?)?total\b|\b(sub)?total$|net ?worth|^(summe|gesamt)|\bgesamt$/],
];

export function findRoleByName(name: string): SeriesRole {
  if (PLUS_MINUS.test(name) || isCurrencyPair(name)) return 'metric';
  const label = toLabel(name);
  // A name without letters or digits, such as an emoji, has an empty label but is not a missing header.
  if (label === '' && /[^-+/±∆$\s]/.test(name)) return 'account';
  return ROLE_LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'account';
}

/** Returns true for the header of an exchange rate, such as `EUR/USD`. */
function isCurrencyPair(name: string): boolean {
  const parts = name.split('/').map((part) => part.trim());
  return parts.length === 2 && parts.every(isCurrencyLabel);
}

/** Returns the series that holds the file's own net worth. An earlier `Total` may only close a section. */
export function findFileTotal(allSeries: Series[]): Series | undefined {
  const totals = allSeries.filter(({ role }) => role === 'total');
  return totals.filter(({ name }) => /net/i.test(name)).at(-1) ?? totals.at(-1);
}
