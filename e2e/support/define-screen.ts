import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { captureScreen, emulateDevice, emulateFontScale } from './capture-screen';
import { openApp } from './open-app';
import { test } from './test';

const ANIMATION_TIMEOUT_MS = 500;

async function listSeriousViolations(page) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Every rule still runs, but axe builds no selectors for the nodes that pass.
    .options({ resultTypes: ['violations'] })
    .exclude('[data-testid="developer-menu"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Declares one state of one screen. `options` go to `openApp`, and `prepare(page)` reaches the
 * state. `npm run screenshots` captures it; `npm run test:e2e` scans it with axe. Console errors
 * that match `options.expectedConsoleError` are allowed.
 */
export function defineScreen(name, options, prepare?) {
  test(name, async ({ page, expectedConsoleErrors }, testInfo) => {
    if (options.expectedConsoleError) expectedConsoleErrors.push(options.expectedConsoleError);
    await emulateFontScale(page);
    // An open app applies new insets later, which can move a control in the middle of a click.
    await emulateDevice(page);
    await openApp(page, options);
    await prepare?.(page);

    if (testInfo.project.name === 'screenshots') await captureScreen(page, name);
    else expect(await listSeriousViolations(page)).toEqual([]);
  });
}
