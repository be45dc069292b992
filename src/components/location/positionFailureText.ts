import type { PositionFailure } from '@/atoms/locationAtoms';

export type HomePointFailure = PositionFailure | 'approximate';

export const POSITION_FAILURE_TEXT: Record<HomePointFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location is off for Sidelight',
    message: 'Allow it in system settings, or type an address.',
  },
  approximate: {
    title: 'Your position is only approximate',
    message: 'Allow precise location in system settings and try again, or type an address.',
  },
  noFix: {
    title: 'Couldn’t find your position',
    message: 'Check that location services are on and try again outdoors, or type an address.',
  },
};
