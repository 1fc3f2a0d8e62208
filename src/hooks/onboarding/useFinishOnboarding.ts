import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AssistantTone } from '../../api/generated';
import { useUpdateAssistantConfig } from '../assistant/useAssistantConfig';
import { useUpdateBusiness } from '../useUpdateBusiness';

/** Saves the tone and marks onboarding as done, upon which the navigator shows Chats. */
export function useFinishOnboarding(): UseMutationResult<void, Error, AssistantTone> {
  const updateAssistantConfig = useUpdateAssistantConfig();
  const updateBusiness = useUpdateBusiness();
  return useMutation({
    mutationFn: async (tone: AssistantTone) => {
      await updateAssistantConfig.mutateAsync({ tone });
      await updateBusiness.mutateAsync({ onboardingStep: 'done' });
    },
  });
}
