import './formControls.css';

import type { ReactElement } from 'react';

import { ExpandableRows } from '@/components/forms/ExpandableRows';
import { FormRow } from '@/components/forms/FormRow';
import { MINUTE_MS } from '@/lib/time/duration';
import { formatMinuteOfDay } from '@/lib/time/formatTime';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

export function BrowserTimePicker({
  accessibilityLabel,
  minuteOfDay,
  isOpen,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <ExpandableRows isOpen={isOpen}>
      <FormRow icon="clock-outline" label="Send at">
        <input
          type="time"
          aria-label={accessibilityLabel}
          defaultValue={formatMinuteOfDay(minuteOfDay, true)}
          onChange={({ target }) => target.value && onChange(target.valueAsNumber / MINUTE_MS)}
        />
      </FormRow>
    </ExpandableRows>
  );
}
