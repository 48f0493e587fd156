import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { nextRevision } from '../../src/db/revision';
import { chatMessages } from '../../src/db/schema/assistant';
import { listings, sourceReads, sources } from '../../src/db/schema/catalogue';
import { answerQuestion } from '../../src/features/concierge/answer';
import { buildPulse } from '../../src/features/pulse';
import { startTestServer } from '../support/server';
import { HOMES, startChat } from './chatter';

let server, ids;
beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' });
  server.setTime('2026-01-13T03:00:00Z');
  ids = await server.seed(HOMES);
  const { db } = server.services;
  const [source] = await db.select().from(sources);
  await db.insert(sourceReads).values(
    [5, 6, 7, 8, 9, 10, 11].map((day) => ({
      sourceId: source.id,
      at: new Date(Date.UTC(2026, 0, day)),
      outcome: 'good',
    })),
  );
  await buildPulse(server.services, {}, () => {});
});
afterAll(() => server.close());

const prices = ({ citedListingIds, listings: cards }) =>
  citedListingIds.map((id) => cards.find((card) => card.id === id).priceThb);

describe('answers', () => {
  test('cites only matching listings, after a typing event, and keeps the exchange', async () => {
    const chat = await startChat(server);
    const reply = await chat.ask('pool villas for sale in Rawai');
    expect(reply.citedListingIds.toSorted()).toEqual(ids.slice(0, 2).toSorted());
    expect(reply.text).toBe('I found 2 matches for villas for sale in Rawai with a pool.');
    expect(chat.events.map(([name]) => name)).toEqual(['chat:typing', 'chat:reply']);
    expect((await chat.read()).messages).toMatchObject([
      { role: 'user' },
      { id: reply.messageId, citedListingIds: reply.citedListingIds },
    ]);
    expect((await chat.member.call('GET', '/threads')).body.items).toMatchObject([
      { title: 'pool villas for sale in Rawai' },
    ]);
  });

  test.each([
    ['villa in Rawai under 2m', /found nothing matching.*in Rawai finds 3/],
    ['condo in Atlantis', /found nothing matching.*Atlantis/],
    ['Can a foreigner own land in Rawai?', /can’t give legal advice.*professional/],
    ['What tax do I pay on a condo?', /can’t give legal advice/],
    ['Is this contract safe to sign?', /can’t give legal advice/],
    ['ต่างชาติซื้อคอนโดได้ไหม', /ปรึกษาผู้เชี่ยวชาญ/],
    ['Tell me a joke', /I can find homes/],
    ['What is the average rent in Kata?', /35,000 THB a month, from 7 listings\.\nThese are asking prices.*5 Jan 2026/],
    ['ค่าเช่าเฉลี่ยกะตะเท่าไหร่', /35,000 บาทต่อเดือน[^]*5 ม\.ค\. 2569/],
    ['how much is a villa in Kamala', /not enough data/],
  ])('%s', async (question, answer) => {
    expect(await (await startChat(server)).ask(question)).toMatchObject({
      text: expect.stringMatching(answer),
      citedListingIds: [],
    });
  });

  test.each([
    ['condos for rent in Kata', 'show me more', 'with a pool', 'compare them', 'the second one', 'cheaper', 'cheaper'],
    ['เช่าคอนโดกะตะ', 'มีอีกไหม', 'ขอแบบมีสระ', 'เปรียบเทียบให้หน่อย', 'อันที่สอง', 'ถูกกว่านี้', 'ถูกกว่านี้'],
  ])('follows a conversation: %s', async (...questions) => {
    const chat = await startChat(server);
    const shown = [];
    for (const question of questions) shown.push(prices(await chat.ask(question)).map((price) => price / 1000));
    expect(shown).toEqual([[50, 45, 40, 35, 30], [25, 20], [45, 35, 25], [45, 35, 25], [35], [25], []]);
  });

  test('answers about the listing that a thread began with', async () => {
    const chat = await startChat(server, { thread: { contextListingId: ids[6] } });
    expect((await chat.ask('Tell me about this home')).text).toContain('25,000 THB a month · 2 bedrooms');
    expect(await chat.ask('Does it have a pool and a gym?')).toMatchObject({
      text: 'The advert lists a pool. The advert doesn’t list a gym.',
      citedListingIds: [ids[6]],
    });
    expect((await chat.ask('ราคานี้คุ้มไหม')).text).toContain('ต่ำกว่าราคามัธยฐาน 28.6%');
    const similar = await chat.ask('Show similar homes');
    expect(similar.citedListingIds).toHaveLength(5);
    expect(similar.citedListingIds).not.toContain(ids[6]);
  });

  test('never cites a listing that has gone', async () => {
    const [id] = await server.seed([{ areaName: 'Karon' }]);
    const chat = await startChat(server, { thread: { contextListingId: id } });
    await server.services.db.transaction(async (tx) =>
      tx
        .update(listings)
        .set({ inactiveAt: new Date(), inactiveReason: 'sold', revision: await nextRevision(tx) })
        .where(eq(listings.id, id)),
    );
    await server.services.search.refresh();
    expect(await chat.ask('Is it still available?')).toMatchObject({
      text: expect.stringContaining('no longer available'),
      citedListingIds: [],
    });
    expect((await chat.ask('condos in Karon')).citedListingIds).toEqual([]);
  });

  test('speaks the language of the app, else of the account', async () => {
    const chat = await startChat(server, { member: { language: 'th' } });
    expect((await chat.ask('villas in Rawai')).text).toMatch(/^พบวิลล่า/);
    expect((await chat.ask('วิลล่าราไวย์', { language: 'en' })).text).toMatch(/^I found/);
  });

  test('any conversation gets answers that cite at most ten listings', async () => {
    const word = fc.constantFrom(
      ...'cheaper bigger more compare first last similar it? average Kata Rawai land villa 30k 0 bed no pool in Zork rent ถูกกว่า อันแรก'.split(
        ' ',
      ),
    );
    const question = fc.oneof(
      fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' ')),
      fc.string({ unit: 'grapheme', minLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(question, { maxLength: 6 }),
        fc.constantFrom(null, ids[0]),
        async (questions, focusId) => {
          let topic = { filters: null, sort: 'newest', shownIds: [], seenIds: [], focusId };
          for (const text of questions) {
            const reply = await answerQuestion(server.services, text, 'en', JSON.parse(JSON.stringify(topic)));
            expect(reply.text).not.toMatch(/^$|undefined|NaN|Infinity/);
            expect(reply.cited.length).toBeLessThanOrEqual(10);
            topic = reply.topic;
          }
        },
      ),
      { seed: 6, numRuns: 100 },
    );
  });
});

describe('delivery', () => {
  test('a resend gets the same reply and makes no second message', async () => {
    const chat = await startChat(server);
    const [first, second] = [await chat.ask('villas', { sendId: 'a' }), await chat.ask('villas', { sendId: 'a' })];
    expect(second.messageId).toBe(first.messageId);
    expect([(await chat.read()).messages.length, await chat.used()]).toEqual([2, 1]);
  });

  test('thirty messages a day are answered, and a long thread is read in pages', async () => {
    const chat = await startChat(server);
    for (let count = 0; count < 33; count++)
      chat.socket.emit('chat:send', { threadId: chat.threadId, text: `villas ${count}` });
    const errors = () => chat.events.filter(([name]) => name === 'chat:error').map(([, error]) => error);
    await expect.poll(errors, { timeout: 60_000 }).toHaveLength(3);
    expect(errors()[0]).toMatchObject({ code: 'quota', quota: { used: 30, limit: 30 } });
    const latest = await chat.read();
    const earlier = (await chat.member.call('GET', `/threads/${chat.threadId}?cursor=${latest.nextCursor}`)).body;
    const asked = [...earlier.messages, ...latest.messages].filter(({ role }) => role === 'user');
    expect(asked.map(({ text }) => text)).toEqual(Array.from({ length: 30 }, (_, count) => `villas ${count}`));
  });

  test('bad input and our own failure cost nothing and leave nothing', async () => {
    const chat = await startChat(server);
    for (const payload of [null, 'hello', { threadId: 'x', text: 'a' }])
      expect((await chat.send(payload)).code).toBe('invalid');
    for (const text of ['', 'x'.repeat(1001), 'a\0']) expect((await chat.ask(text)).code).toBe('invalid');
    vi.spyOn(server.services.search, 'find').mockImplementationOnce(() => {
      throw new Error('Broken');
    });
    expect((await chat.ask('villas')).code).toBe('unreachable');
    expect([(await chat.read()).messages, await chat.used()]).toEqual([[], 0]);
    expect((await chat.member.call('POST', '/threads', { contextListingId: randomUUID() })).status).toBe(404);
  });

  test('a thread is its member’s alone, and goes when it or the account is deleted', async () => {
    const [mine, theirs] = [await startChat(server), await startChat(server)];
    for (const chat of [mine, theirs]) await chat.ask('villas');
    expect((await theirs.send({ threadId: mine.threadId, text: 'hello' })).code).toBe('not_found');
    expect((await theirs.member.call('GET', `/threads/${mine.threadId}`)).status).toBe(404);
    expect((await server.call('GET', `/threads/${mine.threadId}`)).status).toBe(401);
    await theirs.member.call('DELETE', `/threads/${mine.threadId}`);
    expect((await mine.read()).messages).toHaveLength(2);

    await mine.member.call('DELETE', `/threads/${mine.threadId}`);
    await theirs.member.call('DELETE', '/me');
    for (const { threadId } of [mine, theirs]) {
      expect(await server.services.db.select().from(chatMessages).where(eq(chatMessages.threadId, threadId))).toEqual(
        [],
      );
    }
  });
});
