import { atom } from 'jotai';

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

/** Setting a toast shows it for a few seconds, above every screen. */
export const toastAtom = atom<Toast | null>(null);
