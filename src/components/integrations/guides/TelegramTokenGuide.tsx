import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zConnectTelegramBotRequest } from '../../../api/generated/zod.gen';
import { connectAndStoreChannel } from '../../../hooks/integrations/useChannels';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { FormTextField, GuideStep } from '../../ui';
import { GuideLayout, OpenLinkButton, type GuideProps } from './GuideLayout';

const BOT_FATHER_URL = 'https://t.me/BotFather';
const formSchema = zConnectTelegramBotRequest.omit({ kind: true });

interface TelegramTokenGuideProps extends GuideProps {
  kind: 'telegram_bot' | 'telegram_business';
  /** The business has had a bot of this kind, whose chats continue if it is used again. */
  hasExistingBot: boolean;
}

export function TelegramTokenGuide({
  kind,
  hasExistingBot,
  onSubmitted,
}: TelegramTokenGuideProps): ReactElement {
  const { t } = useTranslation(['integrations', 'common']);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { botToken: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    onSubmitted(await connectAndStoreChannel({ kind, ...values }));
  });
  const isOwnAccount = kind === 'telegram_business';
  const botStep = hasExistingBot ? 'telegram.existingBot' : (`${kind}.newBot` as const);

  return (
    <GuideLayout
      kind={kind}
      title={t(`${kind}.title`)}
      description={t(`${kind}.description`)}
      errorMessage={errorMessage}
      action={{
        label: isOwnAccount ? t('common:actions.continue') : t('actions.connect'),
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
    >
      <GuideStep
        number={1}
        title={t('telegram.botFather.title')}
        description={t('telegram.botFather.description')}
      >
        <OpenLinkButton label={t('telegram.open')} url={BOT_FATHER_URL} />
      </GuideStep>
      <GuideStep
        number={2}
        title={t(`${botStep}.title`)}
        description={t(`${botStep}.description`)}
      />
      {isOwnAccount && (
        <GuideStep
          number={3}
          title={t('telegram_business.secretaryMode.title')}
          description={t('telegram_business.secretaryMode.description')}
        />
      )}
      <GuideStep
        number={isOwnAccount ? 4 : 3}
        title={t('telegram.token.title')}
        description={t('telegram.token.description')}
      >
        <FormTextField
          control={form.control}
          name="botToken"
          accessibilityLabel={t('telegram.token.label')}
          placeholder="123456789:AAH…"
          hasPasteButton
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </GuideStep>
    </GuideLayout>
  );
}
