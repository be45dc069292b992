import type { ComponentType } from 'react';

export type TimePickerProps = {
  accessibilityLabel: string;
  minuteOfDay: number;
  isOpen: boolean;
  onChange: (minuteOfDay: number) => void;
  /** Called when a picker that is a dialog closes itself. */
  onClose: () => void;
};

/** Stands in a `FormGroup`, below the row whose time it edits. */
export type TimePicker = ComponentType<TimePickerProps>;
