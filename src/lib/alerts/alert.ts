import type { IsoDate } from '@/lib/time/isoDate';

export type AlertKind = 'brief' | 'reminder' | 'high';

/** What a press opens: the assignment's Detail, or the day's list without an `assignmentId`. */
export type AlertTarget = { date: IsoDate; assignmentId?: string };

/** One local notification. `title` and `body` are plain text. */
export type Alert = {
  /** Names the kind and the subject, never the time, so a change of time replaces the alert. */
  id: string;
  /** The ids that the alert had before a refresh merged its permit into another. */
  aliasIds: string[];
  kind: AlertKind;
  fireAtMs: number;
  title: string;
  body: string;
  target: AlertTarget;
};

/** The record of an alert that was handed to the OS. */
export type ScheduledAlert = {
  id: string;
  fireAtMs: number;
  /** Differs whenever the OS's copy has to be replaced. */
  fingerprint: string;
};
