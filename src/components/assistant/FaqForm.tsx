import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FaqContent } from '../../api/generated';
import { zFaqContent } from '../../api/generated/zod.gen';
import { useDeleteFaq, useSaveFaq, type FaqTarget } from '../../hooks/assistant/useFaqMutations';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  DeleteButton,
  FormTextField,
  Screen,
  ScreenHeader,
  showToast,
  useUnsavedChangesGuard,
} from '../ui';
import { TrainingFormBody } from './TrainingFormBody';

function DeleteFaqButton({
  faqId,
  onDeleted,
}: {
  faqId: string;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation('assistant');
  const mutation = useDeleteFaq();
  return (
    <DeleteButton
      itemId={faqId}
      mutation={mutation}
      accessibilityLabel={t('faqEditor.delete')}
      confirmation={{ title: t('faqEditor.deleteTitle'), message: t('faqEditor.deleteMessage') }}
      onDeleted={onDeleted}
    />
  );
}

interface FaqFormProps extends FaqTarget {
  initialContent: FaqContent;
}

export function FaqForm({ faqId, suggestionId, initialContent }: FaqFormProps): ReactElement {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const saveFaq = useSaveFaq();
  const form = useForm({
    resolver: zodResolver(zFaqContent),
    // The editor can open on a cached FAQ. A newer one replaces the fields that are unedited.
    values: initialContent,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (content) => {
    await saveFaq.mutateAsync({ faqId, suggestionId, content });
    showToast(t('faqEditor.saved'));
    leaveScreen();
  });

  const isNew = faqId === undefined;
  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={t(isNew ? 'faqEditor.newTitle' : 'faqEditor.editTitle')}
          trailing={!isNew && <DeleteFaqButton faqId={faqId} onDeleted={leaveScreen} />}
        />
      }
    >
      <TrainingFormBody submission={submission}>
        <FormTextField
          control={form.control}
          name="question"
          label={t('faqEditor.question')}
          placeholder={t('faqEditor.questionPlaceholder')}
          hint={t('faqEditor.questionHint')}
          editable={isOnline}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('answer')}
        />
        <FormTextField
          control={form.control}
          name="answer"
          label={t('faqEditor.answer')}
          placeholder={t('faqEditor.answerPlaceholder')}
          hint={t('faqEditor.answerHint')}
          characterLimit={zFaqContent.shape.answer.maxLength ?? undefined}
          editable={isOnline}
          multiline
        />
      </TrainingFormBody>
    </Screen>
  );
}
