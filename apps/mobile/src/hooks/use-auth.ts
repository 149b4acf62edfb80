import type { PasswordChangeInput, SignInInput } from '@duvak/api-types';
import { useMutation } from '@tanstack/react-query';

import { readResponse } from '../services/api-client';
import { useAccountScope, useApi } from '../stores/account-scope';
import { useAppScope } from '../stores/app-scope';

export function useSignIn() {
  const { publicApi, sessionStore } = useAppScope();
  return useMutation({
    mutationFn: async (body: SignInInput) => {
      const session = await readResponse(publicApi.POST('/auth/login', { body }));
      await sessionStore.getState().startSession(session);
    },
  });
}

/** The server keeps this session and revokes the account's other sessions. */
export function useChangePassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: PasswordChangeInput) => readResponse(api.PUT('/auth/password', { body })),
  });
}

/** Signs out at once, also offline. The session is revoked on the server if that is reachable. */
export function useSignOut() {
  const { api, sessionStore } = useAccountScope();
  return () => {
    void Promise.allSettled([
      sessionStore.getState().endSession('signedOut'),
      api.POST('/auth/logout'),
    ]);
  };
}
