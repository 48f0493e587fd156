import { z } from 'zod';

/** What the app needs to know of the server that it talks to. */
export const siteSchema = z.object({
  publicUrl: z.string(),
  sampleMarket: z.boolean(),
  mapTileUrl: z.string().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

export const problemSchema = z.looseObject({ code: z.string(), message: z.string() });
