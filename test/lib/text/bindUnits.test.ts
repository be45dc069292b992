import { bindUnits } from '@/lib/text/bindUnits';

test('only the space between a number and its unit becomes a no-break space', () => {
  expect(bindUnits('2 h 5 min at 8:12 PM, 3 horses')).toBe(
    '2\u00A0h 5\u00A0min at 8:12\u00A0PM, 3 horses',
  );
});
