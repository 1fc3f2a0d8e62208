import type { ChannelKind, MessageTemplate } from '../../api/generated';
import { ConnectChannelScreen } from '../../screens/integrations/ConnectChannelScreen';
import { IntegrationsScreen } from '../../screens/integrations/IntegrationsScreen';
import { SendTemplateScreen } from '../../screens/integrations/SendTemplateScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type IntegrationsParamList = {
  Integrations: undefined;
  ConnectChannel: { kind: ChannelKind };
  SendTemplate: { chatId: string; template: MessageTemplate };
};

export const integrationsRoutes: FeatureRoutes = {
  paths: { Integrations: 'integrations', ConnectChannel: 'integrations/connect/:kind' },
  memberScreens: (
    <Stack.Screen
      name="SendTemplate"
      component={SendTemplateScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
  ),
  ownerScreens: (
    <>
      <Stack.Screen name="Integrations" component={IntegrationsScreen} />
      <Stack.Screen name="ConnectChannel" component={ConnectChannelScreen} />
    </>
  ),
};
