import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../ui';
import { GuideLayout, OpenLinkButton } from './GuideLayout';
import { WhatsAppCredentialsForm, type WhatsAppGuideProps } from './WhatsAppCredentialsForm';

const PRICING_URL = 'https://business.whatsapp.com/products/platform-pricing';

export function WhatsAppGuide(props: WhatsAppGuideProps): ReactElement {
  const { t } = useTranslation(['integrations', 'common']);
  const [hasReadConditions, setHasReadConditions] = useState(false);
  if (hasReadConditions) return <WhatsAppCredentialsForm {...props} />;

  return (
    <GuideLayout
      kind="whatsapp"
      title={t('whatsapp.title')}
      description={t('whatsapp.description')}
      action={{ label: t('common:actions.continue'), onPress: () => setHasReadConditions(true) }}
    >
      <View className="gap-3">
        <Notice
          icon="phone-portrait-outline"
          title={t('whatsapp.numberNotice.title')}
          message={t('whatsapp.numberNotice.message')}
        />
        <Notice
          variant="neutral"
          icon="card-outline"
          title={t('whatsapp.priceNotice.title')}
          message={t('whatsapp.priceNotice.message')}
        >
          <OpenLinkButton label={t('whatsapp.priceNotice.link')} url={PRICING_URL} />
        </Notice>
        <Notice
          variant="neutral"
          icon="lock-closed-outline"
          title={t('whatsapp.pinNotice.title')}
          message={t('whatsapp.pinNotice.message')}
        />
      </View>
    </GuideLayout>
  );
}
