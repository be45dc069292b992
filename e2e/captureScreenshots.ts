import { ALL_STATES } from './screenStates/allStates';
import { test } from './support/app';
import { openScreenState } from './support/openScreenState';

const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
/** Added to every state's scenario, such as `portal=http://127.0.0.1:8090` or `fontScale=2`. */
const scenario = Object.fromEntries(new URLSearchParams(process.env.SCREENSHOT_SCENARIO));

const THEME_TRANSITION_MS = 400;

test.use({ viewport: { width, height: width < 360 ? 640 : 844 } });

for (const state of ALL_STATES) {
  test(state.name, async ({ page }) => {
    await openScreenState(page, state, scenario);
    await page.screenshot({ path: `screenshots/${state.name}.light.png` });
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(THEME_TRANSITION_MS);
    await page.screenshot({ path: `screenshots/${state.name}.dark.png` });
  });
}
