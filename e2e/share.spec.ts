import { expect, type Page } from '@playwright/test';

import { test } from './support/app';
import { openShare } from './support/plan';

const CAPTION = 'A & B #nyc 100% "gold" שלום 📷';

function getCard(page: Page) {
  return page.getByRole('img', { name: /^Share card, / });
}

function getCaptionField(page: Page) {
  return page.getByRole('textbox', { name: 'Caption' });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function listShareTargets(page: Page) {
  return page.evaluate('services.sharing.shares.map((share) => share.target)');
}

test('the card has the name, score, time, borough, golden hour and caption', async ({ page }) => {
  await openShare(page);
  await getCaptionField(page).fill(CAPTION);

  for (const text of [
    'Harbor Day Parade',
    '93',
    '12:00 PM – 3:00 PM · Manhattan',
    /Golden hour 7:4\d PM – 8:2\d PM/,
    CAPTION,
  ]) {
    await expect(getCard(page)).toContainText(text);
  }
});

test('a caption stops at 120 characters', async ({ page }) => {
  await openShare(page);
  await getCaptionField(page).fill('a'.repeat(119));
  await page.keyboard.type('bcd');

  await expect(getCaptionField(page)).toHaveValue(`${'a'.repeat(119)}b`);
});

test('the widest name and caption fit on the card', async ({ page }) => {
  await openShare(page, { event_name: `W${'w'.repeat(99)}` });
  await getCaptionField(page).fill('W'.repeat(120));

  const overflows = await getCard(page).evaluate((card) => [
    card.scrollWidth - card.clientWidth,
    card.scrollHeight - card.clientHeight,
  ]);
  expect(overflows).toEqual([0, 0]);
});

test('a caption survives closing the screen', async ({ page }) => {
  await openShare(page);
  await getCaptionField(page).fill(CAPTION);
  await getButton(page, 'Close').click();
  await expect(getCard(page)).toBeHidden();
  await getButton(page, 'Share card').click();

  await expect(getCaptionField(page)).toHaveValue(CAPTION);
});

test('a double tap opens one sheet', async ({ page }) => {
  await openShare(page);
  await getButton(page, 'Share').dblclick();
  await expect(getButton(page, 'Share')).toBeEnabled();

  await expect.poll(() => listShareTargets(page)).toEqual(['sheet']);
});

test('the card goes straight to Instagram', async ({ page }) => {
  await openShare(page);
  await getButton(page, 'Instagram').click();

  await expect.poll(() => listShareTargets(page)).toEqual(['instagram']);
});

test('the sheet opens when Instagram does not', async ({ page }) => {
  await openShare(page, {}, { instagram: 'error' });
  await getButton(page, 'Instagram').click();

  await expect.poll(() => listShareTargets(page)).toEqual(['sheet']);
});

test('without Instagram only the sheet is offered', async ({ page }) => {
  await openShare(page, {}, { instagram: 'missing' });

  await expect(getButton(page, 'Share')).toBeVisible();
  await expect(getButton(page, 'Instagram')).toBeHidden();
});

for (const { scenario, message } of [
  { scenario: 'instagram=denied', message: 'Photos access is off' },
  { scenario: 'share=error', message: 'Couldn’t share the card' },
]) {
  test(`"${message}" keeps the caption`, async ({ page }) => {
    await openShare(page, {}, Object.fromEntries(new URLSearchParams(scenario)));
    await getCaptionField(page).fill(CAPTION);
    await getButton(page, 'Instagram').click();

    await expect(page.getByText(message)).toBeVisible();
    await expect(getCaptionField(page)).toHaveValue(CAPTION);
  });
}
