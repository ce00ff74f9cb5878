import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Ledger } from '@/lib/domain/schema';

import { storeLedger } from './storeLedger';
import { test } from './test';

const SETTLE_DURATION_MS = 400;

/**
 * Declares a screen state: `url` on a scenario or on `ledger`, then the steps in `reachState`. The
 * `accessibility` project checks it with axe.
 * The other projects write its screenshot to `screenshots/<project>/<name>.png`.
 */
export function defineState(
  name: string,
  url: string,
  reachState?: (page: Page) => Promise<unknown>,
  ledger?: Ledger,
) {
  test(name, async ({ page }, { project }) => {
    await emulateSafeArea(page);
    if (ledger) await storeLedger(page, ledger);
    await page.goto(url);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await reachState?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);

    if (project.name === 'accessibility') expect(await findSeriousViolations(page)).toEqual([]);
    else await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}

/** Reserves the status bar and the home bar of a phone with the viewport's height. */
async function emulateSafeArea(page: Page) {
  const insets = Number(page.viewportSize()?.height) > 700 ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
}
