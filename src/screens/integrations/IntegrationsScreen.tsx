import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ProviderCards } from '../../components/booking/providers/ProviderCards';
import { ChannelChoiceList } from '../../components/integrations/ChannelChoiceList';
import { OfflineBanner, Screen, ScreenHeader, Section } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function IntegrationsScreen({ navigation }: RootScreenProps<'Integrations'>): ReactElement {
  const { t } = useTranslation('integrations');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <OfflineBanner message={t('offline')} />
      <ScrollView contentContainerClassName="gap-6 px-4 pb-6 pt-4">
        <Section label={t('sections.messengers')}>
          <ChannelChoiceList onSelect={(kind) => navigation.navigate('ConnectChannel', { kind })} />
        </Section>
        <Section label={t('sections.booking')}>
          <ProviderCards kind="booking" />
        </Section>
        <Section label={t('sections.crm')}>
          <ProviderCards kind="crm" />
        </Section>
      </ScrollView>
    </Screen>
  );
}
