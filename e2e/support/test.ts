import { test as baseTest, expect, type Page } from '@playwright/test';

/** Fixes the date at 8 January 2027, and returns the list that collects console errors and outside requests. */
export async function preparePage(page: Page, baseURL: string) {
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(String(error.stack)));
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Request to ${url}`);
  });
  await page.clock.setSystemTime(new Date(2027, 0, 8, 10));
  return problems;
}

/** A test that fails on any console error or outside request. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = await preparePage(page, String(baseURL));
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
