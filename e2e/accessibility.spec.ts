import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ALL_STATES } from './screenStates/allStates';
import { test } from './support/app';
import { openScreenState } from './support/openScreenState';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role=${role}]`)
  .concat('input:not([type=checkbox])', 'textarea')
  .join();

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`),
    MIN_TARGET_SIZE,
  );
}

for (const state of ALL_STATES) {
  test(`${state.name} is accessible in light and dark`, async ({ page }) => {
    await openScreenState(page, state);
    expect.soft(await listSmallTargets(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    expect.soft(await listSeriousViolations(page)).toEqual([]);
  });
}
