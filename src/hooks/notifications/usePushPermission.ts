import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '../../services/pushService';
import { useServices } from '../../services/services';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

/** The permission is read again when the app returns from the system settings. */
export function usePushPermission(): PushPermissionState {
  const { push, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    meta: { isPersisted: false },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(QUERY_KEY, result),
    onError: (error) => crashReporter.reportError(error),
  });
  return { permission, requestPermission };
}
