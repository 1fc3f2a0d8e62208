import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { startInstagramLogin, type Channel } from '../../api/generated';
import { connectAndStoreChannel } from './useChannels';

async function logInToInstagram(): Promise<Channel | null> {
  const returnUrl = createURL('instagram-login');
  const { data: login } = await startInstagramLogin({ body: { returnUrl } });
  const result = await openAuthSessionAsync(login.authorizationUrl, returnUrl);
  if (result.type !== 'success') return null;

  const { searchParams } = new URL(result.url);
  const code = searchParams.get('code');
  const state = searchParams.get('state');
  return code && state ? connectAndStoreChannel({ kind: 'instagram', code, state }) : null;
}

/** Runs the login in the system browser. The result is null if the owner cancelled it. */
export function useInstagramLogin(): UseMutationResult<Channel | null, Error, void> {
  return useMutation({ mutationFn: logInToInstagram });
}
