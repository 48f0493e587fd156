import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { Refusal } from './refusal';

/** The least recently seen client beyond this is forgotten, which bounds memory. */
const CLIENTS_REMEMBERED = 50_000;

/** Limits each client's calls to the routes that are added to `scope` from here on. */
export async function limitRate(scope: FastifyInstance, { rateLimitPerMinute }: Settings): Promise<void> {
  if (rateLimitPerMinute === 0) return;
  await scope.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: 60_000,
    cache: CLIENTS_REMEMBERED,
    errorResponseBuilder: (_, { after }) => new Refusal(429, 'rate_limited', `Too many calls. Try again in ${after}.`),
  });
}
