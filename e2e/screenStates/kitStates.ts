import { openTab } from '../support/app';
import type { ScreenState } from './screenState';

export const KIT_STATES: ScreenState[] = [
  { name: 'kit', open: (page) => openTab(page, 'Kit') },
  {
    name: 'kit-item',
    open: async (page) => {
      await openTab(page, 'Kit');
      await page.getByRole('button', { name: '28 mm prime' }).click();
    },
  },
];
