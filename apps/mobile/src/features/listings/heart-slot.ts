import type { ListingCard } from '@haabaan/core/listing';
import { createContext, type ComponentType } from 'react';

/** The heart that cards show. The root layout fills it, so that cards know nothing of saving. */
export const HeartSlot = createContext<ComponentType<{ listing: ListingCard }>>(() => null);
