import { createRowParser, MAX_TEXT_LENGTH } from '@/lib/permits/rowParser';

import { buildPortalRow } from '../../fakes/buildPortalRow';

const parseRow = (fields = {}) => createRowParser()(buildPortalRow(fields));

test.each([
  ['2027-06-13', '2027-06-13T16:00:00Z'],
  ['2027-01-13', '2027-01-13T17:00:00Z'],
])('reads noon on %s as New York time', (date, expectedInstant) => {
  expect(parseRow({ date })?.startMs).toBe(Date.parse(expectedInstant));
});

test.each([
  ['at the start', { end: '12:00' }],
  ['before the start', { end: '02:00' }],
  ['absent', { end_date_time: undefined }],
  ['malformed', { end_date_time: 'late' }],
])('an end that is %s is unknown', (_, fields) => {
  expect(parseRow(fields)?.endMs).toBeNull();
});

test.each([
  ['Staten Island', 'StatenIsland'],
  [' STATEN  ISLAND ', 'StatenIsland'],
  ['The Bronx', 'Bronx'],
])('reads the borough "%s"', (text, expectedBorough) => {
  expect(parseRow({ event_borough: text })?.borough).toBe(expectedBorough);
});

test.each(['N/A', 'n/a ', '', undefined])('the closure %p is none', (text) => {
  expect(parseRow({ street_closure_type: text })?.closureType).toBeNull();
});

test('removes the padding of a text', () => {
  expect(parseRow()?.location.text).toBe('5 AVENUE between EAST 44 STREET and EAST 79 STREET');
});

test('lists each facility id once, without the placeholder 0', () => {
  expect(parseRow({ cemsid: '156, 0, 2040, 156,' })?.facilityIds).toEqual(['156', '2040']);
});

test('truncates a text at the limit', () => {
  const permit = parseRow({ event_location: 'x'.repeat(MAX_TEXT_LENGTH + 1) });
  expect(permit?.location.text).toHaveLength(MAX_TEXT_LENGTH);
});

test.each([
  ['no id', { event_id: undefined }],
  ['an object as its id', { event_id: {} }],
  ['no start', { start_date_time: undefined }],
  ['a date that does not exist', { date: '2027-02-30' }],
  ['a time that does not exist', { start: '25:00' }],
  ['no borough', { event_borough: undefined }],
  ['an unknown borough', { event_borough: 'Hoboken' }],
])('rejects a row with %s', (_, fields) => {
  expect(parseRow(fields)).toBeNull();
});

test.each([null, 7, 'row', [[]]])('rejects the row %p', (row) => {
  expect(createRowParser()(row)).toBeNull();
});
