import { createHash, randomBytes } from 'node:crypto';
import type { Grant } from '@haabaan/core/member';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { refreshTokens, sessions, users } from '../../db/schema/accounts';
import { Refusal } from '../../http/refusal';
import { notSignedIn, signAccessToken } from '../../http/session';
import { endSockets } from '../../http/sockets';
import type { Services } from '../../services';
import type { Identity } from './identity';
import { profileOf } from './profile';

export const SESSION_IDLE_MS = 90 * 86_400_000;
/** A retired token that comes this soon was already on its way. Any later, someone else has a copy. */
const OVERTAKEN_MS = 60_000;
const GENERATIONS_REMEMBERED = 100;

type User = typeof users.$inferSelect;
type Session = typeof sessions.$inferSelect;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

async function grant(services: Services, tx: Transaction, user: User, session: Session): Promise<Required<Grant>> {
  const refreshToken = randomBytes(32).toString('base64url');
  await tx
    .insert(refreshTokens)
    .values({ hash: hashOf(refreshToken), sessionId: session.id, generation: session.generation + 1 });
  const accessToken = await signAccessToken(services, { id: user.id, sessionId: session.id });
  return { accessToken, refreshToken, user: profileOf(user) };
}

/** Starts a session, and the account too on a first sign-in. */
export function startSession(services: Services, identity: Identity): Promise<Required<Grant>> {
  const now = services.now();
  return services.db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...identity, createdAt: now })
      .onConflictDoUpdate({ target: users.authSubject, set: identity })
      .returning();
    const idleSince = new Date(now.getTime() - SESSION_IDLE_MS);
    await tx.delete(sessions).where(and(eq(sessions.userId, user!.id), lt(sessions.advancedAt, idleSince)));
    const [session] = await tx
      .insert(sessions)
      .values({ userId: user!.id, createdAt: now, advancedAt: now })
      .returning();
    return grant(services, tx, user!, session!);
  });
}

/**
 * Trades a refresh token for the next. A token holds until one of its successors is used,
 * so a lost answer, or two tabs asking at once, signs nobody out.
 */
export async function renewSession(services: Services, refreshToken: string): Promise<Required<Grant>> {
  const now = services.now();
  const renewed = await services.db.transaction(async (tx) => {
    const [found] = await tx
      .select({ user: users, session: sessions, generation: refreshTokens.generation })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(refreshTokens.hash, hashOf(refreshToken)))
      .for('update', { of: sessions });
    if (!found) throw notSignedIn();
    const { user, session, generation } = found;
    const sinceAdvance = now.getTime() - session.advancedAt.getTime();
    const retired = generation < session.generation;
    if (sinceAdvance > (retired ? OVERTAKEN_MS : SESSION_IDLE_MS)) return null;
    if (retired) throw new Refusal(401, 'token_replaced', 'A newer refresh token has replaced this one.');

    if (generation > session.generation) {
      await tx.update(sessions).set({ generation, advancedAt: now }).where(eq(sessions.id, session.id));
      const forgotten = lt(refreshTokens.generation, generation - GENERATIONS_REMEMBERED);
      await tx.delete(refreshTokens).where(and(eq(refreshTokens.sessionId, session.id), forgotten));
    }
    return grant(services, tx, user, { ...session, generation });
  });
  if (renewed) return renewed;
  await endSession(services, refreshToken);
  throw notSignedIn();
}

/** Ends the session that a refresh token belongs to, if it still stands. */
export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const { db } = services;
  const ofToken = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hashOf(refreshToken)));
  const [ended] = await db.delete(sessions).where(inArray(sessions.id, ofToken)).returning();
  if (!ended) return;
  endSockets(services, ended.id);
  if (ended.pushToken === null) return;
  await db
    .update(users)
    .set({ pushToken: null })
    .where(and(eq(users.id, ended.userId), eq(users.pushToken, ended.pushToken)));
}
