import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from './online';

interface Fetched<Exports> {
  exports?: Exports;
  failed?: boolean;
}

export interface Script<Exports> {
  fetch: () => void;
  /** Fetches it once `wanted`, and after a failure again whenever the signal returns. */
  useFetched: (wanted?: boolean) => Fetched<Exports>;
}

/** A part of the website that stays out of the first screen's download. */
export function scriptOnDemand<Exports>(load: () => Promise<Exports>): Script<Exports> {
  const useStore = create<Fetched<Exports>>(() => ({}));
  const fetch = (): void => {
    if (useStore.getState().exports) return;
    useStore.setState({ failed: false });
    load().then(
      (exports) => useStore.setState({ exports, failed: false }),
      () => useStore.setState({ failed: true }),
    );
  };
  return {
    fetch,
    useFetched(wanted = true) {
      const online = useOnline();
      // Offline too, since the service worker may hold it.
      useEffect(() => void (wanted && fetch()), [wanted, online]);
      return useStore();
    },
  };
}
