import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { getEpochMs, getMinuteOfDay, NEW_YORK_ZONE } from '@/lib/time/newYorkTime';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

import { ExpandableRows } from './ExpandableRows';

/** The picker edits an instant. Any date without a DST transition has every time of day. */
const REFERENCE_DATE = '2027-01-15';

function toPickerValue(minuteOfDay: number): Date {
  return new Date(getEpochMs(REFERENCE_DATE, minuteOfDay));
}

function TimeDialog({ minuteOfDay, isOpen, onChange, onClose }: TimePickerProps): null {
  const is24Hour = useAtomValue(is24HourAtom);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerValue(minuteOfDay),
      timeZoneName: NEW_YORK_ZONE,
      is24Hour,
      onValueChange(_event, time) {
        onChange(getMinuteOfDay(time.getTime()));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function TimeWheel({
  accessibilityLabel,
  minuteOfDay,
  isOpen,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <ExpandableRows isOpen={isOpen}>
      <View className="items-center border-t-hairline border-separator">
        <DateTimePicker
          accessibilityLabel={accessibilityLabel}
          mode="time"
          display="spinner"
          value={toPickerValue(minuteOfDay)}
          timeZoneName={NEW_YORK_ZONE}
          onValueChange={(_event, time) => onChange(getMinuteOfDay(time.getTime()))}
        />
      </View>
    </ExpandableRows>
  );
}

/** Android's clock dialog, or iOS's wheel in a row that animates open. */
export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeWheel {...props} />;
}
