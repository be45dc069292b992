import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { deviceCalendar } from '@/services/calendar/deviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const createEvent = createEventInCalendarAsync as jest.Mock;
const requestPermission = requestCalendarPermissionsAsync as jest.Mock;
const isIos = Platform.OS === 'ios';
const TEXT_FIELDS = { title: 'R&B #1', location: '5th Ave', notes: '100%\n"live"' };
const EVENT = {
  ...TEXT_FIELDS,
  startMs: Date.parse('2027-06-13T12:00-04:00'),
  endMs: Date.parse('2027-06-13T15:00-04:00'),
};

function setSystemVersion(iosVersion: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? iosVersion : 34);
}

beforeEach(() => {
  setSystemVersion('17.0');
  createEvent.mockReset().mockResolvedValue({ action: 'done', id: null });
  requestPermission.mockReset();
});

test('the sheet gets the text unchanged and dates in the New York zone', async () => {
  await deviceCalendar.addEvent(EVENT);

  expect(createEvent).toHaveBeenCalledWith(
    {
      ...TEXT_FIELDS,
      startDate: new Date('2027-06-13T16:00Z'),
      endDate: new Date('2027-06-13T19:00Z'),
      timeZone: 'America/New_York',
    },
    { startNewActivityTask: false },
  );
});

test('no permission is requested on a current system', async () => {
  await deviceCalendar.addEvent(EVENT);

  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('the action %s gives the outcome %s', async (action, expectedOutcome) => {
  createEvent.mockResolvedValue({ action, id: null });

  expect(await deviceCalendar.addEvent(EVENT)).toBe(expectedOutcome);
});

test.each([true, false])('only iOS 16 depends on the permission (granted: %s)', async (granted) => {
  setSystemVersion('16.4');
  requestPermission.mockResolvedValue({ granted });

  expect(await deviceCalendar.addEvent(EVENT)).toBe(isIos && !granted ? 'denied' : 'closed');
});
