import { profileSchema, type Profile } from '@haabaan/core/member';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { queryClient } from '@/api/query-client';
import { onOtherTabWrite } from './other-tabs';

const KEY = 'member.v1';

/** Who is signed in on this device. It holds no token. */
export const accountStorage = createMMKV({ id: 'account' });

function storedMember(): Profile | null {
  try {
    return profileSchema.parse(JSON.parse(accountStorage.getString(KEY) ?? ''));
  } catch {
    return null;
  }
}

interface State {
  member: Profile | null;
  /** The last member left by their own choice, here. */
  leftByChoice: boolean;
}

const useMemberState = create<State>(() => ({ member: storedMember(), leftByChoice: false }));

export const useMember = (): Profile | null => useMemberState((state) => state.member);
export const useMemberId = (): string | undefined => useMemberState((state) => state.member?.id);
export const currentMember = (): Profile | null => useMemberState.getState().member;

/** Calls back, before anything else runs, whenever the account changes. Returns the way to stop. */
export function onAccountChange(listener: (state: State) => void): () => void {
  return useMemberState.subscribe((state, before) => {
    if (state.member?.id !== before.member?.id) listener(state);
  });
}

function show(member: Profile | null, leftByChoice = false): void {
  useMemberState.setState({ member: replaceEqualDeep(currentMember(), member), leftByChoice });
}

export function setMember(member: Profile | null, { leftByChoice = false } = {}): void {
  if (member) accountStorage.set(KEY, JSON.stringify(member));
  else accountStorage.remove(KEY);
  show(member, leftByChoice);
}

onOtherTabWrite(KEY, () => show(storedMember()));
onAccountChange(({ member }) =>
  queryClient.removeQueries({ queryKey: ['member'], predicate: ({ queryKey }) => queryKey[1] !== member?.id }),
);
