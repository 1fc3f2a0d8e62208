import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelSetup } from '../../../hooks/integrations/useChannelSetup';
import { useLinkActions } from '../../../hooks/useLinkActions';
import { Button, Card, GuideStep, QueryContent, Spinner, Text } from '../../ui';
import { GuideLayout, OpenLinkButton } from './GuideLayout';

const PROFILE_SETTINGS_URL = 'tg://settings/edit';

interface TelegramAttachGuideProps {
  channelId: string;
}

/** The steps inside Telegram. The server reports each one, so this page has no submit button. */
export function TelegramAttachGuide({ channelId }: TelegramAttachGuideProps): ReactElement {
  const { t } = useTranslation('integrations');
  const setupQuery = useChannelSetup(channelId);
  const { copyText } = useLinkActions();

  const waitingStatus = (
    <Card variant="neutral" className="flex-row items-center gap-3 py-2.5">
      <Spinner tone="muted" />
      <Text variant="secondary" tone="muted" className="flex-1">
        {t('attach.waiting')}
      </Text>
    </Card>
  );

  return (
    <QueryContent query={setupQuery}>
      {({ botUsername, verificationUrl }) => (
        <GuideLayout
          kind="telegram_business"
          title={t('attach.title')}
          description={t('attach.description')}
          status={waitingStatus}
        >
          <GuideStep
            number={1}
            title={t('attach.verify.title')}
            description={verificationUrl ? t('attach.verify.description') : t('attach.verify.done')}
            isComplete={verificationUrl === null}
          >
            {verificationUrl !== null && (
              <OpenLinkButton label={t('telegram.open')} url={verificationUrl} />
            )}
          </GuideStep>
          <GuideStep
            number={2}
            title={t('attach.addBot.title')}
            description={t('attach.addBot.description')}
          >
            <Button
              variant="secondary"
              size="small"
              label={`@${botUsername}`}
              accessibilityLabel={t('attach.addBot.copy', { name: botUsername })}
              trailingIcon="copy-outline"
              className="self-start"
              onPress={() => copyText(`@${botUsername}`)}
            />
            <OpenLinkButton label={t('attach.addBot.link')} url={PROFILE_SETTINGS_URL} />
          </GuideStep>
          <GuideStep
            number={3}
            title={t('attach.chats.title')}
            description={t('attach.chats.description')}
          />
          <GuideStep
            number={4}
            title={t('attach.rights.title')}
            description={t('attach.rights.description')}
          />
        </GuideLayout>
      )}
    </QueryContent>
  );
}
