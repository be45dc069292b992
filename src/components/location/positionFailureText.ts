import type { PositionFailure } from '@/atoms/locationAtoms';

export const POSITION_FAILURE_TEXT: Record<PositionFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location is off for Sidelight',
    message: 'Allow it in system settings, or type an address.',
  },
  noFix: {
    title: 'Couldn’t find your position',
    message: 'Check that location services are on and try again outdoors, or type an address.',
  },
};
