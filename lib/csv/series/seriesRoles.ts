import { toLabel } from '@/lib/csv/rows/labels';

import type { Series, SeriesRole } from './series';

const QUALIFIER =
  '(monthly|month|yearly|annual|total|net|gross|adjusted|average|avg|ytd|mom|yoy|worth|per|this|amount)';
/** These also occur in account names, such as `Growth fund`, so they count only alone or with qualifiers. */
const METRIC_WORD =
  '(saving|saved|growth|returns?|profit|interest|dividends?|income|salary|pay|take home( pay)?|expenses?|spending|spent|goal|target|average|ytd|mom|yoy)';

/** The first match wins, so that `Net worth change` is not the total. */
const ROLE_LABELS: [SeriesRole, RegExp][] = [
  ['metric', /^(|#|id|no|nr|row|index|year|month|day|week|quarter|age|jahr|in|out|opening( balance)?)$/],
  ['metric', /^(change|diff|difference|increase|percent|percentage)\b|^%|δ|[^\d ] ?%|anderung|differenz/],
  ['metric', /\b(changes?|chg|diff|difference|delta|increase|gains?|loss|percent|percentage|pct|ratio)$/],
  [
    'metric',
    /\b(rate|apr|apy|limit|paid in|contributions?|cost basis|price|units|number|sparrate|sparquote)$/,
  ],
  ['metric', new RegExp(`^(${QUALIFIER} )*${METRIC_WORD}( ${QUALIFIER})*$`)],
  ['metric', /^(monthly|net|average) savings$|^savings (per|this) month$/],
  ['total', /^((grand )?totals?( balance| value| wealth)?|sum|net|nw|net (assets|total)|wealth)$/],
  ['total', /^((total|my|our) )?net ?worth$|^(summe|gesamt|(gesamt|netto)?vermogen|patrimoine|patrimonio)$/],
  ['account', /^total (stock|bond|market|world|international)\b/],
  ['subtotal', /^(sub ?)?total\b|\b(sub)?total$|net ?worth|^(summe|gesamt)|\bgesamt$/],
];

export function findRoleByName(name: string): SeriesRole {
  const label = toLabel(name);
  // A name without letters or digits, such as an emoji, has an empty label but is not a missing header.
  if (label === '' && /[^-+/±∆$\s]/.test(name)) return 'account';
  return ROLE_LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'account';
}

/** Returns the series that holds the file's own net worth. An earlier `Total` may only close a section. */
export function findFileTotal(allSeries: Series[]): Series | undefined {
  const totals = allSeries.filter(({ role }) => role === 'total');
  return totals.filter(({ name }) => /net/i.test(name)).at(-1) ?? totals.at(-1);
}
