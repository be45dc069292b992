import { getCompassPoint, getStreetSideName } from '@/lib/geo/compass';
import { formatTime } from '@/lib/time/formatTime';
import { containsInstant, type TimeSpan } from '@/lib/time/timeSpan';

import type { LightTimes } from './lightTimes';
import type { StreetLight, SunPosition } from './streetLight';

export type StreetLightText = { title: string; sentence: string };

/** "45° up", or "on the horizon" below half a degree. */
function formatSunHeight({ altitudeDeg }: SunPosition): string {
  return altitudeDeg < 0.5 ? 'on the horizon' : `${Math.round(altitudeDeg)}° up`;
}

/** States direction only: without building heights, direct sun cannot be promised. */
export function describeStreetLight(
  streetLight: StreetLight,
  epochMs: number,
  light: LightTimes,
  is24Hour: boolean,
): StreetLightText {
  const { sun } = streetLight;
  const time = formatTime(epochMs, is24Hour);
  const sunDirection = getCompassPoint(sun.azimuthDeg);
  const position = `At ${time} the sun is ${formatSunHeight(sun)} in the ${sunDirection}.`;

  switch (streetLight.kind) {
    case 'night': {
      const transition =
        epochMs < light.sunriseMs
          ? `Sunrise is at ${formatTime(light.sunriseMs, is24Hour)}`
          : `Sunset was at ${formatTime(light.sunsetMs, is24Hour)}`;
      return {
        title: 'The sun is down',
        sentence: `At ${time} the sun is below the horizon. ${transition}.`,
      };
    }
    case 'sunOnly':
      return {
        title: `Sun in the ${sunDirection}`,
        sentence: `${position} Face ${getCompassPoint(sun.azimuthDeg + 180)} to have it behind you.`,
      };
    case 'along':
      return {
        title: 'The sun is in line with the street',
        sentence: `${position} Face it for backlight, or turn around for front light.`,
      };
    case 'across': {
      const facingSide = getStreetSideName(streetLight.sidewalkAzimuthDeg);
      const oppositeSide = getStreetSideName(streetLight.sidewalkAzimuthDeg + 180);
      return {
        title: `The ${facingSide} sidewalk faces the sun`,
        sentence: `${position} Stand on the ${oppositeSide} side to shoot away from it.`,
      };
    }
  }
}

/** Names the alignments within `span`, or else those outside it. */
export function describeAlignments(
  alignments: number[],
  span: TimeSpan,
  streetName: string,
  is24Hour: boolean,
): string {
  if (alignments.length === 0) return `The sun doesn’t line up with ${streetName} on this day.`;

  const containedAlignments = alignments.filter((epochMs) => containsInstant(span, epochMs));
  const isContained = containedAlignments.length > 0;
  const times = (isContained ? containedAlignments : alignments)
    .map((epochMs) => formatTime(epochMs, is24Hour))
    .join(' and ');
  return `The sun lines up with ${streetName} at ${times}${isContained ? '' : ', outside the event'}.`;
}
