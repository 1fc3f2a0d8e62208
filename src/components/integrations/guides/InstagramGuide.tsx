import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import { useInstagramLogin } from '../../../hooks/integrations/useInstagramLogin';
import { GuideStep, Notice } from '../../ui';
import { GuideLayout, OpenLinkButton, type GuideProps } from './GuideLayout';

const PROFESSIONAL_ACCOUNT_URL =
  'https://www.instagram.com/accounts/convert_to_professional_account/';

export function InstagramGuide({ onSubmitted }: GuideProps): ReactElement {
  const { t } = useTranslation('integrations');
  const login = useInstagramLogin();

  function startLogin(): void {
    login.mutate(undefined, { onSuccess: (channel) => channel && onSubmitted(channel) });
  }

  return (
    <GuideLayout
      kind="instagram"
      title={t('instagram.title')}
      description={t('instagram.description')}
      errorMessage={login.error ? getErrorMessage(login.error) : undefined}
      action={{
        label: t('instagram.action'),
        icon: 'logo-instagram',
        isLoading: login.isPending,
        onPress: startLogin,
      }}
    >
      <GuideStep
        number={1}
        title={t('instagram.account.title')}
        description={t('instagram.account.description')}
      >
        <OpenLinkButton label={t('instagram.account.link')} url={PROFESSIONAL_ACCOUNT_URL} />
      </GuideStep>
      <GuideStep
        number={2}
        title={t('instagram.signIn.title')}
        description={t('instagram.signIn.description')}
      />
      <GuideStep
        number={3}
        title={t('instagram.allow.title')}
        description={t('instagram.allow.description')}
      />
      {login.data === null && (
        <Notice
          isAnnounced
          variant="neutral"
          icon="information-circle-outline"
          title={t('instagram.cancelled')}
        />
      )}
    </GuideLayout>
  );
}
