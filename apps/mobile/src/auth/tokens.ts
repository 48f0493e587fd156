import type { Grant } from '@haabaan/core/member';
import { jwtDecode } from 'jwt-decode';
import { postRefresh } from '@/api/account';
import { CallFailure } from '@/api/client';
import { currentMember, onAccountChange, setMember } from './member';
import { acceptProfile } from './profile';
import { vault } from './vault';

const RENEW_EARLY_MS = 30_000;

/** One unbroken stretch of being signed in. Nothing that began in one may finish in another. */
interface Stay {
  access?: { token: string; goodUntil: number };
  given: Set<string>;
  renewing?: Promise<string>;
}

let stay: Stay = { given: new Set() };
let lastRenewal: Promise<unknown> = Promise.resolve();
onAccountChange(() => (stay = { given: new Set() }));

const sessionEnded = (): CallFailure => new CallFailure(401, 'session_ended', 'The session has ended.');
export const isSessionEnd = (error: unknown): boolean => error instanceof CallFailure && error.code === 'session_ended';

export function holdAccessToken(token: string): string {
  // Its lifetime is counted from now, since the device's clock may be wrong.
  const { exp = 0, iat = 0 } = jwtDecode(token);
  stay.access = { token, goodUntil: Date.now() + (exp - iat) * 1000 - RENEW_EARLY_MS };
  stay.given.add(token);
  return token;
}

/** Null when the server says that the session is over. A network failure throws, and signs nobody out. */
async function fetchGrant(triesLeft = 2): Promise<Grant | null> {
  try {
    return await postRefresh(await vault.proof());
  } catch (error) {
    if (!(error instanceof CallFailure) || error.status !== 401) throw error;
    // Another tab got there first, and the cookie now holds a newer token.
    return error.code === 'token_replaced' && triesLeft > 0 ? fetchGrant(triesLeft - 1) : null;
  }
}

async function renew(mine: Stay): Promise<string> {
  const grant = await fetchGrant();
  if (stay === mine) await vault.keep(grant?.refreshToken);
  if (stay !== mine) throw new CallFailure(401, 'unauthorized', 'The account has changed.');
  if (!grant || grant.user.id !== currentMember()?.id) {
    setMember(grant?.user ?? null);
    throw sessionEnded();
  }
  acceptProfile(grant.user);
  return holdAccessToken(grant.accessToken);
}

/** A session token other than `refused`, or null for a guest. Callers that wait together share one refresh. */
export async function sessionToken(refused?: string): Promise<string | null> {
  const mine = stay;
  if (!currentMember() || (refused && !mine.given.has(refused))) return null;
  if (mine.access && mine.access.token !== refused && Date.now() < mine.access.goodUntil) return mine.access.token;
  mine.renewing ??= renew(mine).finally(() => (mine.renewing = undefined));
  lastRenewal = mine.renewing.catch(() => {});
  return mine.renewing;
}

/** Whether a token belongs to whoever is signed in now. */
export const isMembersToken = (token: string): boolean => stay.given.has(token);

/** A refresh that is still on its way could overwrite the tokens of the next sign-in. */
export const renewalsDone = (): Promise<unknown> => lastRenewal;
