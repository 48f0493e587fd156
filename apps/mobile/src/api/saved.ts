import type { Listing } from '@haabaan/core/listing';
import {
  savedChangeSchema,
  savedListSchema,
  type SavedChange,
  type SavedList,
  type TapDetails,
} from '@haabaan/core/saved';
import { call } from './client';

// Answers are checked, since a tap leaves the queue on the strength of one.
export const savedServer = {
  list: async (): Promise<SavedList> => savedListSchema.parse(await call('GET', '/saved')),
  time: async (): Promise<{ serverTime: string }> =>
    savedListSchema.pick({ serverTime: true }).parse(await call('GET', '/time', { anonymous: true })),
  send: async (listingId: string, saved: boolean, body: TapDetails): Promise<SavedChange> =>
    savedChangeSchema.parse(await call(saved ? 'PUT' : 'DELETE', `/saved/${listingId}`, { body })),
};

export async function fetchSavedDetails(ids: string[]): Promise<Listing[]> {
  return (await call<{ items: Listing[] }>('GET', '/saved/details', { query: { ids: ids.join(',') } })).items;
}
