import { z } from 'zod';
import { filterFields } from './filters';
import { boundedText } from './text';
import { LANGUAGES } from './vocabulary';

export const MAX_QUERY_LENGTH = 300;

/** One day's allowance. It starts again at `resetsAt`, the next midnight in Bangkok. */
export const quotaSchema = z.object({ used: z.int(), limit: z.int(), resetsAt: z.iso.datetime() });
export type Quota = z.infer<typeof quotaSchema>;

export const quotaAnswerSchema = z.object({ quota: quotaSchema });

export function isSpent({ used, limit }: Quota): boolean {
  return used >= limit;
}

export const aiSearchRequestSchema = z.object({
  text: boundedText(1, MAX_QUERY_LENGTH),
  language: z.enum(LANGUAGES).default('en'),
});
export type AiSearchRequest = z.infer<typeof aiSearchRequestSchema>;

export const interpretationSchema = z.object({
  filters: z.object(filterFields),
  unused: z.array(z.string()).describe('Phrases of the text that set no filter'),
  unknownPlaces: z.array(z.string()).describe('Places that we do not know. They stay in `areas`, so nothing matches'),
});
export type Interpretation = z.infer<typeof interpretationSchema>;

export const aiSearchAnswerSchema = interpretationSchema.extend({ total: z.int(), quota: quotaSchema });
export type AiSearchAnswer = z.infer<typeof aiSearchAnswerSchema>;
