import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChannelKind } from '../../api/generated';
import { useChannels } from '../../hooks/integrations/useChannels';
import { useUpdateBusiness } from '../../hooks/useUpdateBusiness';
import { ChannelChoiceList } from '../integrations/ChannelChoiceList';
import { ChannelConnectGuide } from '../integrations/ChannelConnectGuide';
import { Button, FormBody, PageHeading, showErrorToast, useConfirmDiscard } from '../ui';
import { OnboardingLayout } from './OnboardingLayout';

interface ChannelStepProps {
  onBack: () => void;
  onComplete: () => void;
}

export function ChannelStep({ onBack, onComplete }: ChannelStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [selectedKind, setSelectedKind] = useState<ChannelKind | null>(null);
  const [isGuideDirty, setIsGuideDirty] = useState(false);
  const confirmDiscard = useConfirmDiscard();
  const updateBusiness = useUpdateBusiness();
  const hasConnectedChannel = useChannels().data?.some(({ status }) => status === 'connected');

  function completeStep(): void {
    updateBusiness.mutate(
      { onboardingStep: 'tone' },
      { onSuccess: onComplete, onError: showErrorToast },
    );
  }

  async function leaveGuide(onLeave: () => void): Promise<void> {
    if (!isGuideDirty || (await confirmDiscard())) onLeave();
  }

  return (
    <OnboardingLayout
      stepNumber={2}
      onBack={selectedKind === null ? onBack : () => void leaveGuide(() => setSelectedKind(null))}
      headerAction={
        !hasConnectedChannel && (
          <Button
            variant="link"
            size="small"
            label={t('skip')}
            disabled={updateBusiness.isPending}
            onPress={() => leaveGuide(completeStep)}
            className="px-2.5"
          />
        )
      }
    >
      {selectedKind === null ? (
        <FormBody
          footer={
            hasConnectedChannel && (
              <Button
                label={t('common:actions.continue')}
                isLoading={updateBusiness.isPending}
                onPress={completeStep}
              />
            )
          }
        >
          <PageHeading title={t('channel.title')} description={t('channel.description')} />
          <ChannelChoiceList onSelect={setSelectedKind} />
        </FormBody>
      ) : (
        <ChannelConnectGuide
          kind={selectedKind}
          onDone={completeStep}
          onDirtyChange={setIsGuideDirty}
        />
      )}
    </OnboardingLayout>
  );
}
