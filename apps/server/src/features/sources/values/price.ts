import { SHORT_SCALES } from '@haabaan/core/amounts';
import { comparablePrice, MAX_PRICE_THB } from '@haabaan/core/money';
import type { Deal, RentPeriod } from '@haabaan/core/vocabulary';
import { Unreadable } from '../fields';
import { NUMBER, readNumber, withThaiAmountsInDigits } from './numbers';
import { periodIn, readPeriod, type Period } from './period';
import { AREA_UNIT, squareMetresIn } from './size';
import { folded, quoted } from './text';

export interface Price {
  priceThb: number;
  rentPeriod: RentPeriod | null;
}

export interface PriceSetting {
  deal: Deal;
  currency: string;
  period: string;
  /** What a price per square metre, and one per wah or rai, is multiplied by. */
  floorM2: number | null;
  landM2: number | null;
}

const LOWEST: Record<Deal, number> = { sale: 50_000, rent: 500 };

const CONTRADICTION: Record<Deal, string> = {
  sale: 'is a rent, but the deal is a sale',
  rent: 'is a sale price, but the deal is a rent',
};

const BAHT = /^(?:thb|฿|(?:thai )?baht|bath|บาท|บ\.?|764)$/;
const FOREIGN =
  /[$€£¥₽₹₩元]|(?<![a-z])(?:usd|rmb?|btc|usdt|kip|ringgit|(?<=\d ?)us|(?:euro|dollar|pound|rouble|ruble)s?|yuan|yen)(?![a-z])|ดอลลาร์|ยูโร|หยวน|ปอนด์|เหรียญ|руб/;
const PER_AREA = new RegExp(`(?:/|per |ต่อ) ?(${AREA_UNIT})|(${AREA_UNIT}) ?ละ|\\b(psm)\\b`);
const SHORT_SCALE = [...SHORT_SCALES.keys()].join('|');
// A lone ล is ล้าน.
const AMOUNT = new RegExp(String.raw`(${NUMBER}) ?(?:(${SHORT_SCALE})(?:thb|b)?(?![a-z])|(ล)(?![ก-๙]))?`, 'g');
const CONTRACT_TERMS =
  /(?<![\d,.])\d\d? ?-? ?(?:months?|years?|yrs?|เดือน|ปี)|(?:yearly|annual|monthly) (?:contract|lease)|สัญญา(?:เช่า)?ราย(?:ปี|เดือน)/g;

// Every ISO code counts, beside a number and unless it is also an English word.
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency').map((code) => code.toLowerCase()));
const BESIDE_A_NUMBER = /(?<![a-z])[a-z]{3}(?= ?\d)|(?<=\d[km]? ?)[a-z]{3}(?![a-z])/g;

function isForeign(text: string): boolean {
  const codes = text.match(BESIDE_A_NUMBER) ?? [];
  return FOREIGN.test(text) || codes.some((code) => CURRENCY_CODES.has(code) && !/thb|all|top|try/.test(code));
}

/** Whether the price or its period column says that it is paid by the month or year. */
export function isPeriodic(price: string, period: string): boolean {
  return (periodIn(folded(price)) ?? readPeriod(period)) !== undefined;
}

const LABELS: Record<Deal, RegExp> = { sale: /^(?:ขาย|sale|sell)/, rent: /^(?:ให้|ค่า)?(?:เช่า|rent)/ };
const DEAL_LABELS = /(?=ขาย|(?<!ให้|ค่า)(?:ให้|ค่า)?เช่า|\bsale\b|\bsell|\brent)/;

/** Leaves out what is said around the asking price: an old price, a conversion, the other deal, the contract. */
function askingPart(text: string, deal: Deal): string {
  const offers = text.split(DEAL_LABELS).filter((part) => /\d/.test(part));

  const ofDeal =
    offers.every((offer) => offer.search(DEAL_LABELS) === 0) && offers.filter((offer) => LABELS[deal].test(offer));
  return (ofDeal && ofDeal.length === 1 ? ofDeal[0]! : text)
    .replace(/(?<=\d.*)(?:deposit|มัดจำ|ประกัน|ค่าโอน|ค่าส่วนกลาง|ผ่อน).*/, '')
    .replace(/^.*(?:เหลือ|\bnow\b|\breduced to\b)(?=.*\d)/, '')
    .replace(/(?<=\d.*)\([^()]*\d[^()]*\)/g, (aside) => (PER_AREA.test(aside) && !/\d\d/.test(aside) ? aside : ''))
    .replace(/(?:\/|per |ต่อ) ?(?:1 ?(?:year|ปี)|12 ?(?:months|เดือน))/, '/year')
    .replace(/(?:\/|per |ต่อ) ?1 ?(?:month|เดือน)/, '/month');
}

function amountsIn(text: string): number[] {
  return [...text.matchAll(AMOUNT)].map(([, token = '', scale = '', million]) => {
    if (scale || million) return readNumber(token) * (SHORT_SCALES.get(scale) ?? 1e6);
    // Baht have two decimals at most, so "25.000" can only be grouped.
    return readNumber(/^\d{1,3}\.\d{3}$/.test(token) ? token.replace('.', '') : token);
  });
}

/** The amount and the period that a cell states, or the end of a sentence on why it states none. */
function stated(cell: string, setting: PriceSetting): { baht: number; period: Period | undefined } | string {
  if (/^\d{4,}(?:\.\d+)?$/.test(cell)) return { baht: Number(cell), period: undefined };

  const asking = askingPart(withThaiAmountsInDigits(folded(cell)), setting.deal);
  if (isForeign(asking)) return 'is not in baht';
  if (/(?:\/|per |ต่อ) ?\d\d? ?(?:months|years|เดือน|ปี)/.test(asking)) return { baht: NaN, period: 'other' };
  if (/(?<![\d.,])0\d[\d -]{7}/.test(asking)) return 'holds a telephone number';
  if (LABELS[setting.deal === 'sale' ? 'rent' : 'sale'].test(asking)) return CONTRADICTION[setting.deal];
  if (/\d[.,]?x|x[.,]?\d/.test(asking)) return 'hides some of its digits';
  if (/^(?:฿|thb)? ?-(?:฿|thb)? ?\d/.test(asking)) return 'is negative';

  const perArea = PER_AREA.exec(asking);
  const text = asking.replace(PER_AREA, ' ').replace(CONTRACT_TERMS, ' ');
  const amounts = new Set(amountsIn(text));
  if (amounts.size > 1) return 'is ambiguous: it holds more than one amount';
  const [baht] = amounts;
  if (baht === undefined) return 'gives no amount';
  if (!perArea) return { baht, period: periodIn(text) };

  const unit = perArea[3] ? 1 : squareMetresIn(perArea[1] ?? perArea[2]!);
  const size = unit > 1 ? setting.landM2 : setting.floorM2;
  return size ? { baht: (baht * size) / unit, period: periodIn(text) } : 'is by area, and the area is not given';
}

export function readPrice(cell: string, setting: PriceSetting): Price | Unreadable {
  if (!cell) return new Unreadable('No price');
  const refuse = (fault: string): Unreadable => new Unreadable(`The price ${quoted(cell)} ${fault}`);
  if (setting.currency && !BAHT.test(folded(setting.currency))) {
    return refuse(`is not in baht but in ${quoted(setting.currency)}`);
  }
  const price = stated(cell, setting);
  if (typeof price === 'string') return refuse(price);
  if (setting.deal === 'sale' && price.period) return refuse(CONTRADICTION.sale);

  const period = setting.deal === 'sale' ? null : (price.period ?? readPeriod(setting.period));
  if (period === 'holiday') return refuse('is by the day or week: a holiday let');
  if (period === 'other') return refuse('has a period other than the month or the year');

  const rentPeriod = period === undefined ? 'month' : period;
  const priceThb = Math.round(price.baht);
  if (!(priceThb <= MAX_PRICE_THB)) return refuse('is not a possible amount');
  if (comparablePrice(priceThb, rentPeriod) < LOWEST[setting.deal])
    return refuse('is a placeholder: too low to be real');
  return { priceThb, rentPeriod };
}
