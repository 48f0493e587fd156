import { SHORT_SCALES, THAI_DIGITS, THAI_HALF, THAI_SCALES } from '@haabaan/core/amounts';
import type { Words } from './lexicon';

const counting = (words: string, step: number): Words =>
  words.split(';').map((phrases, index) => [phrases, { kind: 'numeral', value: (index + 1) * step }]);

const valued = (kind: 'numeral' | 'scale', words: Map<string, number>): Words =>
  [...words].map(([word, value]) => [word, { kind, value }]);

/** Numbers, their units and bounds, and the small words that tie a sentence together. */
export const GRAMMAR_WORDS: Words = [
  ...counting(
    `one, นึง; two; three; four; five; six; seven; eight; nine; ten; eleven; twelve; thirteen; fourteen; fifteen; sixteen;
    seventeen; eighteen; nineteen`,
    1,
  ),
  ...counting('ten; twenty; thirty; forty, fourty; fifty; sixty; seventy; eighty; ninety', 10),
  ...valued('numeral', THAI_DIGITS),
  ...valued('scale', THAI_SCALES),
  ...valued('scale', SHORT_SCALES),
  ['hundred, hundred and', { kind: 'scale', value: 100 }],
  ['thousand, grand, เค', { kind: 'scale', value: 1e3 }],
  ['หมืน', { kind: 'scale', value: 1e4 }],
  ['ล', { kind: 'scale', value: 1e6 }],
  ['billion', { kind: 'scale', value: 1e9 }],
  [`half, half a, and a half, ${THAI_HALF}`, { kind: 'half' }],
  ['baht, bahts, thai baht, bht, bt, thb, ฿, บาท, บ', { kind: 'baht' }],
  [
    '$, €, £, ¥, usd, dollar, dollars, eur, euro, euros, gbp, pounds, aud, sgd, rub, rubles, yuan, ดอลลาร์, ดอลล่าร์, ยูโร, เหรียญ',
    { kind: 'foreign' },
  ],
  ['bath', { kind: 'bath' }],
  [
    `baths, bath room, bath rooms, ba, toilets, sqm, sq m, m2, sq ft, square, sq, metre, metres, meter, meters, km, kms, rai, ngan, wah,
    floor, floors, storey, storeys, story, stories, minute, minutes, mins, min walk, min drive, min from, min to, hour, hours, people,
    persons, adults, kids, children, cars, days, nights, weeks, ห้องน้ำ, น้ำ, ตรม, ตารางเมตร, ตรว, ตารางวา, วา, ไร่, งาน, เมตร, กม, กิโล,
    ชั้น, นาที, ชม, ชั่วโมง, คน, คัน, ตัว, วัน, คืน, คูหา`,
    { kind: 'measure' },
  ],
  ['month, months, mo, mth, เดือน', { kind: 'span', period: 'month' }],
  ['year, years, yr, yrs, ปี', { kind: 'span', period: 'year' }],
  [
    'a month, per month, each month, every month, per mo, / month, / mo, / mth, / m, monthly, pm, p/m, pcm, ต่อเดือน, เดือนละ, รายเดือน, /เดือน, /ด',
    { kind: 'period', period: 'month' },
  ],
  [
    'a year, per year, per annum, / year, / yr, yearly, annual, annually, ต่อปี, ปีละ, /ปี',
    { kind: 'period', period: 'year' },
  ],
  [
    `a night, per night, / night, nightly, a day, per day, / day, daily, a week, per week, / week, weekly, per sqm, / sqm, / m2, per m2,
    per square, per rai, / rai, ต่อคืน, คืนละ, /คืน, ต่อวัน, วันละ, รายวัน, ไร่ละ, ต่อไร่, ตารางวาละ, วาละ, ตารางเมตรละ, ต่อตารางเมตร,
    ผ่อนเดือนละ`,
    { kind: 'period', period: 'other' },
  ],
  [
    'price, prices, priced, price range, budget, cost, costs, costing, pay, spend, afford, ราคา, งบ, งบประมาณ, จ่าย',
    { kind: 'price' },
  ],
  [
    'under, undr, below, less than, less then, fewer than, lower than, cheaper than, <, ต่ำกว่า, น้อยกว่า, ถูกกว่า, ไม่ถึง',
    { kind: 'bound', side: 'max', stands: 'before', strict: true },
  ],
  [
    'up to, up until, within, limit, capped at, <=, ≤, ไม่เกิน, ไม่เกีน, ภายใน, สูงสุด, มากสุด, อย่างมาก',
    { kind: 'bound', side: 'max', stands: 'before' },
  ],
  ['max, maximum, at most', { kind: 'bound', side: 'max', stands: 'either' }],
  [
    'tops, or less, or fewer, or under, or below, or lower, or cheaper, and under, and below, ลงมา, ลงไป, หรือน้อยกว่า, หรือต่ำกว่า',
    { kind: 'bound', side: 'max', stands: 'after' },
  ],
  [
    `over, above, more than, more then, greater than, higher than, exceed, exceeding, >, มากกว่า, เกิน, เกินกว่า, สูงกว่า, แพงกว่า`,
    { kind: 'bound', side: 'min', stands: 'before', strict: true },
  ],
  [
    'from, starting, starting at, starts at, upwards of, >=, ≥, ตั้งแต่, เริ่ม, เริ่มต้น, ขั้นต่ำ, อย่างต่ำ, ต่ำสุด',
    { kind: 'bound', side: 'min', stands: 'before' },
  ],
  ['min, minimum, at least, อย่างน้อย', { kind: 'bound', side: 'min', stands: 'either' }],
  [
    '+, plus, or more, or above, or over, or higher, or bigger, and up, and above, and over, upwards, ขึ้นไป, หรือมากกว่า, อัพ',
    { kind: 'bound', side: 'min', stands: 'after' },
  ],
  [
    'about, around, approx, approximately, roughly, circa, ~, ประมาณ, ราว',
    { kind: 'bound', side: 'about', stands: 'before' },
  ],
  ['ish, or so, +/-, บวกลบ', { kind: 'bound', side: 'about', stands: 'after' }],
  ['exactly, precisely', { kind: 'bound', side: 'exact', stands: 'either' }],
  ['เท่านั้น, พอดี', { kind: 'bound', side: 'exact', stands: 'after' }],
  ['to, till, until, ถึง, จนถึง', { kind: 'to' }],
  ['or, and, nor, &, /, หรือ, และ, กับ', { kind: 'or' }],
  ['with, w/, has, have, having, including, includes, to build, for building, มี, พร้อม, สร้าง, ปลูก', { kind: 'with' }],
  [
    `no, not, non, dont, doesnt, wont, cant, cannot, never, neither, nothing, without, w/o, except, excluding, exclude, avoid, skip,
    drop, remove, forget, anything but, anywhere but, other than, instead of, rather than, outside, away from, far from, ไม่, ไม่เอา,
    ไม่ใช่, ไม่ต้อง, ไม่ต้องการ, ไม่จำเป็นต้อง, ห้าม, ยกเว้น, ไร้, ไกลจาก`,
    { kind: 'not' },
  ],
  [
    `not needed, not required, not necessary, not important, not essential, not allowed, isnt needed, isnt necessary, isnt important,
    doesnt matter, optional, unnecessary, ไม่จำเป็น, ไม่สำคัญ, ไม่ได้, ไม่ต้องก็ได้, ไม่มีก็ได้, มีหรือไม่มีก็ได้`,
    { kind: 'notBefore' },
  ],
  ['in, at, located in, ใน, แถว, ย่าน, โซน, เขต, บริเวณ, จังหวัด, อำเภอ, ตำบล, แขวง, อยู่ที่, จ, อ, ต', { kind: 'in' }],
  [
    `near, nearby, near to, close to, close by, next to, not far from, not too far from, walking distance to, walk to, ใกล้, ใกล้กับ, ติด,
    ไม่ไกล, ไม่ไกลจาก, ห่าง, ห่างจาก`,
    { kind: 'near' },
  ],
  ['but, แต่', { kind: 'pause' }],
];
