import { openAppStorage } from '@/storage/appStorage';
import { STORAGE_KEYS } from '@/storage/storageKeys';

import { createMemoryStore } from '../fakes/memoryStore';
// The data of an installed app. A format change adds a migration and never edits this file.
import sample from './samples/version1.json';

const SAVED_AT_MS = Date.parse('2027-06-13T07:02-04:00');
const EMPTY_DAY = { listedCount: 0, routineCount: 0, topScore: null };

const PARADE = {
  id: '1_2027-06-13',
  sourceId: '1',
  aliasIds: ['2_2027-06-13'],
  date: '2027-06-13',
  name: 'Harbor Day Parade',
  category: 'parade',
  score: 93,
  scoreParts: { base: 60, closure: 15, duration: 3, rarity: 15 },
  isRoutine: false,
  eventType: 'Parade',
  agency: 'Police Department',
  borough: 'Manhattan' as const,
  locationText: '5 AVENUE between EAST 44 STREET and EAST 79 STREET',
  locationLabel: '5th Ave, E 44th St to E 79th St',
  facilityIds: [],
  closureType: 'Full Street Closure',
  relatedPermits: [],
  startMs: Date.parse('2027-06-13T12:00-04:00'),
  endMs: Date.parse('2027-06-13T15:00-04:00'),
};

const FESTIVAL = {
  id: '4_2027-06-14',
  name: 'Lantern Festival',
  score: 83,
  borough: 'Queens' as const,
  locationText: 'Location to be announced',
  startMs: Date.parse('2027-06-14T18:00-04:00'),
  endMs: Date.parse('2027-06-14T21:00-04:00'),
};

function openSample() {
  return openAppStorage(createMemoryStore(sample));
}

test.each(Object.values(STORAGE_KEYS))('the sample has the key "%s"', (storageKey) => {
  expect(Object.keys(sample).filter((key) => key.startsWith(storageKey))).not.toEqual([]);
});

test('the manifest opens', () => {
  expect(openSample().permits.manifest.read()).toMatchObject({
    fetchedAtMs: SAVED_AT_MS,
    skippedRowCount: 1,
    days: {
      '2027-06-13': { listedCount: 1, routineCount: 1, topScore: 93 },
      '2027-06-14': { listedCount: 1, routineCount: 0, topScore: 83 },
      '2027-06-19': EMPTY_DAY,
    },
  });
});

test('the cached week opens with no corrupt list', async () => {
  const { permits } = openSample();
  const dates = Object.keys(permits.manifest.read()!.days);

  expect(dates.flatMap(permits.readListed)).toEqual([PARADE, expect.objectContaining(FESTIVAL)]);
  expect(dates.flatMap(permits.readRoutine)).toMatchObject([
    { name: 'Softball – Adults', isRoutine: true, facilityIds: ['4021'], closureType: null },
  ]);
  // A corrupt list is reported in a microtask.
  await Promise.resolve();
  expect(permits.manifest.read()!.hasCorruptList).toBeUndefined();
});

test('the name history opens', () => {
  expect(openSample().permits.nameHistory.read()).toEqual({
    pastRuns: [['kite parade', 20_981, 20_981]],
    upcomingStarts: [
      ['harbor day parade', 20_982],
      ['softball adults', 20_982],
      ['lantern festival', 20_983],
    ],
  });
});

test('the geocodes open', () => {
  const { geocodes } = openSample();

  expect(geocodes.read(PARADE)).toEqual({
    status: 'ok',
    result: {
      lat: 40.7655,
      lon: -73.9718,
      paths: [
        [
          [-73.9797, 40.7547],
          [-73.9637, 40.7766],
        ],
      ],
      bearingDeg: 29,
      streetName: '5th Ave',
    },
  });
  expect(geocodes.read(FESTIVAL)).toEqual({ status: 'failed', failedAtMs: SAVED_AT_MS });
  expect(geocodes.completedFetchMs.read()).toBe(SAVED_AT_MS);
});

test('the plan opens with its note', () => {
  expect(openSample().plan.read()).toMatchObject([
    {
      note: 'Café steps, 35 mm 📷\nArrive early',
      createdAtMs: SAVED_AT_MS,
      assignment: FESTIVAL,
      starredPermit: { id: FESTIVAL.id, startMs: FESTIVAL.startMs, endMs: FESTIVAL.endMs },
    },
  ]);
});

test('the settings open, none of them at its default', () => {
  expect(openSample().settings.read()).toEqual({
    hasCompletedOnboarding: true,
    isBriefOn: false,
    briefMinuteOfDay: 6 * 60 + 30,
    isReminderOn: true,
    reminderMinuteOfDay: 21 * 60,
    homePoint: {
      lat: 40.7069,
      lon: -74.0113,
      source: 'address',
      label: '11 Wall St, Manhattan 10005',
    },
    alertRadiusKm: 12,
    isHighAlertOn: false,
    alertLeadMinutes: 30,
    isSavingFilters: true,
    savedFilters: { impact: '70+', categories: ['parade'], boroughs: ['Queens'] },
  });
});

test('the entitlement opens with its receipt', () => {
  expect(openSample().entitlement.read()).toEqual({
    pro: true,
    productId: 'sidelight.pro.monthly',
    expiresAtMs: 1_815_512_520_000,
    checkedAtMs: SAVED_AT_MS,
    receipt: 'dev:sidelight.pro.monthly:1815512520000',
  });
});

test('the scheduled alerts open', () => {
  expect(openSample().scheduledAlerts.read()).toEqual([
    {
      id: 'reminder:4_2027-06-14',
      fireAtMs: Date.parse('2027-06-13T21:00-04:00'),
      fingerprint: expect.stringContaining('Tomorrow: Lantern Festival'),
    },
  ]);
});
