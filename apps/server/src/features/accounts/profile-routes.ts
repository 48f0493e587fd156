import { profileChangesSchema, profileSchema } from '@haabaan/core/member';
import { findArea } from '@haabaan/core/places';
import { boundedText } from '@haabaan/core/text';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { sessions, users } from '../../db/schema/accounts';
import type { Api } from '../../http/api';
import { allowEmptyBody } from '../../http/optional-body';
import { MEMBERS_ONLY, requireMember } from '../../http/session';
import { endSockets } from '../../http/sockets';
import type { Services } from '../../services';
import { profileOf } from './profile';
import { clearRefreshCookie } from './refresh-cookie';

const pushToken = boundedText(1, 512).nullable();
const pushTokenSchema = z.union([z.object({ token: pushToken }), z.object({ pushToken })]);

/** A name outside the table of places stays as written, as it does on a listing. */
const englishNames = (areas: string[]): string[] => [...new Set(areas.map((name) => findArea(name)?.en ?? name))];

export function profileRoutes(api: Api, services: Services): void {
  const { db, io } = services;

  api.get(
    '/me',
    { schema: { ...MEMBERS_ONLY, summary: 'The member', response: { 200: profileSchema } } },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      const [user] = await db.select().from(users).where(eq(users.id, id));
      reply.header('cache-control', 'no-store');
      return profileOf(user);
    },
  );

  api.patch(
    '/me',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: 'Changes the language or the favourite areas',
        body: profileChangesSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const { id } = await requireMember(services, request);
      const { language = users.language, favouriteAreas } = request.body;
      const [user] = await db
        .update(users)
        .set({ language, favouriteAreas: favouriteAreas && englishNames(favouriteAreas) })
        .where(eq(users.id, id))
        .returning();
      const profile = profileOf(user);
      io.to(id).emit('me:changed', profile);
      return profile;
    },
  );

  api.put(
    '/me/push-token',
    {
      schema: {
        ...MEMBERS_ONLY,
        summary: "Registers this device's push token; null removes it",
        body: pushTokenSchema,
      },
    },
    async (request, reply) => {
      const { id, sessionId } = await requireMember(services, request);
      const token = 'token' in request.body ? request.body.token : request.body.pushToken;
      // A device that changes hands must not get the last member's alerts.
      if (token !== null) {
        await db
          .update(users)
          .set({ pushToken: null })
          .where(and(eq(users.pushToken, token), ne(users.id, id)));
      }
      await db.update(sessions).set({ pushToken: token }).where(eq(sessions.id, sessionId));
      await db.update(users).set({ pushToken: token }).where(eq(users.id, id));
      return reply.status(204).send();
    },
  );

  api.delete(
    '/me',
    { onRequest: allowEmptyBody, schema: { ...MEMBERS_ONLY, summary: 'Erases the account and all its data at once' } },
    async (request, reply) => {
      const { id } = await requireMember(services, request);
      await db.delete(users).where(eq(users.id, id));
      endSockets(services, id);
      clearRefreshCookie(reply, services.settings);
      return reply.status(204).send();
    },
  );
}
