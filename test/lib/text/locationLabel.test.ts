import { createLocationLabeler } from '@/lib/text/locationLabel';

test.each([
  ['EAST 44 STREET between 5 AVENUE and MADISON AVENUE', 'E 44th St, 5th Ave to Madison Ave'],
  ['5th Avenue between 44th and 79th Street', '5th Ave, 44th to 79th St'],
  [
    'WEST END AVENUE between WEST 111 STREET and WEST 122 STREET',
    'West End Ave, W 111th St to W 122nd St',
  ],
  ['AVENUE C between ST MARKS PLACE and SIXTH AVENUE', 'Avenue C, St Marks Pl to 6th Ave'],
  [
    'ELM ROAD between 1 STREET and 2 STREET, ELM ROAD between 2 STREET and 3 STREET',
    'Elm Rd, 1st St to 3rd St',
  ],
  ['ELM ROAD between 1 STREET and 2 STREET, ELM ROAD between 8 STREET and 9 STREET', 'Elm Rd'],
  ['1697 BROADWAY', '1697 Broadway'],
  ['Elm Park: Elm Park', 'Elm Park'],
  ['Elm Park: Elm Park - Whole Park', 'Elm Park'],
  ['Elm Park: North Meadow-Softball-09', 'Elm Park, North Meadow Softball 9'],
  ['Elm Park: Softball-03 ,Elm Park: Softball-04', 'Elm Park'],
  ['Elm Park: Lawn ,Oak Park: Lawn', 'Elm Park and 1 more'],
  ['Elm Park (BOOKED BY QUEENS): Bays 14 ? 16', 'Elm Park, Bays 14–16'],
  ['Elm Park / Oak Park: Lawn', 'Elm Park, Lawn'],
  ['Elm Plaza: Elm Plaza ELM STREET between 1 AVENUE and 2 AVENUE', 'Elm Plaza'],
  ['Location to be announced', 'Location to be announced'],
  ['', 'Location not given'],
])('labels "%s" as "%s"', (text, expectedLabel) => {
  expect(createLocationLabeler()(text)).toBe(expectedLabel);
});

test('names a route by its main street and not by its formation block', () => {
  const text = [
    'EAST 44 STREET between MADISON AVENUE and 5 AVENUE',
    '5 AVENUE between EAST 44 STREET and EAST 79 STREET',
    'EAST 79 STREET between 5 AVENUE and PARK AVENUE',
  ].join(', ');
  expect(createLocationLabeler()(text)).toBe('5th Ave and 2 more streets');
});
