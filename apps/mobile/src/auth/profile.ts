import type { Profile, ProfileChanges } from '@haabaan/core/member';
import { getMe, patchMe } from '@/api/account';
import { chooseLanguage } from '@/i18n';
import { currentMember, setMember } from './member';

let languagesOnTheirWay = 0;

/** Takes the server's word on the member. A language chosen on another device is taken up here. */
export function acceptProfile(profile: Profile): void {
  const known = currentMember();
  if (profile.id !== known?.id) return;
  if (profile.language !== known.language && languagesOnTheirWay === 0) chooseLanguage(profile.language);
  setMember(profile);
}

export async function reloadProfile(): Promise<void> {
  if (currentMember()) acceptProfile(await getMe());
}

/** Changes the member on the server, and then here. Throws a `CallFailure`. */
export async function updateProfile(changes: ProfileChanges): Promise<void> {
  const languages = changes.language ? 1 : 0;
  languagesOnTheirWay += languages;
  try {
    acceptProfile(await patchMe(changes));
  } finally {
    languagesOnTheirWay -= languages;
  }
}
