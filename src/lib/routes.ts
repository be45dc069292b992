import type { NavigatorScreenParams } from '@react-navigation/native';

import type { KitItemId } from './kit/kitItems';
import type { IsoDate } from './time/isoDate';

export type AssignmentRouteParams = { id: string; date: IsoDate };

export type TabParamList = {
  Today: undefined;
  Map: undefined;
  Plan: undefined;
  Kit: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Detail: AssignmentRouteParams;
  Share: AssignmentRouteParams;
  KitItem: { id: KitItemId };
  Paywall: undefined;
  About: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
