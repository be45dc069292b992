import * as fc from 'fast-check';

import { createRowClassifier } from '@/lib/ranking/classifiedPermit';
import { rankWeek } from '@/lib/ranking/rankWeek';
import { getEpochMs } from '@/lib/time/newYorkTime';

import fixtureRows from '../../../dev/fixtures/permits.json';
import { buildPortalRow } from '../../fakes/buildPortalRow';

fc.configureGlobal({ seed: 20270613 });

const NOW_MS = getEpochMs('2027-06-13', 6 * 60);
const FIELD_NAMES = Object.keys(buildPortalRow());
const TEXT_FIELD_NAMES = FIELD_NAMES.filter((name) => !name.endsWith('_time'));

async function summarizeRanking(rows) {
  const { days } = await rankWeek(rows, NOW_MS);
  return days
    .flatMap((day) => [...day.listed, ...day.routine])
    .map(({ id, category, score, isRoutine, aliasIds }) =>
      [id, category, score, isRoutine, aliasIds].join(),
    );
}

const editTexts = (editText) => (row) => ({
  ...row,
  ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, editText(row[name] ?? '')])),
});

const ROW_EDITS = {
  'upper case': editTexts((text) => text.toUpperCase()),
  'lower case': editTexts((text) => text.toLowerCase()),
  padding: editTexts((text) => `\t ${text.replaceAll(' ', ' \u00a0 ')}\n`),
  accents: editTexts((text) => text.replaceAll('e', 'é').replaceAll('a', 'a\u0300')),
  'missing fields': ({ event_agency, street_closure_type, ...row }) =>
    street_closure_type === 'N/A' ? row : { ...row, street_closure_type },
  'extra fields': (row) => ({ ...row, police_precinct: '13,', geometry: { type: 'Point' } }),
};

test.each(Object.entries(ROW_EDITS))('rows with %s rank like clean rows', async (_, editRow) => {
  const selections = fc.array(fc.boolean(), {
    minLength: fixtureRows.length,
    maxLength: fixtureRows.length,
  });
  await fc.assert(
    fc.asyncProperty(selections, async (isEdited) => {
      const rows = fixtureRows.map((row, index) => (isEdited[index] ? editRow(row) : row));
      expect(await summarizeRanking(rows)).toEqual(await summarizeRanking(fixtureRows));
    }),
    { numRuns: 20 },
  );
});

test('the order of the rows does not change the ranking', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(fixtureRows, { minLength: fixtureRows.length }),
      async (rows) => {
        expect(await summarizeRanking(rows)).toEqual(await summarizeRanking(fixtureRows));
      },
    ),
    { numRuns: 20 },
  );
});

test('arbitrary JSON among the rows does not change the ranking', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), async (values) => {
      expect(await summarizeRanking([...values, ...fixtureRows])).toEqual(
        await summarizeRanking(fixtureRows),
      );
    }),
    { numRuns: 20 },
  );
});

test('any value in any field gives a score from 0 to 100 or no assignment', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(fc.constantFrom(...FIELD_NAMES), fc.jsonValue()),
      async (fields) => {
        const [{ listed, routine }] = (await rankWeek([buildPortalRow(fields)], NOW_MS)).days;
        const scores = [...listed, ...routine].map(({ score }) => score);
        expect(scores.filter((score) => !(score >= 0 && score <= 100))).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});

test('any text gives a name and a location label without padding', async () => {
  const separators = fc.constantFrom(
    ' between ',
    ' and ',
    ':',
    ',',
    ' / ',
    '(',
    ')',
    ' - ',
    '?',
    ' ',
    '5',
  );
  const texts = fc
    .array(fc.oneof(separators, fc.string({ unit: 'grapheme', maxLength: 4 })))
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.property(texts, (text) => {
      const classified = createRowClassifier()(
        buildPortalRow({ event_name: text, event_location: text }),
      );
      expect(classified?.displayName).toMatch(/^\S+( \S+)*$/);
      expect(classified?.locationLabel).toMatch(/^\S+( \S+)*$/);
    }),
    { numRuns: 3_000 },
  );
});
