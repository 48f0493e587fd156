import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { HOMES } from '../apps/server/test/assistant/chatter';
import { startModelStandIn } from '../apps/server/test/assistant/model-stand-in';
import { startTestServer } from '../apps/server/test/support/server';
import { axeViolations, cards, screenshot, setUpWebsite } from './support';
import { chooseSampleAccount, eraseSampleAccounts, openSignedIn } from './support/sign-in';

// The stand-in gives no usable answer, so replies are the built-in ones. A test can make it hold one back.
const model = await startModelStandIn();
const site = setUpWebsite(() => startTestServer({ MODEL_URL: model.url }));
let ids;
beforeAll(async () => (ids = await site.server.seed(HOMES)));
afterEach(() => eraseSampleAccounts(site.server));
afterAll(() => model.close());

const button = (page, name) => page.getByRole('button', { name, exact: true });
const searchBox = (page) => page.getByRole('textbox', { name: /Describe the home|อธิบายบ้าน/ });
const composer = (page) => page.getByRole('textbox', { name: /^(Message|ข้อความ)$/ });
const header = (page) => page.getByTestId('interpretation');
const replies = (page) => page.getByTestId('assistant-message');

async function search(page, text) {
  await searchBox(page).fill(text);
  await searchBox(page).press('Enter');
}
async function ask(page, text) {
  await composer(page).fill(text);
  await button(page, /^(Send|ส่ง)$/).click();
}
async function newChat(options = {}) {
  const page = await openSignedIn(site, '/concierge', options);
  await page.getByRole('heading', { name: /Ask about homes|ถามเรื่องบ้าน/ }).waitFor();
  await page.getByRole('button', { name: /New chat|แชตใหม่/ }).click();
  await composer(page).waitFor();
  return page;
}

describe('AI search', () => {
  test('Acceptance check 8: the header shows the parsed chips, the match count and the quota', async () => {
    const page = await openSignedIn(site);
    await search(page, '2 bed condo near Patong under 40k');
    await header(page).getByText('1 match · Quota 1/20 today').waitFor();
    for (const chip of ['Rent', 'Patong', 'Condo', '≤ 40,000 THB', '2+ bed'])
      await button(header(page), `Remove ${chip}`).waitFor();
    await expect.poll(() => cards(page).count()).toBe(1);
    await screenshot(page, 'ai-search');
    expect(await axeViolations(page)).toEqual([]);

    await button(page, 'Remove ≤ 40,000 THB').click();
    await header(page).getByText('2 matches · Quota 1/20 today').waitFor();
  });

  test('Acceptance check 9: after five searches a guest’s input is disabled, also after a reload', async () => {
    const page = await site.open();
    for (let count = 1; count <= 5; count++) {
      await search(page, `condo in Kata under ${count}0k`);
      await page.getByText(`Quota ${count}/5 today`).waitFor();
    }
    for (const step of [() => screenshot(page, 'ai-search-spent'), () => page.reload(), () => {}]) {
      await page.getByText('Resets at 00:00').waitFor();
      expect(await searchBox(page).isEditable()).toBe(false);
      await step();
    }
    await page.getByRole('radio', { name: 'Buy' }).click();
    await expect.poll(() => page.url()).toContain('deal=sale');
    await button(page, 'Sign in for more').click();
    await chooseSampleAccount(page);
    await expect.poll(() => searchBox(page).isEditable()).toBe(true);
  });

  test.each(['phone', 'desktop'])(
    'a failure offers Retry, and Thai names what was not understood (%s)',
    async (profile) => {
      const page = await site.open('/', { language: 'th', profile });
      site.server.faults.add('/ai-search', 500, { times: 1, method: 'POST' });
      await search(page, 'เช่าคอนโดแถวนาร์เนีย 2ห้องนอนไม่เกิน4หมื่นใกล้ห้าง');
      await page.getByRole('button', { name: 'ลองอีกครั้ง' }).click();
      for (const text of ['ตรง 0 รายการ · โควตาวันนี้ 1/5', 'ไม่รู้จักสถานที่ชื่อ “นาร์เนีย”', 'ไม่ได้ใช้คำว่า “ใกล้ห้าง”'])
        await header(page).getByText(text).waitFor();
      await screenshot(page, `ai-search-th-${profile}`);
    },
  );
});

describe('the concierge', () => {
  test('Acceptance check 10: every cited card opens an active listing in Rawai with a pool', async () => {
    const page = await newChat();
    await screenshot(page, 'thread-new');
    await ask(page, 'pool villas for sale in Rawai');
    await page.getByText('Quota 1/30 today').waitFor();
    const links = replies(page).getByRole('link');
    await expect.poll(() => links.count()).toBe(2);
    await screenshot(page, 'thread');
    expect(await axeViolations(page)).toEqual([]);
    for (const link of await links.all()) {
      await link.click();
      await page.waitForURL('**/listing/*');
      const { body } = await site.server.call('GET', `/listings/${new URL(page.url()).pathname.split('/').at(-1)}`);
      expect(body).toMatchObject({ status: 'active', areaName: 'Rawai', facilities: expect.arrayContaining(['pool']) });
      await page.getByText('Pool', { exact: true }).waitFor();
      await page.goBack();
    }
    await button(page, 'Back').click();
    await page.getByRole('link', { name: /pool villas for sale in Rawai/ }).waitFor();
    await screenshot(page, 'threads');
    expect(await axeViolations(page)).toEqual([]);
  });

  test('Acceptance check 11: after a relaunch with no network the chat can be read but is disabled', async () => {
    const page = await newChat({ serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await ask(page, 'condos in Kata');
    await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('"role":"assistant"');
    await page.context().setOffline(true);
    await page.reload();
    await page.getByText("You're offline").waitFor();
    await replies(page).getByText('I found 7 matches').waitFor();
    expect(await composer(page).isEditable()).toBe(false);
    await page.goto('/concierge');
    expect(await page.getByRole('button', { name: 'New chat' }).isDisabled()).toBe(true);
    await page.goto('/');
    expect(await searchBox(page).isEditable()).toBe(false);
  });

  test('a lost connection turns typing off and keeps the text, and the question is stored once', async () => {
    const page = await newChat();
    let release;
    const held = new Promise((resolve) => (release = resolve));
    model.says(() => held);
    await ask(page, 'condos in Kata');
    const typing = page.getByRole('status', { name: 'The concierge is typing' });
    await typing.waitFor();
    for (const socket of site.server.services.io.sockets.sockets.values()) socket.conn.close();
    await typing.waitFor({ state: 'hidden' });
    expect(await composer(page).inputValue()).toBe('condos in Kata');

    await button(page, 'Send').click();
    release('');
    await replies(page).waitFor();
    await page.reload();
    await replies(page).waitFor();
    await page.getByText('Quota 1/30 today').waitFor();
    expect([await page.getByTestId('user-message').count(), await composer(page).inputValue()]).toEqual([1, '']);
  });

  test.each(['phone', 'desktop'])(
    'a guest asks about a listing in Thai, then deletes the chat (%s)',
    async (profile) => {
      const page = await site.open(`/listing/${ids[6]}`, { language: 'th', profile });
      await page.getByRole('button', { name: /ถามผู้ช่วย/ }).click();
      await chooseSampleAccount(page);
      await button(page, 'หาที่คล้ายกัน').click();
      await replies(page).getByText('ทั้งหมด 6 รายการ').waitFor();
      await ask(page, 'เปรียบเทียบให้หน่อย');
      const latest = replies(page).getByText('ราคาต่ำที่สุด');
      await expect.poll(async () => (await latest.boundingBox()).y).toBeLessThan(300);
      await composer(page).fill('ที่ตั้ง ผู้ใช้ น้ำ\nบรรทัดที่สอง');
      await expect.poll(() => composer(page).evaluate((box) => box.scrollHeight - box.clientHeight)).toBeLessThan(2);
      await screenshot(page, `thread-th-${profile}`);

      const address = page.url();
      await button(page, 'ลบแชต').click();
      await button(page, 'ลบ').click();
      await page.waitForURL('**/listing/*');
      await page.goto(address);
      await page.getByText('ไม่พบแชตนี้').waitFor();
    },
  );
});
