import type { ReactNode } from 'react';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';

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
  hero?: ReactNode;
};

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    title: 'Know where to shoot in New York today',
    message: 'The city’s event permits as a ranked shot list, with the light on each street.',
    actionLabel: 'Get started',
    background: <CategoryIllustration category="festival" />,
    hero: <ShotListPreview />,
  },
  {
    title: 'See how far you are from each shoot',
    message: 'Your location is used only to measure distances. It never leaves your phone.',
    actionLabel: 'Use my location',
    permission: 'location',
    background: <DistancePreview />,
  },
  {
    title: 'Wake up to the day’s three best shoots',
    message: 'One brief each morning and, if you like, a reminder the day before a shoot you star.',
    actionLabel: 'Turn on notifications',
    permission: 'notifications',
    background: <CategoryIllustration category="parade" />,
    hero: <BriefPreview />,
  },
];
