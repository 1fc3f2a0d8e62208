import { useMutation } from '@tanstack/react-query';

import type { NewSession } from '../../api/generated';
import { startSession } from '../../stores/sessionStore';

/** Wraps an API operation that creates a session. Its success signs the user in. */
export function useAuthenticate<Body>(
  operation: (options: { body: Body }) => Promise<{ data: NewSession }>,
): (body: Body) => Promise<unknown> {
  const { mutateAsync } = useMutation({
    mutationFn: (body: Body) => operation({ body }),
    onSuccess: ({ data }) => startSession(data.token),
    // The mutation's variables contain a password.
    gcTime: 0,
  });
  return mutateAsync;
}
