import type { SavedChange, SavedList, TapDetails } from '@haabaan/core/saved';

export interface TextStorage {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
}

export interface DeviceClocks {
  /** The date as the device has it, which may be wrong and may be changed at any moment. */
  wall: () => number;
  /** Milliseconds that nobody can set. They start again with each launch, and may stand still during sleep. */
  monotonic: () => number;
}

/** The server's reasons for refusing a tap for good. Any other failure is tried again. */
export const FINAL_REFUSALS = ['not_found', 'too_many_saved', 'invalid'] as const;
export type FinalRefusal = (typeof FINAL_REFUSALS)[number];

export interface SavedServer {
  list: () => Promise<SavedList>;
  time: () => Promise<{ serverTime: string }>;
  /** Rejects with an error whose `code` is the server's, when the server answered. */
  send: (listingId: string, saved: boolean, details: TapDetails) => Promise<SavedChange>;
}

/** All that sync needs of a platform, so that the same code runs on phones, on the website and in simulation. */
export interface SyncPorts {
  memberId: string;
  storage: TextStorage;
  clocks: DeviceClocks;
  server: SavedServer;
  newId: () => string;
  /** Runs `work` after a pause, and returns the way to call that off. */
  later: (work: () => void, ms: number) => () => void;
  onRefused: (reason: FinalRefusal) => void;
}
