import { z } from 'zod';
import { boundedText } from './text';
import { LANGUAGE_CHOICES } from './vocabulary';

export const MAX_FAVOURITE_AREAS = 10;

/** A member as they see themselves. */
export const profileSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  language: z.enum(LANGUAGE_CHOICES),
  favouriteAreas: z.array(z.string()).describe('English names'),
  sample: z.boolean().describe('A sample account, which anyone who reaches this server can open'),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).optional(),
  favouriteAreas: z
    .array(boundedText(1, 100))
    .max(MAX_FAVOURITE_AREAS, `You can have up to ${MAX_FAVOURITE_AREAS} favourite areas.`)
    .optional(),
});
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const grantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Left out when it was asked for as a cookie'),
  user: profileSchema,
});
export type Grant = z.infer<typeof grantSchema>;

export const signInOptionsSchema = z.object({
  googleClientId: z.string().nullable().describe("The website's client id, or null when Google sign-in is not set up"),
  sampleAccounts: z.array(z.string()),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;
