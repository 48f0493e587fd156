import type { Grant, Profile, ProfileChanges, SignInOptions } from '@haabaan/core/member';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from './client';

/** How a session is proved: by its refresh token, or on the website by the cookie that holds it. */
export type SessionProof = { refreshToken: string } | { cookie: true };

export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['sign-in-options'],
    queryFn: ({ signal }) => call<SignInOptions>('GET', '/auth/options', { signal, anonymous: true }),
  });
}

export async function fetchSampleIdToken(account: string): Promise<string> {
  return (await call<{ idToken: string }>('POST', '/auth/sample-token', { body: { account }, anonymous: true }))
    .idToken;
}

export const postIdToken = (idToken: string, cookie: boolean): Promise<Grant> =>
  call('POST', '/auth/google', { body: { idToken, cookie }, anonymous: true });
export const postRefresh = (body: SessionProof): Promise<Grant> =>
  call('POST', '/auth/refresh', { body, anonymous: true });
export const postSignOut = (body: SessionProof): Promise<void> =>
  call('POST', '/auth/sign-out', { body, anonymous: true });

export const getMe = (): Promise<Profile> => call('GET', '/me');
export const patchMe = (body: ProfileChanges): Promise<Profile> => call('PATCH', '/me', { body });
export const deleteMe = (): Promise<void> => call('DELETE', '/me');
