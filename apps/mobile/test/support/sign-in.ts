import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Picks a sample account in the open Sign-in sheet, and waits until it is signed in. */
export async function chooseSampleAccount(account = 'Nok') {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`(Continue as|ใช้บัญชีตัวอย่าง) ${account}`) }));
  await waitFor(() => expect(require('@/auth').currentMember()?.displayName).toBe(account));
}

/** Signs in without the sheet, before or after a launch. */
export async function signIn(app, account = 'Nok') {
  const { body } = await app.server.call('POST', '/auth/sample-token', { account });
  await require('@/auth').signInWith(body.idToken);
}

/** For `afterEach`: the member outlives a launch, as on a phone. */
export async function signOut() {
  const { closeGate, finishSignOut, leaveAccount } = require('@/auth');
  leaveAccount();
  closeGate();
  await finishSignOut();
}

export { callerFor, eraseSampleAccounts } from '../../../server/test/accounts/sample-accounts';
