import { assistantRoutes } from './screens/assistant';
import { authRoutes } from './screens/auth';
import { bookingRoutes } from './screens/booking';
import { customersRoutes } from './screens/customers';
import { followUpsRoutes } from './screens/followUps';
import { integrationsRoutes } from './screens/integrations';
import { onboardingRoutes } from './screens/onboarding';
import { settingsRoutes } from './screens/settings';
import { teamRoutes } from './screens/team';
import { threadRoutes } from './screens/thread';
import type { FeatureRoutes } from './types';

export const featureRoutes: FeatureRoutes[] = [
  assistantRoutes,
  authRoutes,
  bookingRoutes,
  customersRoutes,
  followUpsRoutes,
  integrationsRoutes,
  onboardingRoutes,
  settingsRoutes,
  teamRoutes,
  threadRoutes,
];
