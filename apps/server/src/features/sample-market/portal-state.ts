import { bangkokDay } from '@haabaan/core/calendar';
import { answerRequest, createMarket, type PortalAnswer, type SampleMarket } from '@haabaan/sample-market';
import type { Services } from '../../services';
import type { Settings } from '../../settings';

/** What the sample portals of one server or command are showing. */
export interface PortalState {
  /** Made on first use, since most starts never need it. */
  market?: SampleMarket;
  /** Whether our own server answers for them. */
  mounted?: boolean;
  /** While a run reads them, the moment that it is for. */
  heldAt?: Date;
}

const states = new WeakMap<Settings, PortalState>();

export function portalState({ settings }: Services): PortalState {
  if (!states.has(settings)) states.set(settings, {});
  return states.get(settings)!;
}

export function marketOf(services: Services): SampleMarket {
  return (portalState(services).market ??= createMarket());
}

export function answerFor(services: Services, request: { path: string; origin: string }): Promise<PortalAnswer> {
  const day = bangkokDay(portalState(services).heldAt ?? services.now());
  return answerRequest(marketOf(services), { ...request, day });
}
