import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { settingsAtom, updateSettingsAtom } from '@/atoms/settingsAtoms';
import { Notice } from '@/components/feedback/Notice';
import { FormGroup } from '@/components/forms/FormGroup';
import { useRuntime } from '@/hooks/useRuntime';

import { DailyNotificationRows } from './DailyNotificationRows';
import type { NotificationAccess } from './useNotificationAccess';

export function NotificationSection({ access }: { access: NotificationAccess }): ReactElement {
  const { scheduler } = useRuntime().services;
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  const isGranted = access.permission === 'granted';

  return (
    <View className="gap-3">
      <FormGroup
        title="Notifications"
        footer="The day’s top three, and a reminder before each starred shoot. Sent on New York time."
      >
        <DailyNotificationRows
          label="Morning brief"
          icon="weather-sunset-up"
          access={access}
          isOn={isGranted && settings.isBriefOn}
          minuteOfDay={settings.briefMinuteOfDay}
          onChange={(isBriefOn) => updateSettings({ isBriefOn })}
          onTimeChange={(briefMinuteOfDay) => updateSettings({ briefMinuteOfDay })}
        />
        <DailyNotificationRows
          label="Day-before reminder"
          icon="bell-outline"
          access={access}
          isOn={isGranted && settings.isReminderOn}
          minuteOfDay={settings.reminderMinuteOfDay}
          onChange={(isReminderOn) => updateSettings({ isReminderOn })}
          onTimeChange={(reminderMinuteOfDay) => updateSettings({ reminderMinuteOfDay })}
        />
      </FormGroup>
      {isGranted && !access.canScheduleExactly && (
        <Notice
          icon="clock-alert-outline"
          title="Notifications may arrive late"
          message="Without alarm access, Android can delay them by an hour or more."
          action={{ label: 'Allow', onPress: scheduler.openExactAlarmSettings }}
        />
      )}
    </View>
  );
}
