import { useDeferredValue } from 'react';

const INITIAL_ROW_COUNT = 8;

/** Returns only the rows that fill the screen in the first render. React adds the others in the background. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  const isComplete = useDeferredValue(true, rows.length <= INITIAL_ROW_COUNT);
  return isComplete ? rows : rows.slice(0, INITIAL_ROW_COUNT);
}
