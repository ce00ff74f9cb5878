import { pressButton } from './userActions';

/** Opens the removal confirmation of `monthName`, such as `March 2026`, through the menu of its History row. */
export async function requestMonthRemoval(monthName: string) {
  await pressButton(`Actions for ${monthName}`);
  await pressButton('Remove month');
}

export async function removeMonth(monthName: string) {
  await requestMonthRemoval(monthName);
  await pressButton('Remove month');
}
