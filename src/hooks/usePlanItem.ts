import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useSetAtom } from 'jotai';
import { useSyncExternalStore } from 'react';
import uuid from 'react-native-uuid';

import { type Toast, toastAtom } from '@/atoms/toastAtoms';
import type { Assignment } from '@/lib/permits/assignment';
import { appendNote, findPlanItem, type PlanItem } from '@/lib/plan/planItem';

import { useRuntime } from './useRuntime';

const SAVE_ERROR_MESSAGE = 'Couldn’t update your plan. Your phone may be out of storage.';

type PlanItemControls = {
  planItem: PlanItem | undefined;
  handleTogglePlanned: () => void;
  handleRemove: () => void;
  /** Adds the assignment to the plan if it is not there. Throws when the write fails. */
  saveNote: (note: string) => void;
};

function writeWithRetry(write: () => void, showToast: (toast: Toast) => void): void {
  try {
    write();
  } catch {
    const action = { label: 'Retry', onPress: () => writeWithRetry(write, showToast) };
    showToast({ message: SAVE_ERROR_MESSAGE, action });
  }
}

export function usePlanItem(assignment: Assignment): PlanItemControls {
  const { services, storage } = useRuntime();
  const setToast = useSetAtom(toastAtom);
  const readItem = (): PlanItem | undefined => findPlanItem(storage.plan.read(), assignment);
  const planItem = useSyncExternalStore(storage.plan.subscribe, readItem);

  function saveNote(note: string): void {
    const item = readItem() ?? {
      id: uuid.v4(),
      assignment,
      createdAtMs: services.clock.getNowMs(),
    };
    storage.plan.save({ ...item, note });
  }

  /** The assignment may have been starred again since `item` was removed. */
  function restoreItem(item: PlanItem): void {
    const newItem = readItem();
    storage.plan.save(newItem ? appendNote(newItem, item.note) : item);
  }

  function addItem(): void {
    if (!readItem()) saveNote('');
  }

  function removeItem(): void {
    const item = readItem();
    if (!item) return;

    storage.plan.remove(item.id);
    setToast({
      message: item.note === '' ? 'Removed from plan' : 'Removed from plan, with its note',
      action: { label: 'Undo', onPress: () => writeWithRetry(() => restoreItem(item), setToast) },
    });
  }

  function handleChange(write: () => void): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    writeWithRetry(write, setToast);
  }

  return {
    planItem,
    handleTogglePlanned: () => handleChange(readItem() ? removeItem : addItem),
    handleRemove: () => handleChange(removeItem),
    saveNote,
  };
}
