import { expect, test } from 'vitest';
import { isOnLand } from '../src/coastline';

test.each([
  ['Phuket Town', 7.884, 98.389, true],
  ['Patong', 7.893, 98.304, true],
  ['Koh Samui', 9.51, 100.0, true],
  ['Bangkok', 13.74, 100.56, true],
  ['Chiang Mai', 18.79, 98.98, true],
  ['Patong Bay', 7.9, 98.28, false],
  ['Chalong Bay', 7.82, 98.365, false],
  ['the Gulf', 12.5, 100.5, false],
  ['Vientiane', 17.98, 102.63, false],
  ['nowhere', NaN, NaN, false],
])('%s is on Thai land or not', (_, lat, lng, onLand) => {
  expect(isOnLand(lat, lng)).toBe(onLand);
});
