import { queryOptions } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { getCurrentUser, type CurrentUser } from '../api/generated';
import { CURRENT_USER_QUERY_KEY } from '../api/queryClient';

export const currentUserQueryOptions = queryOptions({
  queryKey: CURRENT_USER_QUERY_KEY,
  queryFn: async ({ signal }) => (await getCurrentUser({ signal })).data,
});

export const CurrentUserContext = createContext<CurrentUser | null>(null);

/** Returns the signed-in member and their business. Signed-in screens mount only once it is loaded. */
export function useCurrentUser(): CurrentUser {
  const currentUser = useContext(CurrentUserContext);
  if (currentUser === null) {
    throw new Error('useCurrentUser was called without a session');
  }
  return currentUser;
}

export function useIsOwner(): boolean {
  return useCurrentUser().role === 'owner';
}
