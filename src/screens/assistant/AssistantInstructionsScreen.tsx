import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AssistantConfig } from '../../api/generated';
import { zAssistantConfig } from '../../api/generated/zod.gen';
import { TrainingFormBody } from '../../components/assistant/TrainingFormBody';
import {
  FormTextField,
  Notice,
  QueryContent,
  Screen,
  ScreenHeader,
  showToast,
  useUnsavedChangesGuard,
} from '../../components/ui';
import {
  useAssistantConfig,
  useUpdateAssistantConfig,
} from '../../hooks/assistant/useAssistantConfig';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';

const formSchema = zAssistantConfig.pick({ greeting: true, instructions: true });

function InstructionsForm({
  config: { greeting, instructions },
}: {
  config: AssistantConfig;
}): ReactElement {
  const { t } = useTranslation('assistant');
  const { business } = useCurrentUser();
  const isOnline = useIsOnline();
  const updateConfig = useUpdateAssistantConfig();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { greeting, instructions },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await updateConfig.mutateAsync(values);
    showToast(t('saved'));
    leaveScreen();
  });

  return (
    <TrainingFormBody submission={submission}>
      <FormTextField
        control={form.control}
        name="greeting"
        label={t('instructions.greeting')}
        placeholder={t('instructions.greetingPlaceholder', { businessName: business.name })}
        hint={t('instructions.greetingHint')}
        characterLimit={formSchema.shape.greeting.maxLength ?? undefined}
        editable={isOnline}
        multiline
      />
      <FormTextField
        control={form.control}
        name="instructions"
        label={t('instructions.label')}
        placeholder={t('instructions.placeholder')}
        hint={t('instructions.hint')}
        characterLimit={formSchema.shape.instructions.maxLength ?? undefined}
        editable={isOnline}
        multiline
      />
      <Notice
        variant="success"
        icon="shield-checkmark-outline"
        title={t('instructions.safetyTitle')}
        message={t('instructions.safetyMessage')}
      />
    </TrainingFormBody>
  );
}

export function AssistantInstructionsScreen(): ReactElement {
  const { t } = useTranslation('assistant');
  const configQuery = useAssistantConfig();
  return (
    <Screen header={<ScreenHeader leading="close" title={t('instructions.title')} />}>
      <QueryContent query={configQuery}>
        {(config) => <InstructionsForm config={config} />}
      </QueryContent>
    </Screen>
  );
}
