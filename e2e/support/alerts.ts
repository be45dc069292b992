import type { Page } from '@playwright/test';

import type { FakeScheduler } from '../../test/fakes/fakeScheduler';

type AppWindow = { services: { scheduler: FakeScheduler } };

/** The pending alerts of one kind, each with its New York time as `2027-06-13 20:00`. */
export function listPendingAlerts(page: Page, kind: string) {
  return page.evaluate(
    (expectedKind) =>
      (window as unknown as AppWindow).services.scheduler
        .listAlerts()
        .filter((alert) => alert.kind === expectedKind)
        .map(({ title, fireAtMs }) => ({
          title,
          time: new Date(fireAtMs)
            .toLocaleString('sv-SE', { timeZone: 'America/New_York' })
            .slice(0, 16),
        })),
    kind,
  );
}

export function pressAlert(page: Page, id: string) {
  return page.evaluate(
    (alertId) => (window as unknown as AppWindow).services.scheduler.pressAlert(alertId),
    id,
  );
}

export function listOpenedSettings(page: Page) {
  return page.evaluate(() => (window as unknown as AppWindow).services.scheduler.openedSettings);
}
