import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { Touchable } from '@/components/buttons/Touchable';
import { ExpandableRows } from '@/components/forms/ExpandableRows';
import { FormRow } from '@/components/forms/FormRow';
import type { SwitchRowProps } from '@/components/forms/SwitchRow';
import { TimeText } from '@/components/text/TimeText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRuntime } from '@/hooks/useRuntime';
import { formatMinuteOfDay } from '@/lib/time/formatTime';

import { NotificationSwitchRow } from './NotificationSwitchRow';
import type { NotificationAccess } from './useNotificationAccess';

type DailyNotificationRowsProps = Omit<SwitchRowProps, 'accessory'> & {
  access: NotificationAccess;
  minuteOfDay: number;
  onTimeChange: (minuteOfDay: number) => void;
};

/** A notification's switch and its time, which gets a row of its own when the text is large. */
export function DailyNotificationRows({
  minuteOfDay,
  onTimeChange,
  onChange,
  ...rowProps
}: DailyNotificationRowsProps): ReactElement {
  const { TimePicker } = useRuntime().services;
  const is24Hour = useAtomValue(is24HourAtom);
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { label, isOn } = rowProps;

  function handleChange(isNowOn: boolean): void {
    setIsPickerOpen(false);
    onChange(isNowOn);
  }

  const timeButton = (
    <Touchable
      accessibilityLabel={`${label} time, ${formatMinuteOfDay(minuteOfDay, is24Hour)}`}
      aria-expanded={isPickerOpen}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
      className="justify-center"
    >
      <View className={`rounded-lg px-2 py-1.5 ${isPickerOpen ? 'bg-accent-soft' : 'bg-page'}`}>
        <TimeText minuteOfDay={minuteOfDay} />
      </View>
    </Touchable>
  );

  return (
    <>
      <NotificationSwitchRow
        {...rowProps}
        accessory={isOn && !isLargeText && timeButton}
        onChange={handleChange}
      />
      <ExpandableRows isOpen={isOn && isLargeText}>
        <FormRow label="Time" icon="clock-outline">
          {timeButton}
        </FormRow>
      </ExpandableRows>
      <TimePicker
        accessibilityLabel={`Set ${label} time`}
        minuteOfDay={minuteOfDay}
        isOpen={isOn && isPickerOpen}
        onChange={onTimeChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
