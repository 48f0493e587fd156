import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { join } from 'node:path';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setConnected, setUpApp } from './support';
import { callerFor, chooseSampleAccount, eraseSampleAccounts, signIn, signOut } from './support/sign-in';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

const app = setUpApp();
const press = async (role, name, inside = screen) => fireEvent.press(await inside.findByRole(role, { name }));
const card = (title) =>
  waitFor(() => {
    const found = screen
      .getAllByTestId('listing-card')
      .map(within)
      .find((each) => each.queryByText(title));
    expect(found).toBeDefined();
    return found;
  });
const ingest = (homes) => app.server.run(join(__dirname, '../../server/test/saved/daily-feed.ts'), 'ingestFeed', homes);

let a, b, website;
const savedOnWebsite = async () => (await website('GET', '/saved')).body.items.map((item) => item.listing.id);
const connected = () => waitFor(() => expect(require('@/socket').currentSocket()?.connected).toBe(true));

beforeAll(async () => void ([a, b] = await app.server.seed([{ titleEn: 'Home A' }, { titleEn: 'Home B' }])));
beforeEach(async () => {
  await eraseSampleAccounts(app.server);
  website = await callerFor(app.server);
});
afterEach(signOut);

test("Acceptance check 2: a guest's heart opens the Sign-in sheet, and after sign-in the listing is in Saved", async () => {
  app.launch();
  await press('button', 'Save listing', await card('Home A'));
  await chooseSampleAccount();
  await waitFor(async () => expect(await savedOnWebsite()).toEqual([a]));
  expect(require('expo-haptics').impactAsync).toHaveBeenCalled();
  expect(await require('expo-secure-store').getItemAsync('refresh-token')).toHaveLength(43);
  app.launch('/saved');
  await card('Home A');
});

test('Acceptance check 3: a swipe removes the listing, and Undo restores it with its date', async () => {
  const { item } = (await website('PUT', `/saved/${a}`)).body;
  await signIn(app);
  app.launch('/saved');
  await card('Home A');
  fireGestureHandler(getByGestureTestId(`swipe-${a}`), [
    { translationX: 0 },
    { translationX: -90 },
    { translationX: -200 },
    { translationX: -200, state: 5 },
  ]);
  await screen.findByText('Tap the heart on a listing to keep it here.');
  await press('button', 'Undo');
  await card('Home A');
  await screen.findByText('Synced');
  expect((await website('GET', '/saved')).body).toMatchObject({ items: [item], revision: 3 });
});

test('Acceptance check 4: hearts cross between the app and the website with no refresh', async () => {
  await signIn(app);
  app.launch();
  await press('button', 'Save listing', await card('Home A'));
  await waitFor(async () => expect(await savedOnWebsite()).toEqual([a]));

  app.launch('/saved');
  await connected();
  // With the list out of reach, only the socket can bring these.
  await app.server.faults.add('/saved', 500, { method: 'GET' });
  await website('PUT', `/saved/${b}`);
  await website('DELETE', `/saved/${a}`);
  await card('Home B');
  await waitFor(() => expect(screen.queryByText('Home A')).toBeNull());
});

test('Acceptance check 11: a relaunch in airplane mode shows saved listings, their details and waiting taps', async () => {
  for (const id of [a, b]) await website('PUT', `/saved/${id}`);
  await signIn(app);
  app.launch('/saved');
  await waitFor(async () => expect(await require('@/features/saved/detail-store').detailStore.read(b)).toBeDefined());
  act(() => setConnected(false));
  await press('button', 'Remove from Saved', await card('Home A'));

  app.launch('/saved');
  await screen.findByText('1 change waiting');
  await press('link', /Home B/);
  await screen.findByText('Bright and quiet.');
  act(() => setConnected(true));
  await waitFor(async () => expect(await savedOnWebsite()).toEqual([b]));
});

test('a heart redraws itself and no other card', async () => {
  await signIn(app);
  app.launch();
  const [one, other] = [await card('Home A'), await card('Home B')];
  await connected();
  // A component that has rendered again gives its children new props.
  const drawn = () => [other.getByText('Home B').props, other.getByRole('button', { name: 'Save listing' }).props];
  const before = drawn();
  fireEvent.press(one.getByRole('button', { name: 'Save listing' }));
  expect(one.getByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
  await waitFor(() => expect(require('@/features/saved').useSaved.getState().waiting).toBe(0));
  drawn().forEach((props, index) => expect(props === before[index]).toBe(true));
});

test('Acceptance check 7: a listing that ingestion marks inactive is greyed in the open list and leaves search', async () => {
  const ids = await ingest({ 'Home V': {}, 'Home W': {} });
  await website('PUT', `/saved/${ids['Home V']}`);
  await signIn(app);
  app.launch('/saved');
  await Promise.all([card('Home V'), connected()]);
  await ingest({ 'Home W': {} });
  await screen.findByText('No longer available');

  app.launch('/?deal=rent&areas=Rawai');
  await card('Home W');
  expect(screen.queryByText('Home V')).toBeNull();
});
