export function NativeTimePicker(): null {
  return null;
}
