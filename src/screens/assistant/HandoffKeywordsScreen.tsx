import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zAssistantConfig } from '../../api/generated/zod.gen';
import { TrainingFormBody } from '../../components/assistant/TrainingFormBody';
import {
  Chip,
  ChipRow,
  FormTextField,
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
  Section,
  showToast,
  Text,
  useUnsavedChangesGuard,
} from '../../components/ui';
import {
  useAssistantConfig,
  useUpdateAssistantConfig,
} from '../../hooks/assistant/useAssistantConfig';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { appendKeywords } from '../../utils/handoffKeywords';

function KeywordsForm({ savedKeywords }: { savedKeywords: string[] }): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useIsOnline();
  const updateConfig = useUpdateAssistantConfig();
  const form = useForm({ defaultValues: { keywords: savedKeywords, inputText: '' } });
  const keywords = useWatch({ control: form.control, name: 'keywords' });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  function setKeywords(nextKeywords: string[]): void {
    form.setValue('keywords', nextKeywords, { shouldDirty: true });
  }

  /** Moves the typed text into the list. Returns false, and keeps the text, if it is invalid. */
  function commitInput(): boolean {
    const result = zAssistantConfig.shape.handoffKeywords.safeParse(
      appendKeywords(keywords, form.getValues('inputText')),
    );
    if (result.success) {
      form.resetField('inputText');
      setKeywords(result.data);
    } else {
      form.setError('inputText', { message: result.error.issues[0]?.message });
    }
    return result.success;
  }

  const submission = useFormSubmit(form, async () => {
    if (!commitInput()) return;
    await updateConfig.mutateAsync({ handoffKeywords: form.getValues('keywords') });
    showToast(t('saved'));
    leaveScreen();
  });

  return (
    <TrainingFormBody submission={submission}>
      <Text tone="muted">{t('keywords.description')}</Text>
      <View className="gap-2">
        <Text variant="label">{t('keywords.label')}</Text>
        <View className="flex-row items-start gap-1">
          <FormTextField
            control={form.control}
            name="inputText"
            accessibilityLabel={t('keywords.label')}
            placeholder={t('keywords.placeholder')}
            editable={isOnline}
            autoCapitalize="none"
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={commitInput}
            className="flex-1"
          />
          <IconButton
            icon="add"
            variant="inverse"
            accessibilityLabel={t('common:actions.add')}
            disabled={!isOnline}
            onPress={commitInput}
            className="h-12"
          />
        </View>
      </View>
      <Section label={t('keywords.count', { count: keywords.length })} className="gap-2">
        <ChipRow wraps>
          {keywords.map((keyword) => (
            <Chip
              key={keyword}
              label={keyword}
              accessibilityLabel={t('keywords.remove', { keyword })}
              trailingIcon="close"
              disabled={!isOnline}
              onPress={() => setKeywords(keywords.filter((other) => other !== keyword))}
            />
          ))}
        </ChipRow>
        <Text variant="caption" tone="muted">
          {t(keywords.length > 0 ? 'keywords.hint' : 'keywords.empty')}
        </Text>
      </Section>
    </TrainingFormBody>
  );
}

export function HandoffKeywordsScreen(): ReactElement {
  const { t } = useTranslation('assistant');
  const configQuery = useAssistantConfig();
  return (
    <Screen header={<ScreenHeader leading="close" title={t('keywords.title')} />}>
      <QueryContent query={configQuery}>
        {(config) => <KeywordsForm savedKeywords={config.handoffKeywords} />}
      </QueryContent>
    </Screen>
  );
}
