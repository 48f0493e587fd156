/** Picks a sample account in the open Sign-in sheet, in either language, and waits for the sheet to go. */
export async function chooseSampleAccount(page, account = 'Nok') {
  const button = page.getByRole('button', { name: new RegExp(`(Continue as|ใช้บัญชีตัวอย่าง) ${account}`) });
  await button.click();
  await button.waitFor({ state: 'hidden' });
}

/**
 * Opens a browser profile that is already signed in to a sample account. The accounts last as long as the server,
 * so `eraseSampleAccounts` gives a test new ones.
 */
export async function openSignedIn(site, path = '/', { account = 'Nok', ...options } = {}) {
  const page = await site.open('/api/health', options);
  const { body } = await site.server.call('POST', '/auth/sample-token', { account });
  const answer = await page.request.post('/api/auth/google', { data: { ...body, cookie: true } });
  const { user } = await answer.json();
  await page.evaluate((member) => localStorage.setItem('account\\member.v1', member), JSON.stringify(user));
  await page.goto(path);
  return page;
}

export { callerFor, eraseSampleAccounts } from '../../apps/server/test/accounts/sample-accounts';
