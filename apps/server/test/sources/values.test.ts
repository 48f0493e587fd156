import { beforeAll, describe, expect, it } from 'vitest';
import { AdvertReader } from '../../src/features/sources/advert';
import { loadDistricts } from '../../src/features/sources/values/districts';
import { sourceOf } from './support';

beforeAll(loadDistricts);

const USUAL = { ref: '1', deal: 'rent', type: 'condo', price: '25000', city: 'Phuket' };

function row(cells, entry = {}) {
  return new AdvertReader(sourceOf({ format: 'csv', location: 'x', ...entry })).read(1, '', { ...USUAL, ...cells });
}
function facts(cells, entry = {}) {
  const result = row(cells, entry);
  return result.facts ?? expect.fail(result.reason);
}

describe('prices', () => {
  it.each([
    ...[
      '฿25,000.00',
      '๒๕,๐๐๐',
      '25K',
      '25 k',
      '25,000.-',
      'THB 25,000',
      '25000thb',
      '25 000 ฿',
      '25.000',
      '25.000,00',
      "25'000",
      '25,000 บาท/เดือน',
      'เดือนละ 25,000',
      '25,000 บ./ด.',
      '25k/mo',
      '25,000 per month',
      '25000/m',
      '25,000 monthly',
      '2.5 หมื่น',
      '2 หมื่น 5',
      '2หมื่น5พัน',
      'สองหมื่นห้า',
      'สองหมื่นห้าพันบาทถ้วน',
      '２５,０００',
      '24999.6',
      '25,000 (ต่อรองได้)',
      '฿25,000 ($700)',
      '25,000/month (300,000/year)',
      '25,000 สัญญา 1 ปี',
      '25,000, 12 months contract',
      '25,000 yearly contract',
      '25,000 ว่างปีหน้า',
      '25,000 available next year',
      '25,000/month incl. weekly cleaning',
      '25,000/month, deposit 50,000',
      '25,000 all in',
      'จาก 28,000 ลดเหลือ 25,000',
      'ขาย 3.5 ล้าน / เช่า 25,000',
      'Sale 3.5M, rent 25K',
      'เริ่มต้น 25,000',
      '="25000"',
      '2.5E+04',
      '25,000/เดือน รวมค่าส่วนกลาง',
    ].map((text) => [text, 25_000, 'month']),
    ['35K', 35_000, 'month'],
    ['หมื่นห้า', 15_000, 'month'],
    ...['300,000/year', 'ปีละ 3 แสน', '300k p.a.', '300,000 ต่อปี', '300,000 (yearly)', '300,000 / 12 months'].map(
      (text) => [text, 300_000, 'year'],
    ),
  ])('reads the rent %s', (price, priceThb, rentPeriod) =>
    expect(facts({ price })).toMatchObject({ priceThb, rentPeriod }),
  );

  it.each([
    ...[
      '3.5 ล้านบาท',
      '3.5ลบ.',
      '3.5 ล.',
      '3.5M',
      '3,5 M',
      '฿3.5 million',
      '3.5 Mil THB',
      '3.500.000',
      '3 500 000',
      '3 ล้าน 5 แสน',
      '3 ล้าน 5',
      '3 ล้านครึ่ง',
      'สามล้านห้าแสนบาท',
      '3.5ล้านเท่านั้น',
      '3,500K',
      'ขาย 3.5 ล้าน ให้เช่า 25,000/เดือน',
      '3,500,000 (70,000/ตร.ม.)',
      '35,00,000',
      '3.5 ล้าน ฟรีโอนวันนี้',
    ].map((text) => [text, 3_500_000]),
    ['5.49 MB', 5_490_000],
    ['2 ล้าน 95', 2_950_000],
    ['สิบสองล้าน', 12_000_000],
    ['2,500 ล้าน', 2_500_000_000],
    ['1.2 พันล้าน', 1_200_000_000],
  ])('reads the sale price %s', (price, priceThb) =>
    expect(facts({ deal: 'sale', price })).toMatchObject({ priceThb, rentPeriod: null }),
  );

  it.each([
    [{ price: '฿600/m²/month', area_m2: '80' }, 48_000],
    [{ price: 'ตร.ม.ละ 600', area_m2: '80' }, 48_000],
    [{ price: '600 per sq.m.', area_m2: '80' }, 48_000],
    [{ price: '50,000 บาท/ตร.ว.', deal: 'sale', type: 'land', land_wah: '100' }, 5_000_000],
    [{ price: 'ไร่ละ 2 ล้าน', deal: 'sale', type: 'land', land_wah: '1-2-0' }, 3_000_000],
  ])('multiplies out %o', (cells, priceThb) => expect(facts(cells).priceThb).toBe(priceThb));

  it('takes the period from its column', () => {
    expect(facts({ price: '300000', rent_period: 'รายปี' }).rentPeriod).toBe('year');
    expect(facts({ price: '3000000', deal: 'sale', rent_period: 'month' }).rentPeriod).toBeNull();
  });

  it.each([
    [{ price: '€937' }, /not in baht/],
    [{ price: '1200USD' }, /not in baht/],
    [{ price: '25000 CZK' }, /not in baht/],
    [{ price: '75,000/quarter' }, /period/],
    [{ price: '2,500/d' }, /holiday/],
    [{ currency: 'USD' }, /not in baht/],
    [{ price: '330K/370K/950K' }, /ambiguous/],
    [{ price: '25,000-30,000' }, /ambiguous/],
    [{ price: '25-30k' }, /ambiguous/],
    [{ price: '25000 30000' }, /ambiguous/],
    [{ price: 'Price on request' }, /no amount/],
    [{ price: 'สอบถามราคา' }, /no amount/],
    [{ price: 'ติดต่อ 0812345678', deal: 'sale' }, /telephone/],
    [{ price: '' }, /No price/],
    [{ price: '0' }, /placeholder/],
    [{ price: '499' }, /placeholder/],
    [{ price: '5,000/year' }, /placeholder/],
    [{ price: '49999', deal: 'sale' }, /placeholder/],
    [{ price: '-25000' }, /negative/],
    [{ price: '3.x ล้าน', deal: 'sale' }, /hides/],
    [{ price: '9'.repeat(20) }, /possible/],
    [{ price: '2,500/night' }, /holiday/],
    [{ price: 'วันละ 2,500' }, /holiday/],
    [{ rent_period: 'weekly' }, /holiday/],
    [{ rent_period: 'quarter' }, /period/],
    [{ price: '150,000/6 months' }, /month or the year/],
    [{ price: '600/m²' }, /area is not given/],
    [{ price: '60,000/month', deal: 'sale' }, /is a rent/],
    [{ price: 'เช่า 60,000', deal: 'sale' }, /is a rent/],
    [{ price: 'ขาย 3.5 ล้าน' }, /is a sale/],
  ])('refuses %o', (cells, reason) =>
    expect(row(cells)).toMatchObject({ kind: 'refused', ref: '1', reason: expect.stringMatching(reason) }),
  );
});

describe('sizes and rooms', () => {
  it.each([
    ['45', 45],
    ['45.5 ตร.ม.', 45.5],
    ['45,5', 45.5],
    ['1 250,75', 1250.75],
    ['45 m²', 45],
    ['45m2', 45],
    ['๔๕ ตรม', 45],
    ['45 Sq. M.', 45],
    ['1,200 sqm', 1200],
    ['48.00000000000001', 48],
    ['50 ตร.ว.', 200],
    ['50 ตารางวา', 200],
    ['50 sq.wah', 200],
    ['1 ไร่ 2 งาน', 2400],
    ['1ไร่2งาน30ตร.วา', 2520],
    ['1 rai 2 ngan 30 sq wa', 2520],
    ['1-2-30 ไร่', 2520],
    ['2 ไร่ครึ่ง', 4000],
    ['1,000 sq ft', 92.9],
    ['45 sqm (484 sqft)', 45],
    ['200 ตร.ม. / 50 ตร.ว.', 200],
    ['0', null],
    ['', null],
    ['-', null],
    ['30-45', null],
    ['5x20', null],
    ['500 sq yd', null],
    ['ที่ดิน 50 ตร.ว. ใช้สอย 150 ตร.ม.', null],
    ['2 ไร่ 1 งาน 50', 3800],
    ['-45', null],
    ['1.200', null],
  ])('reads the area %s', (area_m2, areaM2) => expect(facts({ area_m2 }).areaM2).toBe(areaM2));

  it('gives land the area of its plot, and a house only that of its floors', () => {
    expect(facts({ type: 'land', land_wah: '50' })).toMatchObject({ areaM2: 200, bedrooms: 0 });
    expect(facts({ type: 'house', land_wah: '50' }).areaM2).toBeNull();
  });

  it.each([
    ['2', 2],
    ['2.0', 2],
    ['๒', 2],
    ['2 ห้องนอน', 2],
    ['2 นอน 3 น้ำ', 2],
    ['3 bath 2 bed', 2],
    ['2BR', 2],
    ['2-bedroom', 2],
    ['2b2b', 2],
    ['Bedrooms: 2', 2],
    ['two', 2],
    ['สองห้องนอน', 2],
    ['2+1', 2],
    ['4+', 4],
    ['1 Bed Plus', 1],
    ['Studio, unit 588', 0],
    ['สตูดิโอ', 0],
    ['0', 0],
    ['', null],
    ['N/A', null],
    ['600 ตร.ม.', null],
    ['35 ตร.ม.', null],
    ['600', null],
    ['2-3', null],
    ['1 or 2 bed', null],
    ['ห้องน้ำ 3 ห้องนอน 2', 2],
    ['2-3 beds', null],
    ['-1', null],
  ])('reads the bedrooms %s', (bedrooms, count) => expect(facts({ bedrooms }).bedrooms).toBe(count));

  it('takes 0 for unknown where it cannot be true', () => {
    expect(facts({ type: 'house', bedrooms: '0', bathrooms: '0' })).toMatchObject({ bedrooms: null, bathrooms: null });
    expect(facts({ type: 'Studio', bathrooms: '2.5' })).toMatchObject({ type: 'condo', bedrooms: 0, bathrooms: 2 });
  });
});

describe('words', () => {
  it.each([
    ['For Rent', 'rent'],
    ['ให้เช่า', 'rent'],
    ['FOR_SALE', 'sale'],
    ['ขายขาด', 'sale'],
    ['ขายพร้อมผู้เช่า', 'sale'],
    ['Sale (leasehold)', 'sale'],
  ])('reads the deal %s', (deal, read) => expect(facts({ deal, price: '90000' }).deal).toBe(read));

  it.each(['', 'swap', 'ขาย/เช่า', 'Short Term Rentals'])('refuses the deal "%s"', (deal) =>
    expect(row({ deal }).reason).toMatch(/deal/),
  );

  it.each([
    ['Apartment', 'condo'],
    ['ห้องชุด', 'condo'],
    ['Penthouse', 'condo'],
    ['อพาร์ทเม้นท์', 'condo'],
    ['Detached House', 'house'],
    ['บ้าน', 'house'],
    ['บ้านแฝด', 'house'],
    ['Pool Villa', 'villa'],
    ['บ้านพูลวิลล่า', 'villa'],
    ['TOWN_HOUSE', 'townhouse'],
    ['ทาวน์เฮ้าส์', 'townhouse'],
    ['ทาวโฮม', 'townhouse'],
    ['Terraced House', 'townhouse'],
    ['ที่ดินเปล่า', 'land'],
    ['Shop House', 'commercial'],
    ['อาคารพาณิชย์', 'commercial'],
    ['Home office', 'commercial'],
    ['Warehouse', 'commercial'],
  ])('reads the type %s', (type, read) => expect(facts({ type }).type).toBe(read));

  it.each([
    ['ขาย บ้านทาวน์โฮม หมู่บ้านสุขใจ', 'townhouse'],
    ['ขายที่ดิน เหมาะสร้างบ้านและสำนักงาน', 'land'],
    ['ขายบ้านพร้อมที่ดิน', 'house'],
    ['Land for sale, ideal for villas', 'land'],
    ['Sea view villa on a large plot', 'villa'],
    ['หมู่บ้านสุขใจ 2', undefined],
    ['บ้านสุขใจ 2', undefined],
    ['Island living in Thailand', undefined],
    ['Lovely place near the hotel', undefined],
    ['ที่ดินพร้อมสิ่งปลูกสร้าง', undefined],
  ])('tells the type from the title %s', (title, type) => expect(row({ type: 'other', title }).facts?.type).toBe(type));

  it.each([
    ['pool|gym, sea_view', ['pool', 'gym', 'sea_view']],
    ['สระว่ายน้ำ ฟิตเนส ไม่มีที่จอดรถ รปภ.', ['pool', 'gym', 'security']],
    ['Partially Furnished', ['furnished']],
    ['Pets allowed; Car park', ['parking', 'pet_friendly']],
    ['เลี้ยงสัตว์ได้', ['pet_friendly']],
    ['no pets, pool', ['pool']],
    ['Pool: yes, Gym: no', ['pool']],
    ...[
      'Unfurnished',
      'Un-furnished',
      'not furnished',
      'Pets not allowed',
      'Not pet friendly',
      'ห้ามเลี้ยงสัตว์',
      'ไม่อนุญาตให้เลี้ยงสัตว์',
      'เลี้ยงสัตว์ไม่ได้',
      'ไม่มีเฟอร์นิเจอร์',
      'no pool or gym',
      'pool table, carpet',
      'วิวทะเลสาบ',
    ].map((text) => [text, []]),
  ])('reads the facilities %s', (facilities, read) => expect(facts({ facilities }).facilities).toEqual(read));

  it.each([
    [{ status: 'rented' }, 'rented'],
    [{ status: 'ขายแล้ว', price: '' }, 'sold'],
    [{ status: 'SOLD_OUT' }, 'sold'],
    [{ status: 'ปล่อยเช่าแล้ว' }, 'rented'],
    [{ status: 'ติดจอง' }, 'removed'],
    [{ status: 'Expired' }, 'removed'],
    [{ status: 'inactive' }, 'removed'],
    [{ price: 'SOLD' }, 'sold'],
    [{ title: '[ขายแล้ว] คอนโดป่าตอง' }, 'sold'],
    [{ title_en: 'RENTED - Kata condo' }, 'rented'],
  ])('closes %o', (cells, reason) => expect(row(cells)).toMatchObject({ kind: 'closed', ref: '1', reason }));

  it.each([
    { status: 'available' },
    { status: 'ว่าง' },
    { status: 'unsold' },
    { status: 'not sold' },
    { status: 'ยังไม่ขาย' },
    { status: 'For rent' },
    { title: 'Sold furnished, Kata' },
    { title: 'Condo - reserved parking' },
    { title: 'Phase 1 sold out, last units' },
    { description: 'Sold' },
  ])('keeps %o open', (cells) => expect(row(cells).kind).toBe('advert'));
});

describe('dates, links and text', () => {
  it.each([
    ...[
      '2026-02-01',
      '1/2/2026',
      '01.02.26',
      '1/2/2569',
      '1/2/69',
      '1 ก.พ. 2569',
      '๑ กุมภาพันธ์ พ.ศ. ๒๕๖๙',
      'Feb 1, 2026',
      '1-Feb-26',
      '20260201',
      '46054',
      '2026-01-31T17:00:00.000Z',
      '2026-02-01T00:00:00+07:00',
      '2026-01-31 22:30:00+0530',
      'Sat, 31 Jan 2026 17:00:00 GMT',
      '1/2/2026 12:00 AM',
      '1769878800',
    ].map((text) => [text, '2026-01-31T17:00:00.000Z']),
    ['31/2/2026', undefined],
    ['0000-00-00', undefined],
    ['soon', undefined],
  ])('reads the date %s', (posted_at, moment) =>
    expect(facts({ posted_at }, { monthFirst: false }).postedAt?.toISOString()).toBe(moment),
  );

  it('reads the month first when told to, and lets an advert run through its last day', () => {
    expect(facts({ expires_at: '2/1/2026' }, { monthFirst: true }).expiresAt.toISOString()).toBe(
      '2026-02-01T16:59:59.999Z',
    );
  });

  it('keeps only http(s) links', () => {
    const photos =
      'https://a.example/w_1,h_2/1.jpg, https://a.example/2.jpg|file:///x.jpg|data:image/png;base64,AA|https://a.example/2.jpg';
    expect(facts({ url: 'javascript:alert(1)', photos })).toMatchObject({
      url: null,
      photos: ['https://a.example/w_1,h_2/1.jpg', 'https://a.example/2.jpg'],
    });
  });

  it('knows an advert with no ref by its URL without the fragment', () => {
    expect(row({ ref: '', url: 'https://a.example/ad/7#contact' }).ref).toBe('https://a.example/ad/7');
    expect(row({ ref: '12.0' }).ref).toBe('12');
    expect(row({ ref: '' })).toMatchObject({ kind: 'refused', ref: null });
    expect(row({ ref: '1.23457E+15' }).reason).toMatch(/spreadsheet/);
  });

  it('turns an HTML description into text and leaves other text as given', () => {
    expect(facts({ description: '<p>Pool &amp; gym</p><p>Quiet<script>x()</script></p>' }).description).toBe(
      'Pool & gym\nQuiet',
    );
    expect(facts({ description: 'a < b', title: 'คอนโด\0 <ใหม่>' })).toMatchObject({
      description: 'a < b',
      titleTh: 'คอนโด <ใหม่>',
      titleEn: null,
    });
  });
});

describe('places', () => {
  const phuketFeed = { defaults: { city: 'Phuket' } };
  const place = (cells, entry = {}) => {
    const { city, areaName, approximate } = facts({ city: '', ...cells }, entry);
    return `${city}/${areaName}${approximate ? ' approximately' : ''}`;
  };

  it.each([
    [{ city: 'จ.ภูเก็ต', area: 'Kammala' }, 'Phuket/Kamala approximately'],
    [{ area: '12/3 ม.4 ต.ราไวย์ อ.เมือง จ.ภูเก็ต 83130' }, 'Phuket/Rawai approximately'],
    [{ area: 'Patong, Kathu, Phuket, Thailand' }, 'Phuket/Patong approximately'],
    [{ city: 'Rawai' }, 'Phuket/Rawai approximately'],
    [{ city: 'Phuket', area: '5 Some Street', lat: '7.822', lng: '98.303' }, 'Phuket/Kata'],
    [{ city: 'Phuket', area: 'Secret Hill' }, 'Phuket/Secret Hill approximately'],
    [{ city: 'Phuket', area: 'Phuket' }, 'Phuket/ approximately'],
    [{ city: 'Phuket', area: 'Kata', lat: '7.82', lng: '0.39' }, 'Phuket/Kata approximately'],
    [{ city: 'Phuket', area: 'Kata', lat: '0', lng: '0' }, 'Phuket/Kata approximately'],
    [{ city: 'Phuket', area: 'Kata', lat: '13.75', lng: '100.5' }, 'Phuket/Kata approximately'],
    [{ lat: '98,303', lng: '7,822' }, 'Phuket/Kata'],
    [{ lat: '7.822, 98.303' }, 'Phuket/Kata'],
    [{ lat: `7°49'19.2"N`, lng: `98°18'10.8"E` }, 'Phuket/Kata'],
    [{ city: 'Chonburi', area: 'บางละมุง' }, 'Pattaya/ approximately'],
    [{ city: 'ชลบุรี', area: 'Jomtien Beach' }, 'Pattaya/Jomtien approximately'],
    [{ city: 'Chon Buri', lat: '12.89', lng: '100.88' }, 'Pattaya/Jomtien'],
    [{ city: 'Chon Buri', area: 'ศรีราชา' }, 'Chon Buri/Si Racha approximately'],
    [{ city: 'Chon Buri', area: 'Sriracha' }, 'Chon Buri/Si Racha approximately'],
    [{ city: 'Prachuap Khiri Khan', area: 'Hua Hin' }, 'Hua Hin/ approximately'],
    [{ city: 'Surat Thani', area: 'Bo Phut, Ko Samui' }, 'Koh Samui/Bophut approximately'],
    [{ city: 'Surat Thani', area: 'Koh Phangan', lat: '9.73', lng: '100.01' }, 'Surat Thani/Ko Phangan'],
    [{ city: 'Hat Yai' }, 'Songkhla/Hat Yai approximately'],
    [{ city: 'นนทบุรี', area: 'อ.เมือง' }, 'Nonthaburi/Mueang Nonthaburi approximately'],
    [{ city: 'กทม.', area: 'แขวงลาดยาว' }, 'Bangkok/Chatuchak approximately'],
    [{ area: 'เพชรบุรี, ราชเทวี, กรุงเทพ' }, 'Bangkok/Ratchathewi approximately'],
    [{ city: 'Chiang Mai', area: 'จอมทอง' }, 'Chiang Mai/Chom Thong (Chiang Mai) approximately'],
    [{ city: 'สุรินทร์' }, 'Surin Province/ approximately'],
    [{ lat: '17.4', lng: '102.8' }, 'Udon Thani/'],
  ])('reads %o', (cells, read) => expect(place(cells)).toBe(read));

  it.each([
    [{ city: 'Krabi' }, 'Krabi/ approximately'],
    [{ area: 'Krabi' }, 'Krabi/ approximately'],
    [{ area: 'Ao Nang' }, 'Krabi/Ao Nang approximately'],
    [{ lat: '8.04', lng: '98.82' }, 'Krabi/Ao Nang'],
    [{ city: 'Krabi', lat: '7.893', lng: '98.3' }, 'Krabi/ approximately'],
    [{ city: 'Surin' }, 'Phuket/Surin approximately'],
    [{ area: 'Old Town' }, 'Phuket/Phuket Town approximately'],
    [{}, 'Phuket/ approximately'],
  ])('in a Phuket feed, lists %o as %s', (cells, read) => expect(place(cells, phuketFeed)).toBe(read));

  it('gives a district one Thai name, whichever way it was written', () => {
    expect(facts({ city: 'Nonthaburi', area: 'pakkret district' })).toMatchObject({
      areaName: 'Pak Kret',
      areaNameTh: 'ปากเกร็ด',
    });
  });

  it.each([
    [{ city: 'Chicago', lat: '41.9', lng: '-87.6' }, /outside Thailand/],
    [{ city: 'Phnom Penh', lat: '11.56', lng: '104.92' }, /outside Thailand/],
    [{ city: 'Vientiane', lat: '17.97', lng: '102.6' }, /outside Thailand/],
    [{ city: 'Bali' }, /not known in Thailand/],
  ])('refuses %o even in a Phuket feed', (cells, reason) => expect(row(cells, phuketFeed).reason).toMatch(reason));
});
