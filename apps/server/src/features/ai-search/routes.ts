import {
  aiSearchAnswerSchema,
  aiSearchRequestSchema,
  isSpent,
  quotaAnswerSchema,
  type Quota,
} from '@haabaan/core/ai-search';
import { problemSchema } from '@haabaan/core/site';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { memberOrGuest } from '../../http/session';
import type { Services } from '../../services';
import { quotaOf, spendQuota, type Allowance } from '../quota';
import { readSearch } from './read-search';

const headers = z.looseObject({
  'x-device-id': z.guid().optional().describe('Guests send a UUID that the device keeps'),
});

async function allowanceOf(services: Services, request: FastifyRequest, deviceId?: string): Promise<Allowance> {
  const member = await memberOrGuest(services, request);
  if (member) return { kind: 'search', memberId: member.id };
  if (!deviceId) throw new Refusal(400, 'invalid', 'A guest must send X-Device-Id, a UUID.');
  return { kind: 'search', deviceId };
}

const spent = (quota: Quota): Refusal =>
  new Refusal(429, 'quota', 'Today’s AI searches are used up. They start again at midnight in Bangkok.', {
    quota: { ...quota, used: quota.limit },
  });

export const aiSearchFeature: Feature = {
  routes(api, services) {
    const { db, now, search } = services;
    api.get(
      '/ai-search/quota',
      {
        schema: { summary: 'Today’s AI searches, without spending one', headers, response: { 200: quotaAnswerSchema } },
      },
      async (request) => ({
        quota: await quotaOf(db, await allowanceOf(services, request, request.headers['x-device-id']), now()),
      }),
    );
    api.post(
      '/ai-search',
      {
        schema: {
          summary: 'Turns free text into filters and counts their matches',
          headers,
          body: aiSearchRequestSchema,
          response: { 200: aiSearchAnswerSchema, 429: problemSchema.extend(quotaAnswerSchema.partial().shape) },
        },
      },
      async (request) => {
        const allowance = await allowanceOf(services, request, request.headers['x-device-id']);
        const before = await quotaOf(db, allowance, now());
        if (isSpent(before)) throw spent(before);
        const reading = await readSearch(services, request.body);
        const total = search.count(reading.filters);
        // Spent last, so that a failure of ours costs nothing.
        const quota = await spendQuota(db, allowance, now());
        if (!quota) throw spent(before);
        return { ...reading, total, quota };
      },
    );
  },
};
