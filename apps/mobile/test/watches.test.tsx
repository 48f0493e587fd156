import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { join } from 'node:path';
import { Linking } from 'react-native';
import { setConnected, setUpApp } from './support';
import { phone } from './support/notifications';
import { callerFor, eraseSampleAccounts, signIn, signOut } from './support/sign-in';

const app = setUpApp();
const ingest = (homes) => app.server.run(join(__dirname, '../../server/test/watches/support.ts'), 'ingest', homes);
const api = async (...args) => (await (await callerFor(app.server))(...args)).body;
const addWatch = () => api('POST', '/watches', { name: 'Kata condos', deal: 'rent' });
const waitingAlerts = async () => (await api('GET', '/alerts')).items;
const find = (role, name) => screen.findByRole(role, { name });
const press = async (role, name) => fireEvent.press(await find(role, name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

beforeEach(() => signIn(app));
afterEach(async () => {
  await act(signOut);
  await eraseSampleAccounts(app.server);
  phone.reset();
  require('@/features/alerts/permission-state').useKnownPermission.setState({ status: undefined });
});

async function beginWatch() {
  app.launch('/watches');
  await press('button', /Create a watch/);
  await type('Name', 'Kata condos');
  await waitFor(async () => expect(await find('button', 'Save')).toBeEnabled());
}

async function save() {
  await press('button', 'Save');
  await screen.findByTestId('watch-row');
}

test('Acceptance check 5: with min 50,000 and max 20,000, Save stays disabled and an error shows', async () => {
  await beginWatch();
  await type('Minimum (THB)', '50,000');
  await type('Maximum (THB)', '20,000');
  await screen.findByText('The minimum must not be more than the maximum.');
  expect(await find('button', 'Save')).toBeDisabled();

  await press('button', 'Back');
  await press('button', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kata condos');
});

test('Acceptance check 6: one notification and a count of 1 at 25,000, and no match at 35,000', async () => {
  await beginWatch();
  for (const name of ['Phuket', 'Condo']) await press('checkbox', name);
  await type('Maximum (THB)', '30000');
  expect(phone.prompts).toBe(0);
  await save();
  await screen.findByText('Rent · Phuket · Condo · ≤ 30,000 THB');
  await waitFor(() => expect([phone.prompts, phone.scheduled.size]).toEqual([1, 1]));

  await ingest([{ price: 25_000 }]);
  await Promise.all([phone.wake(), screen.findByText('1 new')]);
  expect(await ingest([{ price: 35_000 }])).toEqual({ matches: 0, alerts: 0 });
  expect(phone.titles()).toEqual(['1 new match for Kata condos']);
  expect(await waitingAlerts()).toEqual([]);

  act(() => phone.tap(phone.shown[0]));
  expect(await screen.findByTestId('listing-card')).toHaveTextContent(/25,000/);
  await press('button', 'Back');
  await screen.findByTestId('watch-row');
  await waitFor(() => expect(screen.queryByText('1 new')).toBeNull());
});

test('the socket alone brings a notification, and signing out takes it away', async () => {
  await addWatch();
  app.launch('/watches');
  await press('button', 'Turn on');
  await waitFor(() => expect(require('@/socket').currentSocket()?.connected).toBe(true));
  await ingest([{}, {}]);
  await waitFor(() => expect(phone.titles()).toEqual(['2 new matches for Kata condos']));
  await act(signOut);
  await waitFor(() => expect([phone.shown, phone.scheduled.size]).toEqual([[], 0]));
});

test('a closed app collects its alert in the background, in Thai, and a tap launches it at the matches', async () => {
  const { id } = await addWatch();
  phone.allowed = true;
  app.launch('/', { language: 'th' });
  await waitFor(() => expect(phone.scheduled.size).toBe(1));
  screen.unmount();
  await ingest([{}, {}, {}]);

  setConnected(false);
  expect(await phone.wake()).toEqual([2]);
  setConnected(true);
  expect([await phone.wake(), await phone.wake()]).toEqual([[1], [1]]);
  expect(phone.titles()).toEqual(['มีประกาศใหม่ 3 รายการตรงกับ Kata condos']);

  phone.tap(phone.shown[0]);
  app.launch('/', { language: 'th' });
  await screen.findAllByText(/^พบเมื่อ/);
  expect(app.pathname()).toBe(`/watch/${id}`);
});

test('with permission denied, counts still work and the banner opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.willAllow = false;
  await beginWatch();
  await save();
  await press('button', 'Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await ingest([{}]);
  await screen.findByText('1 new');
  expect([phone.shown, await waitingAlerts()]).toEqual([[], [expect.objectContaining({ count: 1 })]]);
});

test('in airplane mode the editor keeps its text and cannot save', async () => {
  await beginWatch();
  act(() => setConnected(false));
  expect(await find('button', 'Save')).toBeDisabled();
  act(() => setConnected(true));
  await save();
  expect((await api('GET', '/watches')).items).toMatchObject([{ name: 'Kata condos' }]);
});
