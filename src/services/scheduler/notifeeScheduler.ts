import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { getCalendars } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { Alert, AlertKind } from '@/lib/alerts/alert';
import type { PermissionStatus } from '@/lib/permissionStatus';
import { THEME_COLORS } from '@/lib/theme/colors';

import { listenForPresses } from './notifeePresses';
import type { Scheduler } from './scheduler';

/** Android fixes a channel's importance and sound when the channel is first created. */
const CHANNELS: (AndroidChannel & { id: AlertKind })[] = [
  { id: 'brief', name: 'Morning brief', importance: AndroidImportance.DEFAULT, sound: 'default' },
  {
    id: 'reminder',
    name: 'Day-before reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  {
    id: 'high',
    name: 'High-priority alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
];

/** Notifee parses the text of an Android notification as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildNotification({ id, kind, title, body, target }: Alert): Notification {
  if (Platform.OS !== 'android') {
    return { id, title, body, data: target, ios: { sound: 'default', threadId: kind } };
  }
  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    data: target,
    android: {
      channelId: kind,
      smallIcon: 'notification_icon',
      color: THEME_COLORS.light.accent,
      style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
      // Without this action a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before the first request, which is what creates the channels.
  return (await notifee.isChannelCreated('brief')) ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
  await notifee.createChannels(CHANNELS);
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  return getPermission();
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function schedule(alert: Alert): Promise<void> {
  await notifee.createChannels(CHANNELS);
  // Without the permission, Notifee drops an exact alarm and reports no error.
  const alarmType = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(buildNotification(alert), {
    type: TriggerType.TIMESTAMP,
    timestamp: alert.fireAtMs,
    alarmManager: { type: alarmType },
  });
}

export function createNotifeeScheduler(): Scheduler {
  const launchedAtMs = Date.now();

  async function getValidityKey(): Promise<string> {
    // Notifee stores an iOS trigger as a wall-clock time in the device's zone.
    if (Platform.OS !== 'android') return String(getCalendars()[0].timeZone);
    // A force stop or a revoked permission deletes Android's alarms, yet Notifee still lists them.
    return `${launchedAtMs}:${await canScheduleExactly()}`;
  }

  return {
    getPermission,
    requestPermission,
    openPermissionSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule,
    cancel: (ids) => notifee.cancelTriggerNotifications(ids),
    pending: () => notifee.getTriggerNotificationIds(),
    getValidityKey,
    subscribeToPresses: listenForPresses(),
  };
}
