import { useAtom, useAtomValue } from 'jotai';
import { type ReactElement, startTransition, useOptimistic } from 'react';

import { selectedDateAtom, weekDaysAtom } from '@/atoms/dayAtoms';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import type { IsoDate } from '@/lib/time/isoDate';

import { WeekStripDay } from './WeekStripDay';

/** The date switcher: today and the next six days, each marked with its top score's band. */
export function WeekStrip(): ReactElement {
  const days = useAtomValue(weekDaysAtom);
  const [selectedDate, setSelectedDate] = useAtom(selectedDateAtom);
  const [highlightedDate, setHighlightedDate] = useOptimistic(selectedDate);

  // The highlight moves first, as the day's content takes longer than a frame to render.
  function handleSelect(date: IsoDate): void {
    startTransition(() => {
      setHighlightedDate(date);
      setSelectedDate(date);
    });
  }

  return (
    <TranslucentSurface
      role="tablist"
      aria-label="Day"
      className="w-full min-w-[316px] flex-row self-center rounded-2xl p-[3px]"
    >
      {days.map(({ date, topScore }) => (
        <WeekStripDay
          key={date}
          date={date}
          topScore={topScore}
          isSelected={date === highlightedDate}
          onSelect={handleSelect}
        />
      ))}
    </TranslucentSurface>
  );
}
