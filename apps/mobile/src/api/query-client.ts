import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows the Retry row at once. Answers are kept, because they are what shows offline.
    queries: { retry: false, staleTime: 60_000, gcTime: Infinity },
    // A change made offline fails in plain sight instead of waiting unseen.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
