import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../hooks/useCurrentUser';
import { Banner } from '../ui';

export function ProviderErrorBanner(): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <Banner
      variant="danger"
      icon="alert-circle"
      title={t('providerError.title')}
      message={t('providerError.message')}
      action={
        isOwner
          ? { label: t('providerError.action'), onPress: () => navigation.navigate('Integrations') }
          : undefined
      }
    />
  );
}
