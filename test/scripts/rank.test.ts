import { spawnSync } from 'node:child_process';

const FIXTURE_PATH = 'dev/fixtures/permits.json';

function runRank(...commandArguments) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/rank.ts', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('prints the week as one JSON array in display order', () => {
  expect(JSON.parse(runRank(FIXTURE_PATH, '2027-06-13').stdout)[0]).toEqual({
    id: '700101_2027-06-13',
    date: '2027-06-13',
    sourceId: '700101',
    name: 'Five Boroughs Heritage Parade',
    category: 'parade',
    score: 96,
    isRoutine: false,
  });
});

test.each([
  [[], 'Usage: npm run -s rank'],
  [['absent.json', '2027-06-13'], 'Cannot read absent.json as JSON: ENOENT'],
  [['jest.config.js', '2027-06-13'], 'Cannot read jest.config.js as JSON: Unexpected token'],
  [['package.json', '2027-06-13'], 'package.json must contain a JSON array'],
  [[FIXTURE_PATH, '2027-02-30'], '"2027-02-30" is not a valid YYYY-MM-DD date'],
])('the arguments %p fail with "%s"', (commandArguments, expectedMessage) => {
  expect(runRank(...commandArguments)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
