import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { sessions } from '../db/schema/accounts';
import type { Member, Services } from '../services';
import { Refusal } from './refusal';

const ACCESS_TOKEN_SECONDS = 15 * 60;

export function notSignedIn(): Refusal {
  return new Refusal(401, 'unauthorized', 'Sign in first.');
}

export function signAccessToken({ signingKey, now }: Services, member: Member): Promise<string> {
  return new SignJWT({ sid: member.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(member.id)
    .setIssuedAt(now())
    .setExpirationTime(Math.floor(now().getTime() / 1000) + ACCESS_TOKEN_SECONDS)
    .sign(signingKey);
}

/** The member whose token this is, if it is valid and its session still stands. */
export async function memberOfToken({ db, signingKey, now }: Services, token: string): Promise<Member | null> {
  const verified = await jwtVerify<{ sid: string }>(token, signingKey, {
    algorithms: ['HS256'],
    currentDate: now(),
  }).catch(() => null);
  return verified && memberOfSession({ db }, verified.payload.sid);
}

export async function memberOfSession({ db }: Pick<Services, 'db'>, sessionId: string): Promise<Member | null> {
  const [member] = await db
    .select({ id: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId));
  return member ?? null;
}

/** The caller, who must be signed in. */
export async function requireMember(services: Services, request: FastifyRequest): Promise<Member> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const member = token ? await memberOfToken(services, token) : null;
  if (!member) throw notSignedIn();
  return member;
}

/** The caller, or null for a guest. A token that no longer holds is refused, so that the app refreshes it. */
export async function memberOrGuest(services: Services, request: FastifyRequest): Promise<Member | null> {
  return request.headers.authorization ? requireMember(services, request) : null;
}

/** Spread into the schema of a route that calls `requireMember`. */
export const MEMBERS_ONLY = { security: [{ session: [] }] };
