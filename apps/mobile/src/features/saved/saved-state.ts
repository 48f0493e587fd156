import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { savedServer } from '@/api/saved';
import { currentMember, onAccountChange, onOtherTabWrite } from '@/auth';
import { translate } from '@/i18n';
import { showToast } from '@/ui';
import { MAX_SAVED_LISTINGS } from '@haabaan/core/saved';
import { detailStore } from './detail-store';
import { SavedEngine, type SavedView } from './sync/saved-engine';
import { eraseAccounts, eraseOtherAccounts, TAP_PREFIX } from './sync/shelf';

const NOBODY: SavedView = { items: new Map(), waiting: 0, loaded: false, failing: false };

const storage = createMMKV({ id: 'saved' });

export const useSaved = create<SavedView>(() => NOBODY);

let engine: SavedEngine | undefined;

/** The engine of whoever is signed in. */
export const savedEngine = (): SavedEngine | undefined => engine;

function stop(): void {
  engine?.stop();
  engine = undefined;
  useSaved.setState(NOBODY);
}

function start(): void {
  stop();
  const memberId = currentMember()?.id;
  if (!memberId) return;
  eraseOtherAccounts(storage, memberId);
  engine = new SavedEngine(
    {
      memberId,
      storage,
      server: savedServer,
      clocks: { wall: () => Date.now(), monotonic: () => performance.now() },
      newId: randomUUID,
      later(work, ms) {
        const timer = setTimeout(work, ms);
        return () => clearTimeout(timer);
      },
      onRefused: (reason) =>
        showToast(
          translate(reason === 'too_many_saved' ? 'saved.tooMany' : 'saved.refused', { limit: MAX_SAVED_LISTINGS }),
        ),
    },
    (view) => useSaved.setState(view),
  );
  void engine.catchUp();
}

/** Runs an engine for each member in turn. Returns the way to stop. */
export function followMembers(): () => void {
  start();
  const stopFollowing = onAccountChange(start);
  return () => {
    stopFollowing();
    stop();
  };
}

onOtherTabWrite(`.${TAP_PREFIX}`, () => engine?.noticeOtherTabs());
onAccountChange(({ member, leftByChoice }) => {
  if (!member) eraseAccounts(storage, { spareTaps: !leftByChoice });
  void detailStore.clear().catch(() => {});
});
