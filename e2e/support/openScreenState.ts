import type { Page } from '@playwright/test';

import type { ScreenState } from '../screenStates/screenState';
import { launchApp, type Scenario } from './app';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ANIMATION_SETTLE_MS = 900;

/** Opens a state on a phone with a notch and a home bar, and lets its animations end. */
export async function openScreenState(page: Page, state: ScreenState, scenario: Scenario = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await launchApp(page, { ...scenario, ...state.scenario });
  await state.open(page);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}
