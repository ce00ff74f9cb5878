const MAX_LISTED_ITEM_COUNT = 4;

/** Returns, for example, `A, B and C`. A long list ends with a count, as in `A, B, C and 5 more`. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  const leadingItems = items.slice(0, Math.min(items.length, MAX_LISTED_ITEM_COUNT) - 1);
  const remainingCount = items.length - leadingItems.length;
  return `${leadingItems.join(', ')} and ${remainingCount === 1 ? items.at(-1) : `${remainingCount} more`}`;
}
