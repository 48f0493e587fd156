import './credentials';

export { closeGate, openGate, useGate, whenSignedIn } from './gate';
export { currentMember, onAccountChange, useMember, useMemberId } from './member';
export { onOtherTabWrite } from './other-tabs';
export { acceptProfile, reloadProfile, updateProfile } from './profile';
export { eraseAccount, finishSignOut, leaveAccount, signInWith } from './sign-in-out';
export { isSessionEnd, sessionToken } from './tokens';
