import { z } from 'zod';
import { checkRanges, filterFields, type ListingFilters } from './filters';
import { listingCardSchema } from './listing';
import { boundedText } from './text';
import { DEALS, type Deal } from './vocabulary';

export const MAX_WATCHES = 20;
export const MAX_WATCH_NAME_LENGTH = 60;
export const ALERTS_PER_CALL = 200;

export type WatchFilters = ListingFilters & { deal: Deal };

const fields = {
  name: boundedText(1, MAX_WATCH_NAME_LENGTH),
  ...filterFields,
  deal: z.enum(DEALS),
  notify: z.boolean().default(true).describe('Off, it records matches and raises no alert'),
  active: z.boolean().default(true).describe('Off, it records nothing'),
};

/** What a member sets. The editor and the server both check it with this. */
export const watchDraftSchema = z.object(fields).superRefine(checkRanges);
export type WatchDraft = z.output<typeof watchDraftSchema>;

/** A field that is left out keeps its value, so none has a default. Null clears a bound. */
export const watchChangesSchema = z
  .object({
    ...fields,
    cities: fields.cities.unwrap(),
    areas: fields.areas.unwrap(),
    types: fields.types.unwrap(),
    facilities: fields.facilities.unwrap(),
    notify: fields.notify.unwrap(),
    active: fields.active.unwrap(),
  })
  .partial();
export type WatchChanges = z.output<typeof watchChangesSchema>;

export const watchSchema = z.object({
  id: z.uuid(),
  ...fields,
  unseenCount: z.int().describe('Matches since `lastViewedAt`'),
  lastViewedAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type Watch = z.infer<typeof watchSchema>;

export const watchListSchema = z.object({ items: z.array(watchSchema).describe('Newest first') });

export const matchPageSchema = z.object({
  items: z.array(z.object({ listing: listingCardSchema, matchedAt: z.iso.datetime() })).describe('Newest first'),
  nextCursor: z.string().nullable(),
});
export type MatchPage = z.infer<typeof matchPageSchema>;

/** What one run found for one watch: an item of `GET /alerts`, and the `alert:new` event. */
export const watchAlertSchema = z.object({
  id: z.uuid(),
  watchId: z.uuid(),
  watchName: z.string(),
  count: z.int(),
  viewed: z.boolean().describe('The member has opened these matches already'),
});
export type WatchAlert = z.infer<typeof watchAlertSchema>;

export const alertListSchema = z.object({
  items: z.array(watchAlertSchema).describe(`Oldest first, ${ALERTS_PER_CALL} at most`),
});
