import { fireEvent, screen } from '@testing-library/react-native';
import { setUpApp } from './support';

const app = setUpApp();

test('with nothing for rent, a first launch opens on Buy, and Rent leads back', async () => {
  await app.server.seed([4_000_000, 6_000_000].map((priceThb) => ({ deal: 'sale', priceThb })));
  app.launch();
  await screen.findByRole('heading', { name: '2 homes' });
  expect(screen.getByRole('radio', { name: 'Buy' })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: 'Rent' }));
  fireEvent.press(await screen.findByRole('button', { name: 'See 2 homes for sale' }));
  expect(await screen.findByRole('heading', { name: '2 homes' })).toBeOnTheScreen();
});
