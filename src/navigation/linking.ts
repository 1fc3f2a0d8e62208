import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import { featureRoutes } from './featureRoutes';
import type { FeatureRoutes, RootStackParamList } from './types';

const TAB_PATHS: FeatureRoutes['paths'] = {
  Main: {
    screens: { Tabs: { screens: { Chats: 'chats', Today: 'today', Assistant: 'assistant' } } },
  },
};

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/')],
  // The default cannot be cleared, and drops a link that a slow cold start reports after 150 ms.
  getInitialURL: getLinkingURL,
  config: {
    // Puts the tabs under a screen that a link opened, so that Back has a destination.
    initialRouteName: 'Main',
    screens: featureRoutes.reduce((paths, feature) => ({ ...paths, ...feature.paths }), TAB_PATHS),
  },
};
