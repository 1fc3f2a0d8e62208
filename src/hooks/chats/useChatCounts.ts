import { useQuery } from '@tanstack/react-query';

import { chatQueryKeys } from '../../api/chatCache';
import { getChatCounts, type ChatCounts } from '../../api/generated';

const ZERO_COUNTS: ChatCounts = { needsHuman: 0, unread: 0, hidden: 0 };

export function useChatCounts(): ChatCounts {
  const { data = ZERO_COUNTS } = useQuery({
    queryKey: chatQueryKeys.counts,
    queryFn: async ({ signal }) => (await getChatCounts({ signal })).data,
  });
  return data;
}
