import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { postThread } from '@/api/concierge';
import { whenSignedIn } from '@/auth';
import { translate } from '@/i18n';
import { showToast } from '@/ui';

export const threadRoute = (id: string): string => `/thread/${id}`;

/** Opens a new thread, after the Sign-in sheet for a guest. */
export function useOpenThread(): { open: (listingId?: string) => void; opening: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: postThread,
    onError: () => showToast(translate('concierge.notOpened')),
  });
  return {
    opening: isPending,
    open(listingId) {
      if (!isPending) whenSignedIn(() => mutate(listingId, { onSuccess: ({ id }) => router.push(threadRoute(id)) }));
    },
  };
}

export const useAskConcierge = (): ((listingId: string) => void) => useOpenThread().open;
