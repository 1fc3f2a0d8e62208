import type { ReactElement } from 'react';

import { zChannelKind } from '../../api/generated/zod.gen';
import { ChannelConnectGuide } from '../../components/integrations/ChannelConnectGuide';
import { OfflineBanner, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

/** A deep link can carry any text as `kind`. */
const kindSchema = zChannelKind.catch('telegram_bot');

export function ConnectChannelScreen({
  navigation,
  route,
}: RootScreenProps<'ConnectChannel'>): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <OfflineBanner />
      <ChannelConnectGuide
        kind={kindSchema.parse(route.params.kind)}
        onDone={() => navigation.goBack()}
      />
    </Screen>
  );
}
