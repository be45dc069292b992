import { startTransition, useOptimistic } from 'react';

/**
 * A control's value and its setter. The control shows a new value in the next frame, while
 * `onChange` renders the dependent content in a transition.
 */
export function useOptimisticValue<Value>(
  value: Value,
  onChange: (newValue: Value) => void,
): [Value, (newValue: Value) => void] {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChange(newValue: Value): void {
    startTransition(() => {
      setOptimisticValue(newValue);
      onChange(newValue);
    });
  }

  return [optimisticValue, handleChange];
}
