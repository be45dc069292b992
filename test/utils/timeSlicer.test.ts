import { createTimeSlicer } from '@/utils/timeSlicer';

/** Maps three items that each take `itemMs`, and logs when a timer that was already due runs. */
async function logSteps(itemMs) {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const steps = [];
  const timeoutId = setTimeout(() => steps.push('timer'), 0);
  await createTimeSlicer().mapItems([1, 2, 3], (item) => {
    nowMs += itemMs;
    steps.push(item);
  });
  clearTimeout(timeoutId);
  return steps;
}

test('work that fits in one slice does not yield', async () => {
  expect(await logSteps(1)).toEqual([1, 2, 3]);
});

test('longer work yields to the event loop', async () => {
  expect(await logSteps(6)).toEqual([1, 2, 'timer', 3]);
});
