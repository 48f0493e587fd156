import { beforeAll, beforeEach, expect, test } from 'vitest';
import { cards, setUpWebsite } from './support';
import { callerFor, chooseSampleAccount, eraseSampleAccounts, openSignedIn } from './support/sign-in';

const site = setUpWebsite();
const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();
const go = (page, name) => page.getByRole('link', { name, exact: true }).click();
const desktop = { profile: 'desktop' };

let home, nok;
beforeAll(async () => void ([home] = await site.server.seed([{}])));
beforeEach(async () => {
  await eraseSampleAccounts(site.server);
  nok = await callerFor(site.server);
});

test('no script can read a token, and tabs that open at once all stay signed in', async () => {
  await nok('PUT', `/saved/${home}`);
  const first = await openSignedIn(site, '/saved', desktop);
  const tabs = [first, await first.context().newPage(), await first.context().newPage()];
  await Promise.all(tabs.map((tab) => tab.goto('/saved')));
  for (const tab of tabs) await shown(tab, 'Synced');

  const [cookie] = await first.context().cookies();
  const readable = await first.evaluate(() => document.cookie + JSON.stringify(localStorage));
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(readable).not.toMatch(new RegExp(`${cookie.value}|eyJhbGci`));

  await go(first, 'Profile');
  await button(first, 'Sign out').click();
  for (const tab of tabs.slice(1)) await button(tab, 'Sign in').waitFor();
});

test("signing out with unsent taps warns first, and the next account gets nothing of the last one's", async () => {
  const page = await openSignedIn(site, '/?deal=rent', desktop);
  await cards(page).waitFor();
  await go(page, 'Profile');
  await button(page, 'Sign out').waitFor();
  await page.goBack();
  await page.context().setOffline(true);
  await button(page, 'Save listing').click();
  await go(page, 'Profile');
  expect(await button(page, 'Delete my account and data').isDisabled()).toBe(true);
  await button(page, 'Sign out').click();
  await page.getByText('1 change to your saved listings hasn’t been sent').waitFor();
  await button(page, 'Sign out anyway').click();
  await shown(page, 'Browsing as a guest');
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('saved')))).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await button(page, 'Sign in').click();
  await chooseSampleAccount(page, 'Alex');
  await go(page, 'Saved');
  await shown(page, 'Synced');
  for (const call of [nok, await callerFor(site.server, 'Alex')])
    expect((await call('GET', '/saved')).body.items).toEqual([]);
});

test('a session that has run out opens the Sign-in sheet, and the tap that met it is not lost', async () => {
  const page = await openSignedIn(site, '/saved', desktop);
  await shown(page, 'Synced');
  await go(page, 'Search');
  await page.context().clearCookies();
  site.server.faults.add('/saved', 401, { times: 1, method: 'PUT' });
  await button(page, 'Save listing').click();
  await shown(page, 'Your session has ended. Sign in again to carry on.');
  await chooseSampleAccount(page);
  await expect.poll(async () => (await nok('GET', '/saved')).body.items).toHaveLength(1);
});

test("a guest's language goes with them into the account, and a change reaches their other device", async () => {
  const phone = await site.open('/profile');
  await phone.getByRole('radio', { name: 'ไทย' }).tap();
  await button(phone, 'เข้าสู่ระบบ').tap();
  await chooseSampleAccount(phone);
  await expect.poll(async () => (await nok('GET', '/me')).body.language).toBe('th');

  const laptop = await site.open('/profile', desktop);
  await button(laptop, 'Sign in').click();
  await chooseSampleAccount(laptop);
  await button(laptop, 'ออกจากระบบ').waitFor();
  await laptop.getByRole('radio', { name: 'English' }).click();
  await button(phone, 'Sign out').waitFor();
});

test('deleting needs the word DELETE, and signs out every device', async () => {
  await nok('PUT', `/saved/${home}`);
  const laptop = await openSignedIn(site, '/saved', desktop);
  const phone = await openSignedIn(site, '/profile');
  await cards(laptop).waitFor();
  await button(phone, 'Delete my account and data').tap();
  await phone.getByLabel('Type DELETE to confirm').fill('DELET');
  expect(await button(phone, 'Delete everything').isDisabled()).toBe(true);
  await phone.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(phone, 'Delete everything').tap();

  await shown(phone, 'Browsing as a guest');
  await shown(laptop, 'Your shortlist, on every device');
  expect((await nok('GET', '/me')).status).toBe(401);
  for (const page of [phone, laptop]) {
    const stored = () => page.evaluate(() => Object.keys(localStorage).filter((key) => /^saved|member/.test(key)));
    await expect.poll(stored).toEqual([]);
  }
});
