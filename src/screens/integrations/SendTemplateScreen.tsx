import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { sendTemplateMessage } from '../../api/generated';
import { zSendTemplateRequest } from '../../api/generated/zod.gen';
import { insertCachedMessageIfAbsent } from '../../api/threadCache';
import {
  Bubble,
  FormBody,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenHeader,
  Section,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { fillTemplateBody } from '../../utils/fillTemplateBody';
import { getWordsBeforePlaceholder } from '../../utils/getWordsBeforePlaceholder';

const formSchema = zSendTemplateRequest.pick({ parameters: true });

export function SendTemplateScreen({ route }: RootScreenProps<'SendTemplate'>): ReactElement {
  const { chatId, template } = route.params;
  const { t } = useTranslation(['integrations', 'common']);
  const [idempotencyKey] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { parameters: Array.from({ length: template.parameterCount }, () => '') },
  });
  const parameters = useWatch({ control: form.control, name: 'parameters' });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async (values) => {
    const body = { ...values, name: template.name, language: template.language, idempotencyKey };
    const { data: message } = await sendTemplateMessage({ path: { id: chatId }, body });
    insertCachedMessageIfAbsent(message);
    leaveScreen();
  });

  function getParameterLabel(position: number): string {
    const words = getWordsBeforePlaceholder(template.body, position);
    return words === null
      ? t('templates.numberedParameterLabel', { number: position })
      : t('templates.parameterLabel', { words });
  }

  return (
    <Screen header={<ScreenHeader leading="close" title={t('templates.sendTitle')} />}>
      <OfflineBanner message={t('common:errors.offline')} />
      <FormBody footer={<SubmitButton label={t('templates.send')} submission={submission} />}>
        <Section label={t('templates.preview')}>
          <Bubble sender="staff" text={fillTemplateBody(template.body, parameters)} />
        </Section>
        {parameters.map((_value, index) => (
          <FormTextField
            key={index}
            control={form.control}
            name={`parameters.${index}`}
            label={getParameterLabel(index + 1)}
            autoCapitalize="none"
            returnKeyType="done"
          />
        ))}
      </FormBody>
    </Screen>
  );
}
