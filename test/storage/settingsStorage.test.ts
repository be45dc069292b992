import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createSettingsStorage } from '@/storage/settingsStorage';

import { createMemoryStore } from '../fakes/memoryStore';

test('a corrupt setting takes its default and the others keep their values', () => {
  const settings = JSON.stringify({ alertRadiusKm: 400, isReminderOn: true });

  expect(createSettingsStorage(createMemoryStore({ settings })).read()).toEqual({
    ...DEFAULT_SETTINGS,
    isReminderOn: true,
  });
});
