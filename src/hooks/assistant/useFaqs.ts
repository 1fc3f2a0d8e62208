import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  listFaqs,
  listFaqSuggestions,
  listStarterQuestions,
  type Faq,
  type FaqSuggestion,
  type StarterQuestion,
} from '../../api/generated';
import { useIsOwner } from '../useCurrentUser';

export function useFaqs(): UseQueryResult<Faq[]> {
  return useQuery({
    queryKey: ['faqs', 'list'],
    queryFn: async ({ signal }) => (await listFaqs({ signal })).data.items,
  });
}

/** Only owners review suggestions, so the list is empty for staff. */
export function useFaqSuggestions(): FaqSuggestion[] {
  const isOwner = useIsOwner();
  const { data = [] } = useQuery({
    queryKey: ['faqs', 'suggestions'],
    queryFn: async ({ signal }) => (await listFaqSuggestions({ signal })).data.items,
    enabled: isOwner,
  });
  return isOwner ? data : [];
}

export function useStarterQuestions(): UseQueryResult<StarterQuestion[]> {
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: ['faqs', 'starterQuestions', i18n.language],
    queryFn: async ({ signal }) => (await listStarterQuestions({ signal })).data.items,
  });
}
