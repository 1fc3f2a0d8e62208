import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AssistantTone } from '../../api/generated';
import { useFinishOnboarding } from '../../hooks/onboarding/useFinishOnboarding';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormBody, PageHeading, SubmitButton } from '../ui';
import { OnboardingLayout } from './OnboardingLayout';
import { TonePicker } from './TonePicker';

export function ToneStep({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useForm<{ tone: AssistantTone }>({ defaultValues: { tone: 'friendly' } });
  const { field } = useController({ control: form.control, name: 'tone' });
  const finishOnboarding = useFinishOnboarding();
  const submission = useFormSubmit(form, ({ tone }) => finishOnboarding.mutateAsync(tone));

  return (
    <OnboardingLayout stepNumber={3} onBack={onBack}>
      <FormBody footer={<SubmitButton label={t('finish')} submission={submission} />}>
        <PageHeading title={t('tone.title')} description={t('tone.description')} />
        <TonePicker value={field.value} onChange={field.onChange} />
      </FormBody>
    </OnboardingLayout>
  );
}
