import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setConnected, setUpApp } from './support';
import { eraseSampleAccounts, signIn, signOut } from './support/sign-in';

const app = setUpApp();
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const searchBox = () => screen.findByLabelText('Describe the home you want');
const VILLA = { deal: 'sale', type: 'villa', areaName: 'Rawai', priceThb: 14_500_000 };

let poolVilla;
beforeAll(async () => {
  [poolVilla] = await app.server.seed([{ ...VILLA, facilities: ['pool'] }, VILLA, {}, { priceThb: 45_000 }]);
});
afterEach(async () => {
  await act(signOut);
  await eraseSampleAccounts(app.server);
});

async function search(text) {
  fireEvent.changeText(await searchBox(), text);
  fireEvent(await searchBox(), 'submitEditing');
}

async function askForVillas() {
  await signIn(app);
  app.launch('/concierge');
  await screen.findByText('Ask about homes and prices');
  await press('button', /New chat/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'pool villas for sale in Rawai');
  await press('button', 'Send');
  return within(await screen.findByTestId('assistant-message'));
}

test('Acceptance check 8: the header shows the parsed chips, the match count and the quota', async () => {
  await signIn(app);
  app.launch();
  await search('2 bed condo near Patong under 40k');
  await screen.findByText('1 match · Quota 1/20 today');
  for (const chip of ['Rent', 'Patong', 'Condo', '≤ 40,000 THB', '2+ bed']) {
    expect(await screen.findByRole('button', { name: `Remove ${chip}` })).toBeOnTheScreen();
  }
});

test('Acceptance check 9: after five searches a guest’s input is disabled, also after a relaunch', async () => {
  app.launch();
  for (let count = 1; count <= 5; count++) {
    await search('condo in Patong');
    await screen.findByText(new RegExp(`Quota ${count}/5 today`));
  }
  await screen.findByText(/Resets at 00:00/);
  app.launch();
  await screen.findByText(/Resets at 00:00/);
  expect(await searchBox()).toBeDisabled();
});

test('Acceptance check 10: the cited card opens the active pool villa in Rawai', async () => {
  const reply = await askForVillas();
  fireEvent.press(reply.getByRole('link'));
  await waitFor(() => expect(app.pathname()).toBe(`/listing/${poolVilla}`));
});

test('Acceptance check 11: after a relaunch in airplane mode the chat can be read but is disabled', async () => {
  await askForVillas();
  const path = app.pathname();
  await waitFor(() => expect(require('@/storage').cache.getString('queries')).toContain('"role":"assistant"'));
  act(() => setConnected(false));
  app.launch(path);
  await screen.findByText(/I found 1 match/);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});
