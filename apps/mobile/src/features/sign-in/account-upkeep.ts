import { useEffect } from 'react';
import { acceptProfile, currentMember, finishSignOut, reloadProfile, updateProfile, useMember } from '@/auth';
import { currentLanguageChoice, useLanguageChoice } from '@/i18n';
import { useOnline } from '@/lib';
import { useForeground, useMemberConnection, useSocketConnect, useSocketEvent } from '@/socket';

const SIGN_OUT_RETRY_MS = 10_000;

// What fails here is tried again at the next connection or return to the app.
const untilNextTime = (): void => {};

function sendLanguage(): void {
  const [member, language] = [currentMember(), currentLanguageChoice()];
  if (member && member.language !== language) updateProfile({ language }).catch(untilNextTime);
}

const catchUp = (): void => void reloadProfile().then(sendLanguage, untilNextTime);

/** Keeps the socket open, and the member and their language in step with their other devices. */
export function useAccountUpkeep(): void {
  const [member, choice, online] = [useMember(), useLanguageChoice(), useOnline()];
  useMemberConnection();
  useSocketEvent('me:changed', acceptProfile);
  useSocketConnect(catchUp);
  useForeground(catchUp);
  useEffect(() => {
    if (online) sendLanguage();
  }, [member?.id, member?.language, choice, online]);
  useEffect(() => {
    if (!online) return;
    void finishSignOut();
    // The first call after the network returns can still fail.
    const timer = setInterval(() => void finishSignOut(), SIGN_OUT_RETRY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
