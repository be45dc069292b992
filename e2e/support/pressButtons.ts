import type { Page } from '@playwright/test';

export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).click();
}
