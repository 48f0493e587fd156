import { isSpent, type Quota } from '@haabaan/core/ai-search';
import { DAY_MS } from '@haabaan/core/calendar';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readSearchQuota } from '@/api/ai-search';
import { readChatQuota } from '@/api/concierge';
import { useMemberId } from '@/auth';
import { useFormats, useT } from '@/i18n';
import { clamp } from '@/lib';

const LEAST_WAIT_MS = 30_000;

interface DailyQuota {
  /** "Quota 1/20 today", or empty while it is not known. */
  label: string;
  /** When it is used up, the time at which it starts again. */
  resets: string | null;
  /** Takes the figure that came with an answer. */
  record: (quota: Quota) => void;
}

export function useQuota(kind: 'search' | 'chat'): DailyQuota {
  const t = useT();
  const formats = useFormats();
  const client = useQueryClient();
  const memberId = useMemberId();
  const queryKey = memberId ? ['member', memberId, 'quota', kind] : ['guest-quota', kind];
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => (kind === 'search' ? readSearchQuota(signal) : readChatQuota(signal)),
    enabled: kind === 'search' || !!memberId,
    // The server says when the day is over. The device's clock only says when to ask.
    refetchInterval: ({ state }) =>
      !!state.data?.used && clamp(Date.parse(state.data.resetsAt) - Date.now(), LEAST_WAIT_MS, DAY_MS),
    refetchOnWindowFocus: 'always',
  });
  return {
    label: data ? t('aiSearch.quota', { used: data.used, limit: data.limit }) : '',
    resets: data && isSpent(data) ? t('aiSearch.resets', { time: formats.time(data.resetsAt) }) : null,
    record(quota) {
      // A reading that is still on its way is older than this.
      void client.cancelQueries({ queryKey }, { revert: false });
      client.setQueryData(queryKey, quota);
    },
  };
}
