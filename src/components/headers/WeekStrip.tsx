import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { selectedDateAtom, weekDaysAtom } from '@/atoms/dayAtoms';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';

import { WeekStripDay } from './WeekStripDay';

/** The date switcher: today and the next six days, each marked with its top score's band. */
export function WeekStrip(): ReactElement {
  const days = useAtomValue(weekDaysAtom);
  const [selectedDate, setSelectedDate] = useAtom(selectedDateAtom);
  const [highlightedDate, handleSelect] = useOptimisticValue(selectedDate, setSelectedDate);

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
