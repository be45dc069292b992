import { useAtom, useAtomValue } from 'jotai';
import { memo, type ReactElement, useEffect, useState } from 'react';

import { weekDatesAtom } from '@/atoms/clockAtoms';
import { selectedDateAtom } from '@/atoms/dayAtoms';
import { permitManifestAtom } from '@/atoms/permitAtoms';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import type { IsoDate } from '@/lib/time/isoDate';
import { runAfterNextFrame } from '@/utils/runAfterNextFrame';

import { WeekStripDay } from './WeekStripDay';

/** The date switcher: today and the next six days, each marked with its top score's band. */
export const WeekStrip = memo(function WeekStrip(): ReactElement {
  const dates = useAtomValue(weekDatesAtom);
  const manifest = useAtomValue(permitManifestAtom);
  const [selectedDate, setSelectedDate] = useAtom(selectedDateAtom);
  const [pressedDate, setPressedDate] = useState<IsoDate | null>(null);

  // The highlight moves first, as the day's content takes longer than a frame to render.
  useEffect(() => {
    if (pressedDate === null) return;
    return runAfterNextFrame(() => {
      setSelectedDate(pressedDate);
      setPressedDate(null);
    });
  }, [pressedDate, setSelectedDate]);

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
          isSelected={date === (pressedDate ?? selectedDate)}
          onSelect={setPressedDate}
        />
      ))}
    </TranslucentSurface>
  );
});
