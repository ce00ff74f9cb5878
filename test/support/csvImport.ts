import { randomUUID } from 'node:crypto';

import { createImportPlan } from '@/lib/csv/merge/createImportPlan';
import { createImportPreview } from '@/lib/csv/merge/createImportPreview';
import { parseBalanceCsv } from '@/lib/csv/parseBalanceCsv';

/** Parses a text or a list of lines in January 2027, with the last day of the month as the reference day. */
export function parseCsv(lines, options = {}) {
  return parseBalanceCsv([lines].flat().join('\n'), { currentMonth: '2027-01', referenceDay: 0, ...options });
}

export function parseFile(lines, options = {}) {
  const result = parseCsv(lines, options);
  if (!result.ok) throw new Error(`Expected a valid file; got "${result.error}"`);
  return result;
}

/** Returns `field` of each included series, by name. */
export function parseIncluded(lines, field = 'amounts', options = {}) {
  const includedSeries = parseFile(lines, options).series.filter(({ isIncluded }) => isIncluded);
  return Object.fromEntries(includedSeries.map((series) => [series.name, series[field]]));
}

/** Previews an import. `answers` overrides the default choices by series name. */
export function previewImport(ledger, lines, { answers = {}, ...planOverrides } = {}) {
  const plan = createImportPlan(parseFile(lines), ledger);
  const choices = plan.choices.map((choice) => ({ ...choice, ...answers[choice.series.name] }));
  const source = { createId: randomUUID, timestamp: '2027-01-08T10:00:00.000Z' };
  return createImportPreview(ledger, { ...plan, choices, ...planOverrides }, source);
}
