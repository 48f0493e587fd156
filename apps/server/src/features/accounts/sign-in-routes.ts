import { grantSchema, signInOptionsSchema, type Grant } from '@haabaan/core/member';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { googleIssuer, verifyIdentity } from './identity';
import { clearRefreshCookie, readRefreshCookie, setRefreshCookie } from './refresh-cookie';
import { issueSampleToken, offersSampleAccounts, SAMPLE_ACCOUNTS, sampleIssuer } from './sample-issuer';
import { endSession, renewSession, startSession } from './sessions';

// The cookie counts only when a JSON body asks for it. Another site's page cannot send one, as we allow no CORS.
const cookie = z.boolean().optional().describe('Keeps the refresh token in an HttpOnly cookie');
const credentialSchema = z
  .object({ refreshToken: z.string().max(4096).optional(), cookie })
  .refine((body) => body.cookie || body.refreshToken !== undefined, 'Send refreshToken, or cookie: true');

function presentedToken(request: FastifyRequest, body: z.infer<typeof credentialSchema>): string {
  return (body.cookie ? readRefreshCookie(request) : body.refreshToken) ?? '';
}

export function signInRoutes(api: Api, services: Services): void {
  const { settings } = services;
  const [google, sample] = [googleIssuer(services), sampleIssuer(services)];
  const googleClientId = settings.googleClientIds[0] ?? null;
  const notSetUp = (): Refusal => new Refusal(401, 'sign_in_not_set_up', 'This server has no GOOGLE_CLIENT_IDS.');

  function handOver(reply: FastifyReply, { refreshToken, ...rest }: Required<Grant>, asCookie = false): Grant {
    reply.header('cache-control', 'no-store');
    if (!asCookie) return { ...rest, refreshToken };
    setRefreshCookie(reply, settings, refreshToken);
    return rest;
  }

  api.get(
    '/auth/options',
    { schema: { summary: 'The ways to sign in here', response: { 200: signInOptionsSchema } } },
    (request) => ({
      googleClientId,
      sampleAccounts: offersSampleAccounts(settings, request) ? [...SAMPLE_ACCOUNTS] : [],
    }),
  );

  api.post(
    '/auth/sample-token',
    {
      schema: {
        summary: 'An ID token for a sample account, where those are offered',
        body: z.object({ account: z.enum(SAMPLE_ACCOUNTS) }),
        response: { 200: z.object({ idToken: z.string() }) },
      },
    },
    async (request) => {
      if (!offersSampleAccounts(settings, request))
        throw new Refusal(404, 'not_found', 'There are no sample accounts.');
      return { idToken: await issueSampleToken(services, request.body.account) };
    },
  );

  api.post(
    '/auth/google',
    {
      schema: {
        summary: 'Signs in with an ID token',
        body: z.object({ idToken: z.string().max(8192), cookie }),
        response: { 200: grantSchema },
      },
    },
    async (request, reply) => {
      const { body } = request;
      const issuer = offersSampleAccounts(settings, request) ? sample : google;
      if (issuer === google && !googleClientId) throw notSetUp();
      const identity = await verifyIdentity(issuer, body.idToken, services.now());
      // The new cookie replaces the old one, whose session nobody could end afterwards.
      if (body.cookie) await endSession(services, presentedToken(request, body));
      return handOver(reply, await startSession(services, identity), body.cookie);
    },
  );

  api.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Trades a refresh token for new tokens',
        body: credentialSchema,
        response: { 200: grantSchema },
      },
    },
    async (request, reply) =>
      handOver(reply, await renewSession(services, presentedToken(request, request.body)), request.body.cookie),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: "Ends a refresh token's session and its sockets", body: credentialSchema } },
    async (request, reply) => {
      await endSession(services, presentedToken(request, request.body));
      if (request.body.cookie) clearRefreshCookie(reply, settings);
      return reply.status(204).send();
    },
  );
}
