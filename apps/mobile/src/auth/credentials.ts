import { provideCredentials } from '@/api/client';
import { openGate } from './gate';
import { currentMember } from './member';
import { endSession } from './sign-in-out';
import { isMembersToken, isSessionEnd, sessionToken } from './tokens';

async function tokenOrSheet(refused?: string): Promise<string | null> {
  try {
    return await sessionToken(refused);
  } catch (error) {
    if (isSessionEnd(error) && !currentMember()) openGate({ expired: true });
    throw error;
  }
}

function giveUp(refused: string): void {
  if (!isMembersToken(refused)) return;
  endSession({ leftByChoice: false });
  openGate({ expired: true });
}

provideCredentials({ token: tokenOrSheet, renew: tokenOrSheet, giveUp });
