import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createChannelTemplate,
  listChannelTemplates,
  type MessageTemplate,
} from '../../api/generated';
import { zInterfaceLanguage } from '../../api/generated/zod.gen';
import { showErrorToast } from '../../components/ui';
import { useCurrentUser } from '../useCurrentUser';

export const STANDARD_TEMPLATE_NAME = 'continue_the_chat';

export function useTemplates(channelId: string): UseQueryResult<MessageTemplate[]> {
  return useQuery({
    queryKey: ['templates', 'channel', channelId],
    queryFn: async ({ signal }) =>
      (await listChannelTemplates({ path: { id: channelId }, signal })).data.items,
  });
}

interface StandardTemplate {
  body: string;
  submission: UseMutationResult<unknown, Error, void>;
}

/** A ready message that reopens a chat, for a business that has no template yet. */
export function useStandardTemplate(channelId: string): StandardTemplate {
  const { t } = useTranslation('integrations');
  const queryClient = useQueryClient();
  const { business, language: userLanguage } = useCurrentUser();
  // Customers read this text, which exists only in the interface languages.
  const language = zInterfaceLanguage.safeParse(business.defaultLanguage).data ?? userLanguage;
  const body = t('templates.standardBody', { business: business.name, lng: language });

  const submission = useMutation({
    mutationFn: () =>
      createChannelTemplate({
        path: { id: channelId },
        body: {
          name: STANDARD_TEMPLATE_NAME,
          language,
          category: 'utility',
          body,
          exampleParameters: [],
        },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['templates'] }),
    onError: (error: Error) => showErrorToast(error),
  });
  return { body, submission };
}
