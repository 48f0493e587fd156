import type { FastifyInstance } from 'fastify';
import type { Feature } from './feature';
import { accountsFeature } from './features/accounts';
import { aiSearchFeature } from './features/ai-search';
import { catalogueFeature } from './features/catalogue';
import { conciergeFeature } from './features/concierge';
import { listingFeature } from './features/listing';
import { mapFeature } from './features/map';
import { mediaFeature } from './features/media';
import { pulseFeature } from './features/pulse';
import { savedFeature } from './features/saved';
import { searchFeature } from './features/search';
import { shareFeature } from './features/share';
import { siteFeature } from './features/site';
import { watchesFeature } from './features/watches';
import { buildApp } from './http/app';
import type { Runtime } from './runtime';

/** Loads search, keeps it current and builds the app with every feature, after any that the caller adds. */
export async function createApplication(
  { services, readModel }: Runtime,
  extra: Feature[] = [],
): Promise<FastifyInstance> {
  await readModel.load();
  services.inBackground('following the catalogue', () => readModel.follow(services));
  return buildApp(services, [
    ...extra,
    siteFeature,
    searchFeature(readModel),
    listingFeature,
    mapFeature,
    mediaFeature,
    catalogueFeature,
    accountsFeature,
    savedFeature,
    shareFeature,
    pulseFeature,
    watchesFeature,
    aiSearchFeature,
    conciergeFeature,
  ]);
}
