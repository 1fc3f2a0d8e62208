import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import {
  changePassword,
  deleteAccount,
  updateCurrentUser,
  type ChangePasswordRequest,
  type CurrentUser,
  type DeleteAccountRequest,
} from '../../api/generated';
import { endSession } from '../../stores/sessionStore';
import { useUnsentMessages } from '../thread/useUnsentMessages';
import { currentUserQueryOptions } from '../useCurrentUser';

export function useUpdateOwnName(): UseMutationResult<CurrentUser, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (name: string) => (await updateCurrentUser({ body: { name } })).data,
    onSuccess: (user) => {
      queryClient.setQueryData(currentUserQueryOptions.queryKey, user);
    },
  });
}

// In the next two mutations, gcTime 0 removes the password from memory when the screen closes.

export function useChangePassword(): UseMutationResult<unknown, Error, ChangePasswordRequest> {
  return useMutation({
    mutationFn: (body: ChangePasswordRequest) => changePassword({ body }),
    gcTime: 0,
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, DeleteAccountRequest> {
  const { discardUnsentMessages } = useUnsentMessages();
  return useMutation({
    mutationFn: (body: DeleteAccountRequest) => deleteAccount({ body }),
    onSuccess: () => {
      discardUnsentMessages();
      endSession();
    },
    gcTime: 0,
  });
}
