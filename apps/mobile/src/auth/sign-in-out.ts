import { deleteMe, postIdToken, postSignOut } from '@/api/account';
import { chooseLanguage } from '@/i18n';
import { accountStorage, currentMember, setMember } from './member';
import { holdAccessToken, renewalsDone } from './tokens';
import { vault } from './vault';

const OWED = 'sign-out-owed';

let finishing: Promise<void> | undefined;

async function tellServer(): Promise<void> {
  await renewalsDone();
  if (!accountStorage.contains(OWED) || currentMember()) return;
  await postSignOut(await vault.proof());
  await vault.keep();
  accountStorage.remove(OWED);
}

/** Ends on the server a session that has been left here. Without a network it stays owed. */
export function finishSignOut(): Promise<void> {
  return (finishing ??= tellServer()
    .catch(() => {})
    .finally(() => (finishing = undefined)));
}

export async function signInWith(idToken: string): Promise<void> {
  await finishSignOut();
  const { accessToken, refreshToken, user } = await postIdToken(idToken, vault.usesCookie);
  await vault.keep(refreshToken);
  accountStorage.remove(OWED);
  // An account that has chosen no language takes this device's.
  if (user.language !== 'system') chooseLanguage(user.language);
  setMember(user);
  holdAccessToken(accessToken);
}

/** Signs out at once, with or without a network. */
export function endSession(how: { leftByChoice: boolean }): void {
  accountStorage.set(OWED, true);
  setMember(null, how);
  void finishSignOut();
}

export const leaveAccount = (): void => endSession({ leftByChoice: true });

/** Erases the account on the server, then signs out. Throws a `CallFailure`. */
export async function eraseAccount(): Promise<void> {
  await deleteMe();
  leaveAccount();
}
