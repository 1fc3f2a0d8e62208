import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getNotificationSettings,
  sendTestNotification,
  updateNotificationPreferences,
  type NotificationPreferences,
  type NotificationSettings,
} from '../../api/generated';

const QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) => (await getNotificationSettings({ signal })).data,
  });
}

export function useUpdateNotificationPreference(
  name: keyof NotificationPreferences,
): UseMutationResult<unknown, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled) => updateNotificationPreferences({ body: { [name]: isEnabled } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    // One scope sends quick successive toggles in order.
    scope: { id: 'notificationPreferences' },
  });
}

export function useSendTestNotification(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => sendTestNotification() });
}
