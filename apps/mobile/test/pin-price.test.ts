import { pinPrice } from '@/features/map/pin-price';
import { translators } from '@/i18n/translate';

test.each([
  [800, '800', '800'],
  [23_500, '23.5K', '23.5K'],
  [999_600, '1M', '1 ล้าน'],
  [5_490_000, '5.49M', '5.49 ล้าน'],
  [2_400_000_000, '2400M', '2400 ล้าน'],
])('a pin shows %i as %s', (baht, english, thai) => {
  expect([pinPrice(baht, translators.en), pinPrice(baht, translators.th)]).toEqual([english, thai]);
});
