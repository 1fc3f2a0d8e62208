import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  PathConfigMap,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import type { AssistantParamList } from './screens/assistant';
import type { AuthParamList } from './screens/auth';
import type { BookingParamList } from './screens/booking';
import type { CustomersParamList } from './screens/customers';
import type { FollowUpsParamList } from './screens/followUps';
import type { IntegrationsParamList } from './screens/integrations';
import type { OnboardingParamList } from './screens/onboarding';
import type { SettingsParamList } from './screens/settings';
import type { TeamParamList } from './screens/team';
import type { ThreadParamList } from './screens/thread';

export type TabParamList = {
  Chats: undefined;
  Today: { date?: string } | undefined;
  Assistant: { tab?: 'behaviour' | 'faqs' | 'test' } | undefined;
};

export type DrawerParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type RootStackParamList = {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
} & AssistantParamList &
  AuthParamList &
  BookingParamList &
  CustomersParamList &
  FollowUpsParamList &
  IntegrationsParamList &
  OnboardingParamList &
  SettingsParamList &
  TeamParamList &
  ThreadParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

/** What one feature adds to the root stack. A screen exists only for the users of its group. */
export interface FeatureRoutes {
  /** The deep link path of each route. */
  paths: PathConfigMap<RootStackParamList>;
  signedOutScreens?: ReactElement;
  onboardingScreens?: ReactElement;
  memberScreens?: ReactElement;
  ownerScreens?: ReactElement;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation() through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
