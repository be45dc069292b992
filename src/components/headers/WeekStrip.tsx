import { useAtom, useAtomValue } from 'jotai';
import { memo, type ReactElement, startTransition, useCallback, useOptimistic } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { selectedDateAtom } from '@/atoms/dayAtoms';
import { permitManifestAtom } from '@/atoms/permitAtoms';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import type { IsoDate } from '@/lib/time/isoDate';

import { WeekStripDay } from './WeekStripDay';

/** The date switcher: today and the next six days, each marked with its top score's band. */
export const WeekStrip = memo(function WeekStrip(): ReactElement {
  const dates = useAtomValue(weekDatesAtom);
  const manifest = useAtomValue(permitManifestAtom);
  const [selectedDate, setSelectedDate] = useAtom(selectedDateAtom);
  const [highlightedDate, setHighlightedDate] = useOptimistic(selectedDate);

  // The highlight moves in the next frame, while the day's content renders in the background.
  const handleSelect = useCallback(
    (date: IsoDate) =>
      startTransition(() => {
        setHighlightedDate(date);
        setSelectedDate(date);
      }),
    [setHighlightedDate, setSelectedDate],
  );

  return (
    <TranslucentSurface
      role="tablist"
      aria-label="Day"
      className="w-full min-w-[316px] flex-row self-center rounded-2xl p-[3px]"
    >
      {dates.map((date) => (
        <WeekStripDay
          key={date}
          date={date}
          topScore={manifest?.days[date]?.topScore ?? null}
          isSelected={date === highlightedDate}
          onSelect={handleSelect}
        />
      ))}
    </TranslucentSurface>
  );
});
