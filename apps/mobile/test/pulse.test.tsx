import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { join } from 'node:path';
import { setConnected, setUpApp } from './support';

const app = setUpApp();
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeAll(() => app.server.run(join(__dirname, '../../server/test/pulse/winter.ts'), 'seedWinter'));

/** The first card, once its chart has been given a width as a phone would give it. */
async function firstCard() {
  const card = within((await screen.findAllByTestId('area-card'))[0]);
  fireEvent(card.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 296 } } });
  return card;
}

test('Acceptance check 12: in Thai, tabs, filters and Market Pulse are Thai, with Buddhist-era dates', async () => {
  app.launch('/profile');
  await press('radio', 'ไทย');
  for (const tab of ['ค้นหา', 'ที่บันทึก', 'ติดตาม', 'ผู้ช่วย', 'โปรไฟล์']) await screen.findAllByText(tab);
  fireEvent.press(screen.getByText('ค้นหา'));
  await press('button', /^ตัวกรอง/);
  await screen.findByRole('checkbox', { name: 'คอนโด' });

  app.launch('/pulse', { language: 'th' });
  const card = await firstCard();
  for (const text of ['ราไวย์', 'ค่าเช่ากลาง', 'ราคาขายกลาง']) expect(card.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'สัปดาห์: 26 ก.พ. – 3 มี.ค. 2567' })).toBeOnTheScreen();
  const axes = card.UNSAFE_getAllByType(require('react-native-svg').Text).map(({ props }) => props.children);
  expect(axes).toEqual(expect.arrayContaining(['25 ธ.ค.', '2566', '26 ก.พ.', '2567']));
  expect(screen.queryAllByText(/[a-z]|202\d/)).toEqual([]);
});

test('a finger or a screen reader picks a week, and the last Pulse opens in airplane mode', async () => {
  app.launch('/pulse');
  await waitFor(() => expect(require('@/storage').cache.getString('queries')).toContain('likeForLikePct'));
  act(() => setConnected(false));

  app.launch('/pulse');
  const card = await firstCard();
  fireEvent.press(card.getByRole('radio', { name: /Median sale price/ }));
  fireEvent(card.getByRole('slider'), 'touchMove', { nativeEvent: { locationX: 45 } });
  expect(card.getByRole('slider')).toHaveAccessibilityValue({ text: '11 Dec 2023: 5,160,000 THB' });
  fireEvent(card.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(card.getByRole('slider')).toHaveAccessibilityValue({ text: '18 Dec 2023: 5,140,000 THB' });
  await press('button', 'Earlier week');
  expect(await screen.findByText('This will load when you’re back online.')).toBeOnTheScreen();
});

test('an area page opens Search with its filters', async () => {
  app.launch('/pulse/area?name=Kata&type=condo&bedrooms=2&week=never');
  await screen.findByRole('heading', { name: 'Median rent · 9 listings' });
  await press('link', 'See these listings');
  expect(await screen.findByRole('heading', { name: '9 homes' })).toBeOnTheScreen();
});
