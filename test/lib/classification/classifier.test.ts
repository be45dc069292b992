import { createRowClassifier } from '@/lib/ranking/classifiedPermit';

import { buildPortalRow } from '../../fakes/buildPortalRow';

function classify(eventType, name, fields = {}) {
  return createRowClassifier()(
    buildPortalRow({ event_type: eventType, event_name: name, ...fields }),
  );
}

test.each([
  ['Parade', 'Harbor Day', 'parade'],
  ['Parade', 'Harbor Pride March', 'parade'],
  ['Parade', 'Good Friday Procession', 'ceremony'],
  ['Parade', 'March for Jesus', 'ceremony'],
  ['Parade', 'Tenants March', 'protest'],
  ['Parade', 'Walk for a Cure', 'sport'],
  ['Religious Event', 'San Telmo', 'ceremony'],
  ['Street Festival', 'Harbor Avenue', 'festival'],
  ['Single Block Festival', 'Elm Street Block Party', 'other'],
  ['Stationary Demonstration', 'Clean Water Now', 'protest'],
  ['Shooting Permit', 'Permitted Film Event', 'filmShoot'],
  ['Athletic Race / Tour', 'Harbor Loop', 'sport'],
  ['Farmers Market ', 'Elm Street', 'market'],
  ['Block Party', 'Elm Street Music Festival', 'other'],
  ['Hovercraft Event', 'Harbor Parade', 'other'],
  ['Special Event', 'Harbor Fireworks', 'festival'],
  ['Special Event', 'Winterfest', 'festival'],
  ['Street Event', 'Elm Fest', 'other'],
  ['Special Event', 'Harbor Jazz Festival', 'concert'],
  ['Special Event', 'Birthday Concert for the Harbor', 'concert'],
  ['Special Event', 'Tree Lighting', 'ceremony'],
  ['Special Event', 'Rally Against the Hospital Closure', 'protest'],
  ['Special Event', 'Harbor 10K Fundraiser', 'sport'],
  ['Special Event', 'Holiday Market', 'market'],
  ['Special Event', 'Harbor Drone Show', 'concert'],
  ['Street Event', 'Classic Car Show', 'festival'],
  ['Street Event', 'Back to School Rally', 'other'],
  ['Street Event', 'Premiere at Elm Theater', 'other'],
  ['Special Event', 'Cooking Demonstration', 'other'],
  ['Special Event', 'Memorial Basketball Tournament', 'sport'],
  ['Special Event', 'Kites on the Parade Ground', 'other'],
  ['Special Event', 'Lumina', 'other'],
  [undefined, 'Harbor Concert', 'concert'],
])('lists the %s "%s" as %s', (eventType, name, category) => {
  expect(classify(eventType, name)).toMatchObject({ category, isRoutine: false });
});

test.each([
  ['Sport - Youth', 'Soccer'],
  ['Sport - Adult', 'Softball Festival'],
  ['Production Event', 'Harbor Festival'],
  ['Special Event', 'Celebration'],
  ['Special Event', 'Special Event 2027'],
  ['Special Event', undefined],
  ['Special Event', 'ABC FALL27 Wknd'],
  ['Special Event', 'Family Reunion'],
  ['Special Event', 'Cultural Association Picnic'],
  ['Special Event', 'Wedding Ceremony'],
  ['Special Event', 'Lawn Closure for the Harbor Parade'],
  ['Street Event', 'Concert Load In'],
  ['Special Event', 'Summer Day Camp'],
  ['Special Event', 'Dance Class'],
  ['Street Festival', 'Harbor Fair RAIN DATE'],
  ['Religious Event', 'Food Distribution'],
])('the %s "%s" is routine', (eventType, name) => {
  expect(classify(eventType, name)?.isRoutine).toBe(true);
});

test.each([
  ['Lumina', true],
  ['Lumina Concert', false],
])('"%s" in a picnic area has isRoutine %p', (name, isRoutine) => {
  const fields = { event_location: 'Elm Park: Picnic Area 2' };
  expect(classify('Special Event', name, fields)?.isRoutine).toBe(isRoutine);
});

test.each([
  ['Street Festival', '2027-06-24', false],
  ['Street Festival', '2027-09-13', true],
  ['Religious Event', '2027-06-24', true],
])('a %s from June 13 to %s has isRoutine %p', (eventType, endDate, isRoutine) => {
  expect(classify(eventType, 'San Telmo', { endDate })?.isRoutine).toBe(isRoutine);
});
