import type { SessionProof } from '@/api/account';

/** The browser holds the refresh token in a cookie that no script can read. */
export const vault = {
  usesCookie: true,
  proof: async (): Promise<SessionProof> => ({ cookie: true }),
  keep: async (): Promise<void> => {},
};
