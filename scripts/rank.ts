import { rankWeek } from '@/lib/ranking/rankWeek';
import { isValidDate } from '@/lib/time/isValidDate';
import { getEpochMs } from '@/lib/time/newYorkTime';

import { readPortalExport } from './portalExport';

const MORNING_REFRESH_MINUTE = 6 * 60;
const OUTPUT_FIELDS = ['id', 'date', 'sourceId', 'name', 'category', 'score', 'isRoutine'];

async function printRanking([path, firstDate, ...extraArguments]: string[]): Promise<void> {
  if (!path || !firstDate || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s rank -- FILE YYYY-MM-DD');
  }
  if (!isValidDate(firstDate)) throw new Error(`"${firstDate}" is not a valid YYYY-MM-DD date`);

  const { days } = await rankWeek(
    readPortalExport(path),
    getEpochMs(firstDate, MORNING_REFRESH_MINUTE),
  );
  const assignments = days.flatMap((day) => [...day.listed, ...day.routine]);
  console.log(JSON.stringify(assignments, OUTPUT_FIELDS));
}

printRanking(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
