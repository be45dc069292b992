import { formatEventName } from '@/lib/text/displayName';

test.each([
  ['119TH ANNUAL DAY OF THE HARBOR PARADE', '119th Annual Day of the Harbor Parade'],
  ["ST. BRENDAN'S NYC 5K", "St. Brendan's NYC 5K"],
  ['MCCARREN BBQ', 'McCarren BBQ'],
  ['FÊTE DE LA MUSIQUE', 'Fête de La Musique'],
  ['east 9th street block party', 'East 9th Street Block Party'],
  ['gAME dAY', 'Game Day'],
  ['HarborStage with the BRIC DJs', 'HarborStage with the BRIC DJs'],
  ['FREE Harbor CONCERT', 'Free Harbor Concert'],
  ['Dance: the finale', 'Dance: The Finale'],
  ['Boardwalk Salsa AMPLIFED SOUND', 'Boardwalk Salsa'],
  ['No Amplified Sound', 'No Amplified Sound'],
  ['Event Name: Bandshell Concert (150)', 'Bandshell Concert'],
  ['2027.06.13: Forest Restoration', 'Forest Restoration'],
  ['Harbor Day Parade, Inc.', 'Harbor Day Parade'],
  ['Speed Series: May 20, June 3', 'Speed Series'],
  ['Harbor - July 4 Fireworks', 'Harbor – July 4 Fireworks'],
  ['Football ? Children?s League', "Football – Children's League"],
  ['MUTS-Elm Park', 'Movies Under the Stars – Elm Park'],
  ['(150)', '(150)'],
])('edits "%s" to "%s"', (name, expectedName) => {
  expect(formatEventName(name)).toBe(expectedName);
});
