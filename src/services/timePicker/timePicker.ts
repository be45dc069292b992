export type TimePicker = () => null;
