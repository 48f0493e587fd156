import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { join } from 'node:path';
import { Image, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setConnected, setUpApp } from './support';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => {}),
}));

const HOMES = join(__dirname, '../../../e2e/support/homes.ts');
const app = setUpApp();
let villa, path;
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const layOut = async (testID) =>
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

beforeAll(async () => {
  villa = await app.server.run(HOMES, 'advertiseVilla');
  path = `/listing/${villa.id}`;
  await app.server.seed(Array.from({ length: 40 }, () => ({ deal: 'sale', priceThb: 5_490_000 })));
  await app.server.seed([{ deal: 'sale', priceThb: 12_000_000, lat: 7.9, lng: 98.31 }]);
});

test("a shared link's path opens the listing, with its map, source and Share", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  app.launch(`${path}?lang=th`);
  for (const text of ['180 m²', 'Sea view', 'Down 5,000 THB', 'Also listed on']) await screen.findByText(text);
  expect(screen.getByTestId('native-map').props.initialRegion).toMatchObject({ latitude: 7.78, longitude: 98.32 });
  await press('button', 'View at source');
  expect(openBrowserAsync).toHaveBeenCalledWith(villa.sourceUrl);
  await press('button', 'Share');
  expect(JSON.stringify(share.mock.calls[0][0])).toContain(app.server.url + path);
});

test('a listing seen before opens whole after a relaunch in airplane mode', async () => {
  app.launch(path);
  await waitFor(() => expect(require('@/storage').cache.getString('queries')).toContain('priceHistory'));
  act(() => setConnected(false));
  app.launch(path, { language: 'th' });
  await screen.findByText('ลดลง 5,000 บาท');
  expect(screen.getByRole('button', { name: 'ดูที่ต้นทาง' })).toBeDisabled();
});

test('a swipe turns the photo and a pinch zooms it', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_, answer) => answer(960, 640));
  app.launch(`${path}/photos?at=1`);
  await layOut('photo-frame');
  act(() =>
    fireGestureHandler(getByGestureTestId('pan'), [
      { state: State.ACTIVE },
      { state: State.END, translationX: -200, velocityX: 0 },
    ]),
  );
  await screen.findByRole('heading', { name: 'Photo 3 of 3' });
  act(() => fireGestureHandler(getByGestureTestId('pinch'), [{ state: State.ACTIVE, scale: 1 }, { scale: 2 }]));
  expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

test("the map's clusters part, and 40 flats on one coordinate open as a list", async () => {
  app.launch('/?deal=sale');
  await press('button', 'Map');
  await layOut('results-map');
  await screen.findByText('12M');
  const farOut = { latitude: 7.9, longitude: 98.3, latitudeDelta: 3, longitudeDelta: 2 };
  fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', farOut);
  fireEvent.press(await screen.findByLabelText('41 homes from 5,490,000 THB'));
  fireEvent.press(await screen.findByLabelText('40 homes from 5,490,000 THB'));
  await screen.findByRole('heading', { name: '40 homes here' });
  fireEvent.press((await screen.findAllByRole('link', { name: /5,490,000/ }))[0]);
  await waitFor(() => expect(app.pathname()).toMatch(/^\/listing\//));
});

test('Acceptance check 7: a listing that has gone says when and why, and leaves search', async () => {
  app.launch('/?deal=rent');
  const card = await screen.findByText('Pool villa by the sea');
  await app.server.run(HOMES, 'rentOut');
  fireEvent.press(card);
  await screen.findByText('Marked as rented on 4 Mar 2024.');
  await screen.findByRole('heading', { name: 'Similar homes still on offer' });
  await press('button', 'Back');
  await screen.findByRole('heading', { name: '1 home' });
  expect(screen.queryByText('Pool villa by the sea')).toBeNull();
});
