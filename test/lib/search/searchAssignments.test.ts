import { createSearchIndexer, searchAssignments } from '@/lib/search/searchAssignments';

import { buildAssignment } from '../../fakes/buildAssignment';

const entries = [
  buildAssignment({ name: 'St Patricks Parade' }),
  buildAssignment({
    name: 'Café Concert',
    locationText: 'WEST 57 STREET between BROADWAY and EIGHTH AVENUE',
    locationLabel: 'W 57th St, Broadway to Eighth Ave',
  }),
].map(createSearchIndexer());

test.each([
  ['parade', ['St Patricks Parade']],
  ['  PATRICK’S ', ['St Patricks Parade']],
  ['St. Pat', ['St Patricks Parade']],
  ['5th Ave', ['St Patricks Parade']],
  ['fifth avenue', ['St Patricks Parade']],
  ['5t', ['St Patricks Parade']],
  ['8th ave', ['Café Concert']],
  ['cafe', ['Café Concert']],
  ['broadway & w 57', ['Café Concert']],
  ['rade', []],
  ['(.*', []],
])('%j finds %j', (query, expectedNames) => {
  expect(searchAssignments(entries, query).map(({ name }) => name)).toEqual(expectedNames);
});
