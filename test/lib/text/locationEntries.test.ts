import { listLocationEntries } from '@/lib/text/locationEntries';

test('each distinct stretch is listed with edited street names', () => {
  const stretch = 'EAST 44 STREET between MADISON AVENUE and 5 AVENUE';

  expect(listLocationEntries(`${stretch}, ${stretch} ,Bryant Park: Lawn,`)).toEqual([
    'E 44th St between Madison Ave and 5th Ave',
    'Bryant Park: Lawn',
  ]);
});

test('the portal’s question mark for a dash is repaired', () => {
  expect(listLocationEntries('Beach: Bays 14 ? 16')).toEqual(['Beach: Bays 14 – 16']);
});
