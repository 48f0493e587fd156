import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, RefreshControl } from 'react-native';
import { setConnected, setUpApp } from './support';

const app = setUpApp();
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeAll(() =>
  app.server.seed(
    Array.from({ length: 16 }, (_, index) => ({
      deal: index < 12 ? 'rent' : 'sale',
      bedrooms: index % 4,
      ...(index % 3 === 0 && { city: 'Bangkok', areaName: 'Sathorn' }),
    })),
  ),
);

async function searchPhuketRentals() {
  await press('radio', 'Rent');
  await press('button', 'Filters');
  await press('checkbox', 'Phuket');
  await press('radio', '2+');
  await press('button', 'Apply · 4 homes');
  await screen.findByRole('heading', { name: '4 homes' });
}

test('Acceptance check 1: a guest who chooses Rent, Phuket and 2 bedrooms sees only such homes', async () => {
  app.launch();
  await searchPhuketRentals();
  await waitFor(() => expect(screen.getAllByTestId('listing-card')).toHaveLength(4));
  for (const card of screen.getAllByTestId('listing-card')) {
    for (const text of [/For rent/, /Phuket/, /^[23] beds$/]) expect(within(card).getByText(text)).toBeOnTheScreen();
    expect(card).toHaveStyle({ backgroundColor: '#171717', borderRadius: 20 });
  }
});

test('Acceptance check 11: after a relaunch in airplane mode the last results and the banner show', async () => {
  app.launch();
  await searchPhuketRentals();
  await waitFor(() => expect(require('@/storage').cache.getString('queries')).toContain('"total":4'));
  act(() => setConnected(false));

  app.launch();
  await screen.findByText("You're offline");
  await waitFor(() => expect(screen.getAllByTestId('listing-card')).toHaveLength(4));
  act(() => setConnected(true));
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('pulling down brings in new listings, in Thai too', async () => {
  app.launch('/?deal=sale', { language: 'th' });
  await screen.findByRole('heading', { name: '4 รายการ' });
  await app.server.seed([{ deal: 'sale' }]);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByRole('heading', { name: '5 รายการ' })).toBeOnTheScreen();
});

(Platform.OS === 'android' ? test : test.skip)('the back button goes from the map to the list', async () => {
  app.launch();
  await press('button', 'Map');
  await screen.findByRole('button', { name: 'List' });
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(await screen.findByRole('button', { name: 'Map' })).toBeOnTheScreen();
});
