import type { BangkokDay } from '@haabaan/core/calendar';
import type { Breakdown, Pulse, Segment } from '@haabaan/core/pulse';
import type { Language } from '@haabaan/core/vocabulary';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call, SERVER_URL } from './client';

interface Wanted extends Partial<Segment> {
  /** The latest week when left out, so that the last Pulse is found again offline. */
  week?: BangkokDay;
  /** The busiest areas when empty. */
  areas: readonly string[];
}

/** While another week or segment loads, the last answer stays as a placeholder. */
export function usePulse({ week, areas, type, bedrooms }: Wanted, enabled = true): UseQueryResult<Pulse> {
  const query = { week, areas: areas.join(), type: type ?? undefined, bedrooms: bedrooms ?? undefined };
  return useQuery({
    queryKey: ['pulse', query],
    queryFn: ({ signal }) => call<Pulse>('GET', '/pulse', { query, signal, anonymous: true }),
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useBreakdown(area: string, week: BangkokDay): UseQueryResult<Breakdown> {
  const query = { area, week };
  return useQuery({
    queryKey: ['pulse-breakdown', query],
    queryFn: ({ signal }) => call<Breakdown>('GET', '/pulse/breakdown', { query, signal, anonymous: true }),
    placeholderData: keepPreviousData,
  });
}

export function spreadsheetAddress(week: BangkokDay, areas: readonly string[], language: Language): string {
  return `${SERVER_URL}/api/pulse.csv?${new URLSearchParams({ week, areas: areas.join(), language })}`;
}
