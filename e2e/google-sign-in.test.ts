import { afterAll, expect, test } from 'vitest';
import { CLIENT_ID, startKeyServer } from '../apps/server/test/accounts/support';
import { startTestServer } from '../apps/server/test/support/server';
import { setUpWebsite } from './support';

let google;
const site = setUpWebsite(async () => startTestServer((google = await startKeyServer()).environment));
afterAll(() => google.close());

/** Opens the sheet, with a stand-in for Google's page: the browser is answered here and never reaches Google. */
async function signInThrough(answer) {
  const page = await site.open('/profile', { profile: 'desktop' });
  const asked = {};
  await page.context().route('https://accounts.google.com/**', async (route) => {
    Object.assign(asked, Object.fromEntries(new URL(route.request().url()).searchParams));
    const back = `${asked.redirect_uri}#${new URLSearchParams({ state: asked.state, ...(await answer(asked)) })}`;
    await route.fulfill({ contentType: 'text/html', body: `<script>location = ${JSON.stringify(back)}</script>` });
  });
  await page.getByRole('button', { name: 'Sign in' }).click();
  const closed = page.waitForEvent('popup').then((popup) => popup.isClosed() || popup.waitForEvent('close'));
  await page.getByRole('button', { name: 'Continue with Google', disabled: false }).click();
  await closed;
  return { page, asked };
}

test("the website asks Google with the server's client id, and signs in with the ID token that comes back", async () => {
  const { page, asked } = await signInThrough(async ({ nonce }) => ({ id_token: await google.idToken({ nonce }) }));
  await page.getByText('สมชาย ใจดี').waitFor();
  expect(asked).toMatchObject({
    client_id: CLIENT_ID,
    response_type: 'id_token',
    redirect_uri: `${site.server.url}/oauthredirect`,
  });
});

test('the Google button, lost with the signal, comes with Retry', async () => {
  const page = await site.open('/profile');
  await page.route(/google-button.*\.js/, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await page.getByRole('button', { name: 'Continue with Google', disabled: false }).waitFor();
});

test('cancelling at Google changes nothing and shows no error', async () => {
  const { page } = await signInThrough(() => ({ error: 'access_denied' }));
  await page.getByRole('button', { name: 'Continue with Google', disabled: false }).waitFor();
  expect([await page.getByRole('alert').count(), await page.context().cookies()]).toEqual([0, []]);
});
