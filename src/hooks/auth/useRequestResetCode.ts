import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestResetCode } from '../../api/generated';

export function useRequestResetCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email: string) => requestResetCode({ body: { email } }) });
}
