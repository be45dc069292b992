import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { getCalendars } from 'expo-localization';
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import type { Alert } from '@/lib/alerts/alert';
import { HOUR_MS } from '@/lib/time/duration';
import { createNotifeeScheduler } from '@/services/scheduler/notifeeScheduler';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

// Only the native module is replaced, so Notifee's own validation runs on every call.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    addListener: () => {},
    removeListeners: () => {},
  };
  return jest.requireActual('@notifee/react-native');
});

const isAndroid = Platform.OS === 'android';
const nativeModule = NativeModules.NotifeeApiModule;

const alert: Alert = {
  id: 'reminder:1_2027-06-14',
  aliasIds: [],
  kind: 'reminder',
  fireAtMs: Date.now() + HOUR_MS,
  title: 'Tomorrow: <b>R&B</b> Fest',
  body: 'f/8 & be there\nISO <400',
  target: { date: '2027-06-14', assignmentId: '1_2027-06-14' },
};
const notification = { id: alert.id, data: alert.target };

function setSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  const getSettings = async () => ({ authorizationStatus, android: { alarm }, ios: {} });
  nativeModule.getNotificationSettings = getSettings;
  nativeModule.requestPermission = getSettings;
}

async function scheduleAlert() {
  await createNotifeeScheduler().schedule(alert);
  const [nativeNotification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { nativeNotification, trigger };
}

function emitPress(pressedNotification: object) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: pressedNotification },
  });
}

beforeEach(() => {
  let hasChannels = false;
  setSettings(AuthorizationStatus.AUTHORIZED);
  Object.assign(nativeModule, {
    createChannels: jest.fn(async () => (hasChannels = true)),
    isChannelCreated: async () => hasChannels,
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    openNotificationSettings: jest.fn(async () => {}),
  });
});

test('schedules at the instant, with the id and the target', async () => {
  const { nativeNotification, trigger } = await scheduleAlert();

  expect(nativeNotification).toMatchObject(notification);
  expect(trigger).toMatchObject({ timestamp: alert.fireAtMs });
});

test('markup in the text stays text', async () => {
  expect((await scheduleAlert()).nativeNotification).toMatchObject(
    isAndroid
      ? {
          title: 'Tomorrow: &lt;b&gt;R&amp;B&lt;/b&gt; Fest',
          body: 'f/8 &amp; be there<br>ISO &lt;400',
          android: { style: { text: 'f/8 &amp; be there<br>ISO &lt;400' } },
        }
      : { title: alert.title, body: alert.body },
  );
});

test('the permission is undetermined before the first request and denied after a refusal', async () => {
  const scheduler = createNotifeeScheduler();
  setSettings(isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);
  expect(await scheduler.getPermission()).toBe('undetermined');

  setSettings(AuthorizationStatus.DENIED);
  expect(await scheduler.requestPermission()).toBe('denied');
  expect(await createNotifeeScheduler().getPermission()).toBe('denied');
});

test('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await createNotifeeScheduler().openPermissionSettings();

  expect(isAndroid ? nativeModule.openNotificationSettings : openSettings).toHaveBeenCalled();
});

test('a press before the subscription is reported once', () => {
  const scheduler = createNotifeeScheduler();
  const listener = jest.fn();
  emitPress(notification);
  scheduler.subscribeToPresses(listener)();
  scheduler.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[alert.target]]);
});

test('a press in the background is reported', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const listener = jest.fn();
  createNotifeeScheduler().subscribeToPresses(listener);
  await onBackgroundEvent.mock.lastCall![0]({ type: EventType.PRESS, detail: { notification } });

  expect(listener.mock.calls).toEqual([[alert.target]]);
});

test('a press without a valid target is ignored', () => {
  const listener = jest.fn();
  createNotifeeScheduler().subscribeToPresses(listener);
  emitPress({ id: 'other', data: { date: 'tomorrow' } });

  expect(listener).not.toHaveBeenCalled();
});

if (isAndroid) {
  test('a notification has a created channel, the icon and a press action', async () => {
    const { nativeNotification } = await scheduleAlert();

    expect(nativeModule.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: 'reminder' }),
    );
    expect(nativeNotification.android).toMatchObject({
      channelId: 'reminder',
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('the alarm setting %i gives the alarm type %i', async (alarm, expectedType) => {
    setSettings(AuthorizationStatus.AUTHORIZED, alarm);
    expect((await scheduleAlert()).trigger.alarmManager).toEqual({ type: expectedType });
  });

  test('the validity key changes with the exact-alarm permission', async () => {
    const scheduler = createNotifeeScheduler();
    const firstKey = await scheduler.getValidityKey();
    expect(await scheduler.getValidityKey()).toBe(firstKey);

    setSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);
    expect(await scheduler.getValidityKey()).not.toBe(firstKey);
  });

  test.each([false, true])(
    'a cold start reports one press (with an event: %s)',
    async (hasEvent) => {
      nativeModule.getInitialNotification = async () => ({ notification });
      const scheduler = createNotifeeScheduler();
      const listener = jest.fn();
      if (hasEvent) emitPress(notification);
      scheduler.subscribeToPresses(listener);
      await new Promise((resolve) => setTimeout(resolve, 0));

      expect(listener.mock.calls).toEqual([[alert.target]]);
    },
  );
} else {
  test('the validity key changes with the time zone', async () => {
    const scheduler = createNotifeeScheduler();
    (getCalendars as jest.Mock)
      .mockReturnValueOnce([{ timeZone: 'Europe/Paris' }])
      .mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

    expect(await scheduler.getValidityKey()).not.toBe(await scheduler.getValidityKey());
  });
}
