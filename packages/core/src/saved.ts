import { z } from 'zod';
import { listingCardSchema } from './listing';
import { comparablePrice } from './money';

export const MAX_SAVED_LISTINGS = 2000;
export const DETAILS_PER_CALL = 20;

export const savedItemSchema = z.object({
  listing: listingCardSchema,
  savedAt: z.iso.datetime(),
  savedPrice: listingCardSchema.pick({ priceThb: true, rentPeriod: true }).describe('The price when it was saved'),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

const stamps = {
  revision: z.int().describe("Rises with each of the member's taps, so that a late answer can be told from a new one"),
  serverTime: z.iso.datetime(),
};

export const savedListSchema = z.object({ items: z.array(savedItemSchema).describe('Newest first'), ...stamps });
export type SavedList = z.infer<typeof savedListSchema>;

/** Where one listing stands after a tap: the tap's answer, and the `saved:changed` event. */
export const savedChangeSchema = z.object({
  listingId: z.guid(),
  item: savedItemSchema.nullable().describe('Null when it is not saved'),
  ...stamps,
});
export type SavedChange = z.infer<typeof savedChangeSchema>;

export const tapDetailsSchema = z.object({
  tappedAt: z.iso
    .datetime({ offset: true })
    .optional()
    .describe("When the heart was tapped, on the server's clock. Left out, or in the future, it means now."),
  undo: z.boolean().optional().describe('Restores the saved date and price from before the removal'),
});
export type TapDetails = z.infer<typeof tapDetailsSchema>;

/** How far the price has moved since it was saved, in whole baht for the period that is now advertised. */
export function priceMoveSinceSaved({ listing, savedPrice }: SavedItem): number {
  const thenMonthly = comparablePrice(savedPrice.priceThb, savedPrice.rentPeriod);
  return listing.priceThb - Math.round(thenMonthly / comparablePrice(1, listing.rentPeriod));
}
