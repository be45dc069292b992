import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { selectedDateAtom } from '@/atoms/dayAtoms';
import { permitManifestAtom } from '@/atoms/permitAtoms';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';

import { WeekStripDay } from './WeekStripDay';

/** The date switcher: today and the next six days, each marked with its top score's band. */
export function WeekStrip(): ReactElement {
  const dates = useAtomValue(weekDatesAtom);
  const manifest = useAtomValue(permitManifestAtom);
  const [selectedDate, setSelectedDate] = useAtom(selectedDateAtom);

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
          isSelected={date === selectedDate}
          onSelect={setSelectedDate}
        />
      ))}
    </TranslucentSurface>
  );
}
