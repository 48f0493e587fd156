import { listingCardsSchema, listingSchema } from '@haabaan/core/listing';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { loadCards } from '../cards';
import { checkIfDue } from '../catalogue';
import { loadListings } from './load-listings';
import { similarHomes } from './similar';

const params = z.object({ id: z.uuid() });
const noSuchListing = (): Refusal => new Refusal(404, 'not_found', 'There is no such listing.');

export const listingFeature: Feature = {
  routes(api, services) {
    api.get(
      '/listings/:id',
      { schema: { summary: 'A listing, active or not', params, response: { 200: listingSchema } } },
      async (request) => {
        const [listing] = await loadListings(services.db, [request.params.id]);
        if (!listing) throw noSuchListing();
        checkIfDue(services, listing.id);
        return listing;
      },
    );
    api.get(
      '/listings/:id/similar',
      { schema: { summary: 'Homes like it that are still on offer', params, response: { 200: listingCardsSchema } } },
      async (request) => {
        const [card] = (await loadCards(services.db, [request.params.id])).values();
        if (!card) throw noSuchListing();
        return { items: similarHomes(services.search, card) };
      },
    );
  },
};
