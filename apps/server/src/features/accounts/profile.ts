import type { Profile } from '@haabaan/core/member';
import type { users } from '../../db/schema/accounts';
import { notSignedIn } from '../../http/session';
import { SAMPLE_PREFIX } from './sample-issuer';

/** There is no row when the account was deleted while the call was under way. */
export function profileOf(user: typeof users.$inferSelect | undefined): Profile {
  if (!user) throw notSignedIn();
  const { id, displayName, language, favouriteAreas, authSubject, createdAt } = user;
  const sample = authSubject.startsWith(SAMPLE_PREFIX);
  return { id, displayName, language, favouriteAreas, sample, createdAt: createdAt.toISOString() };
}
