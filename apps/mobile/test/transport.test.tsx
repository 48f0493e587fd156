import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpApp } from './support';
import { callerFor, chooseSampleAccount, eraseSampleAccounts, signIn, signOut } from './support/sign-in';

const app = setUpApp();
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const searchBox = () => screen.findByLabelText('Describe the home you want');
const savedOnServer = async () => (await (await callerFor(app.server))('GET', '/saved')).body.items;

let sent;
const refreshes = () => sent.mock.calls.filter(([{ url }]) => url.endsWith('/auth/refresh')).length;

beforeAll(() => app.server.seed([{}]));
beforeEach(() => void (sent = jest.spyOn(require('axios'), 'request')));
afterEach(async () => {
  sent.mockRestore();
  await act(signOut);
  await eraseSampleAccounts(app.server);
});

async function saveAgainst(fault) {
  await signIn(app);
  await app.server.faults.add('/saved/', 401, { method: 'PUT', ...fault });
  app.launch();
  await press('button', 'Save listing');
}

test('a 401 gets one refresh, and the call is repeated unseen', async () => {
  await saveAgainst({ times: 1 });
  await waitFor(async () => expect(await savedOnServer()).toHaveLength(1));
  expect(refreshes()).toBe(1);
  expect(screen.queryByText(/Your session has ended/)).toBeNull();
});

test.each([
  ['the refresh is refused', 1, () => app.server.faults.add('/auth/refresh', 401, { times: 1 })],
  ['the repeated call is refused too', 2, () => {}],
])('a 401 opens the Sign-in sheet when %s, and signing in delivers the tap', async (_, times, prepare) => {
  await prepare();
  await saveAgainst({ times });
  await screen.findByText(/Your session has ended/);
  expect(refreshes()).toBe(1);
  expect(require('@/auth').currentMember()).toBeNull();
  await chooseSampleAccount();
  await waitFor(async () => expect(await savedOnServer()).toHaveLength(1));
});

test('calls that meet a 401 together share one refresh, and a failed refresh signs nobody out', async () => {
  await signIn(app);
  const { currentMember } = require('@/auth');
  const me = () => require('@/api/client').call('GET', '/me');
  await app.server.setTime(Date.now() + 20 * 60_000);

  await app.server.faults.add('/auth/refresh', 500, { times: 1 });
  await expect(me()).rejects.toMatchObject({ status: 500 });
  expect(currentMember()).not.toBeNull();
  expect(await Promise.all([me(), me(), me()])).toEqual(Array(3).fill(currentMember()));
  expect(refreshes()).toBe(2);
  await app.server.setTime(null);
});

test('a 429 disables the input and shows the reset time', async () => {
  app.launch();
  await waitFor(() => expect(require('@/storage').cache.getString('queries')).toContain('guest-quota'));
  const quota = {
    used: 5,
    limit: 5,
    resetsAt: new Date(Date.now() + 86_400_000).toISOString().replace(/T.*/, 'T17:00:00.000Z'),
  };
  await app.server.faults.add('/ai-search', 429, { method: 'POST', body: { code: 'quota', quota } });
  fireEvent.changeText(await searchBox(), 'condo');
  fireEvent(await searchBox(), 'submitEditing');
  await screen.findByText(/Resets at 00:00/);
  expect(await searchBox()).toBeDisabled();
});

test.each([500, 429])('a %i on a search gets the Retry row', async (status) => {
  await app.server.faults.add('/listings', status);
  app.launch();
  await screen.findByRole('button', { name: 'Retry' });
  await app.server.faults.clear();
  await press('button', 'Retry');
  expect(await screen.findByRole('heading', { name: '1 home' })).toBeOnTheScreen();
});

test('a server that stalls is left after 10 seconds, for the Retry row', async () => {
  await app.server.faults.add('/listings', 'stall', { times: 1 });
  app.launch();
  await press('button', 'Retry');
  expect(await screen.findByRole('heading', { name: '1 home' })).toBeOnTheScreen();
  const stalled = sent.mock.calls.findIndex(([{ url }]) => url.endsWith('/listings'));
  await expect(sent.mock.results[stalled].value).rejects.toThrow('timeout of 10000ms exceeded');
});
