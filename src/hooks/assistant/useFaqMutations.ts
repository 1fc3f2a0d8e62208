import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  approveFaqSuggestion,
  createFaq,
  deleteFaq,
  dismissFaqSuggestion,
  updateFaq,
  type FaqContent,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';

/** With neither id, saving creates an FAQ. */
export interface FaqTarget {
  faqId?: string;
  suggestionId?: string;
}

interface SaveFaqVariables extends FaqTarget {
  content: FaqContent;
}

function saveFaq({ faqId, suggestionId, content }: SaveFaqVariables): Promise<unknown> {
  if (faqId !== undefined) return updateFaq({ path: { id: faqId }, body: content });
  if (suggestionId !== undefined) {
    return approveFaqSuggestion({ path: { id: suggestionId }, body: content });
  }
  return createFaq({ body: content });
}

function refetchFaqs(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['faqs'] });
}

export function useSaveFaq(): UseMutationResult<unknown, Error, SaveFaqVariables> {
  return useMutation({ mutationFn: saveFaq, onSuccess: refetchFaqs });
}

export function useDeleteFaq(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => deleteFaq({ path: { id } }), onSuccess: refetchFaqs });
}

export function useDismissFaqSuggestion(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => dismissFaqSuggestion({ path: { id } }),
    onSuccess: refetchFaqs,
  });
}
