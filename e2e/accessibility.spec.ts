import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ALL_STATES } from './screenStates/allStates';
import { test } from './support/app';
import { openScreenState } from './support/openScreenState';

const MIN_TARGET_SIZE = 44;
const LABEL_RULE_ID = 'label-content-name-mismatch';
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role=${role}]`)
  .concat('input:not([type=checkbox])', 'textarea')
  .join();

async function findSeriousViolations(builder: AxeBuilder) {
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ ruleId: id, ...node })));
}

/** axe reads only the unclipped lines of a row at a list's edge, so its label is checked in view. */
async function hasLabelMismatchInView(page: Page, selector: string) {
  await page.locator(selector).evaluate((control) => control.scrollIntoView({ block: 'nearest' }));
  const builder = new AxeBuilder({ page }).include(selector).withRules(LABEL_RULE_ID);
  return (await findSeriousViolations(builder)).length > 0;
}

async function listSeriousViolations(page: Page) {
  const builder = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  const descriptions = [];
  for (const { ruleId, target, failureSummary, html } of await findSeriousViolations(builder)) {
    if (ruleId === LABEL_RULE_ID && !(await hasLabelMismatchInView(page, String(target)))) continue;
    descriptions.push(`${ruleId}: ${failureSummary} ${html.slice(0, 300)}`);
  }
  return descriptions;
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
