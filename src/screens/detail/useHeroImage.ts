import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { isOnlineAtom } from '@/atoms/permitAtoms';
import { useGeocode } from '@/hooks/useGeocode';
import { useRuntime } from '@/hooks/useRuntime';
import type { GeocodeResult, LocationKey } from '@/lib/geo/geocode';
import type { RemoteImage, StreetImagery } from '@/services/imagery/streetImagery';

type HeroCandidate = { kind: 'street' | 'map'; source: RemoteImage };

type HeroImageState = { image: HeroCandidate | undefined; handleImageError: () => void };

/** In order of preference. A failed metadata request counts as no street image. */
async function findCandidates(
  imagery: StreetImagery,
  result: GeocodeResult,
): Promise<HeroCandidate[]> {
  const streetImage = await imagery.findStreetImage(result).catch(() => null);
  const staticMap = imagery.getStaticMap(result);
  return [
    ...(streetImage ? [{ kind: 'street', source: streetImage } as const] : []),
    ...(staticMap ? [{ kind: 'map', source: staticMap } as const] : []),
  ];
}

/** The best remote image that has not failed to load. A reconnection tries them all again. */
export function useHeroImage(location: LocationKey): HeroImageState {
  const { streetImagery } = useRuntime().services;
  const geocode = useGeocode(location);
  const isOnline = useAtomValue(isOnlineAtom);
  const [candidates, setCandidates] = useState<HeroCandidate[]>([]);

  const result = geocode.status === 'ok' ? geocode.result : null;

  useEffect(() => {
    if (!result || !isOnline) return;
    let isCurrent = true;
    void findCandidates(streetImagery, result).then((foundCandidates) => {
      if (isCurrent) setCandidates(foundCandidates);
    });
    return () => {
      isCurrent = false;
    };
  }, [streetImagery, result, isOnline]);

  return {
    image: result ? candidates[0] : undefined,
    handleImageError: () => setCandidates(candidates.slice(1)),
  };
}
