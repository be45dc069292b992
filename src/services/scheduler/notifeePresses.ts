import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import type { AlertTarget } from '@/lib/alerts/alert';

import type { Scheduler } from './scheduler';

const targetSchema = z.object({ date: z.iso.date(), assignmentId: z.optional(z.string()) });

/** Must run while the bundle loads: Notifee can report a press before any component mounts. */
export function listenForPresses(): Scheduler['subscribeToPresses'] {
  let activeListener: ((target: AlertTarget) => void) | undefined;
  let unreportedTarget: AlertTarget | undefined;
  let lastPressedId: string | undefined;

  function reportTarget(): void {
    if (!activeListener || !unreportedTarget) return;
    activeListener(unreportedTarget);
    unreportedTarget = undefined;
  }

  function handlePress(notification: Notification | undefined): void {
    // At a cold start, Android reports one press as an event and as the initial notification.
    if (!notification || notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    unreportedTarget = targetSchema.safeParse(notification.data).data;
    reportTarget();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    activeListener = listener;
    reportTarget();
    // This needs an activity, which does not exist while a background task loads the bundle.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification));
    }
    return () => {
      activeListener = undefined;
    };
  };
}
