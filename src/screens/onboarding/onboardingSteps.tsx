import type { ReactNode } from 'react';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import { SkyGradient } from '@/components/surfaces/SkyGradient';

import { BriefPreview } from './BriefPreview';
import { DistancePreview } from './DistancePreview';
import { ShotListPreview } from './ShotListPreview';
import type { OnboardingPermission } from './useRequestPermission';

export type OnboardingStep = {
  title: string;
  message: string;
  actionLabel: string;
  /** What the action requests. A step with a permission can be skipped. */
  permission?: OnboardingPermission;
  background: ReactNode;
  hero: ReactNode;
};

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    title: 'Know where to shoot in New York today',
    message:
      'Every morning, the city’s event permits become a ranked shot list, with the light on each street.',
    actionLabel: 'Get started',
    background: <CategoryIllustration category="parade" />,
    hero: <ShotListPreview />,
  },
  {
    title: 'See how far away each shoot is',
    message: 'Your location is used only to measure distances. It never leaves your phone.',
    actionLabel: 'Use my location',
    permission: 'location',
    background: <SkyGradient />,
    hero: <DistancePreview />,
  },
  {
    title: 'Wake up to the day’s top three',
    message: 'One brief each morning and, if you like, a reminder the day before a shoot you star.',
    actionLabel: 'Turn on notifications',
    permission: 'notifications',
    background: <CategoryIllustration category="festival" />,
    hero: <BriefPreview />,
  },
];
