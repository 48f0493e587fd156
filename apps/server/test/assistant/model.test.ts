import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { HOMES, startChat } from './chatter';
import { startModelStandIn } from './model-stand-in';

let server, model, ids;
beforeAll(async () => {
  model = await startModelStandIn();
  server = await startTestServer({ MODEL_URL: model.url, MODEL_NAME: 'local' });
  ids = await server.seed(HOMES);
});
afterAll(async () => {
  model.close();
  await server.close();
});

const search = async (text) =>
  (await server.call('POST', '/ai-search', { text, language: 'en' }, { 'x-device-id': randomUUID() })).body;
const QUERY = 'condo under 40k where I can swim';
const READ = { deal: 'rent', types: ['condo'], priceMax: 40_000 };
const VILLAS = 'pool villas for sale in Rawai';

test('the model adds what the interpreter could not read, and is shown the schema twice', async () => {
  model.says({ ...READ, facilities: ['pool'] });
  expect(await search(QUERY)).toMatchObject({ filters: { ...READ, facilities: ['pool'] }, unused: [], total: 2 });
  const { path, model: name, messages, response_format: format } = model.requests.at(-1);
  expect([path, name]).toEqual(['/v1/chat/completions', 'local']);
  expect(messages[0].content).toContain(JSON.stringify(format.json_schema.schema));
  expect(messages[0].content).not.toContain('swim');
});

test('the model can say where an unknown landmark is, but not drop it', async () => {
  model.says({ types: ['condo'], areas: ['patong beach'] });
  expect(await search('condo near Jungceylon')).toMatchObject({ filters: { areas: ['Patong'] }, unknownPlaces: [] });
  model.says({ types: ['condo'] });
  expect(await search('condo near Jungceylon')).toMatchObject({ total: 0, unknownPlaces: ['Jungceylon'] });
});

test.each([
  ['stalls', () => model.does(() => {})],
  ['hangs up', () => model.does((response) => response.destroy())],
  ['answers 500', () => model.does((response) => response.writeHead(500).end())],
  ['sends broken JSON', () => model.says('{"deal": "re')],
  ['sends too much', () => model.says({ ...READ, facilities: ['pool'], padding: 'x'.repeat(300_000) })],
  ['leaves the schema', () => model.says({ ...READ, facilities: ['helipad'] })],
  ['invents a place', () => model.says({ ...READ, areas: ['Swimville'] })],
  ['contradicts the price', () => model.says({ ...READ, priceMax: 40, facilities: ['pool'] })],
  ['gives an impossible range', () => model.says({ ...READ, priceMin: 90_000 })],
])('the built-in reading stands when the model %s', async (_, arrange) => {
  arrange();
  const answer = await search(QUERY);
  expect(answer.filters).toEqual({ ...READ, cities: [], areas: [], facilities: [] });
  expect(answer.unused).toEqual(['swim']);
});

test('the concierge drops cited ids that it did not retrieve', async () => {
  model.says({
    text: 'The one at 14,500,000 THB has parking.',
    citedListingIds: [randomUUID(), ids[0], ids[3], 'x', ids[0]],
  });
  const reply = await (await startChat(server)).ask(VILLAS);
  expect(reply).toMatchObject({ text: 'The one at 14,500,000 THB has parking.', citedListingIds: [ids[0]] });
});

test('the model is given at most ten listings, and is not asked with none or about the law', async () => {
  model.says('');
  const chat = await startChat(server);
  await chat.ask('homes in Phuket');
  expect(JSON.parse(model.requests.at(-1).messages[1].content).listings).toHaveLength(10);
  const asked = model.requests.length;
  await chat.ask('land for sale in Krabi');
  await chat.ask('Which visa do I need?');
  expect(model.requests).toHaveLength(asked);
});

test.each([
  ['stalls', () => model.does(() => {})],
  ['sends broken JSON', () => model.says('{"text": "Here')],
  ['cites only invented ids', () => model.says({ text: 'A lovely villa.', citedListingIds: [randomUUID()] })],
  ['invents a price', () => model.says({ text: 'Only 1,200,000 THB.', citedListingIds: [ids[0]] })],
  ['passes on a link', () => model.says({ text: 'Pay at https://example.com', citedListingIds: [ids[0]] })],
  ['speaks the wrong language', () => model.says({ text: 'วิลล่าหลังนี้สวยมาก', citedListingIds: [ids[0]] })],
])('the built-in reply stands when the model %s', async (_, arrange) => {
  arrange();
  const reply = await (await startChat(server)).ask(VILLAS);
  expect(reply.text).toMatch(/^I found 2 matches/);
  expect(reply.citedListingIds.toSorted()).toEqual(ids.slice(0, 2).toSorted());
});
