import type { Page } from '@playwright/test';

import type { Scenario } from '../support/app';

/** One screen in one state. Each is captured as a screenshot and checked for accessibility. */
export type ScreenState = {
  name: string;
  scenario?: Scenario;
  /** Reaches the state from a launch in `scenario`, and waits until it is on screen. */
  open: (page: Page) => Promise<unknown>;
};
