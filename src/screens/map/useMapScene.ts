import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';

import { selectedDateAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { dayMapContentAtom } from '@/atoms/mapAtoms';
import { type Bounds, computeBounds, NEIGHBORHOOD_SPAN_DEG } from '@/lib/geo/bounds';
import type { DayMapContent } from '@/lib/geo/mapPins';

type Scene = { content: DayMapContent; fitKey: string; bounds: Bounds };

type MapScene = Pick<Scene, 'content' | 'bounds'> & { moveCamera: (bounds: Bounds) => void };

/** Fitting every pin would shrink the city for one far-off, low-scoring permit. */
const FITTED_PIN_COUNT = 8;

function fitPins({ pins }: DayMapContent): Bounds {
  return computeBounds(pins.slice(0, FITTED_PIN_COUNT), NEIGHBORHOOD_SPAN_DEG);
}

/**
 * What the map shows. The camera fits the best pins when the day or the filters change and when the
 * day's pins arrive; later results and refreshes leave it where the user put it.
 */
export function useMapScene(): MapScene {
  const isFocused = useIsFocused();
  const content = useAtomValue(dayMapContentAtom);
  const date = useAtomValue(selectedDateAtom);
  const filters = useAtomValue(filtersAtom);

  const hasPins = content.pins.length > 0;
  const isMostlyMapped = content.pins.length > content.pendingCount;
  const fitKey = JSON.stringify([date, filters, hasPins, isMostlyMapped]);
  const [scene, setScene] = useState<Scene>(() => ({ content, fitKey, bounds: fitPins(content) }));

  // A hidden map keeps its content, so that changing the day on Today redraws no markers.
  if (isFocused && content !== scene.content) {
    const shouldFit = fitKey !== scene.fitKey && hasPins;
    setScene({ content, fitKey, bounds: shouldFit ? fitPins(content) : scene.bounds });
  }

  const moveCamera = useCallback((bounds: Bounds) => {
    setScene((current) => ({ ...current, bounds }));
  }, []);

  return { content: scene.content, bounds: scene.bounds, moveCamera };
}
