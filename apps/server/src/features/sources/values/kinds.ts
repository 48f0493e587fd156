import type { Deal, HomeType } from '@haabaan/core/vocabulary';
import { folded, remembering } from './text';

const RENT = /(?<![a-z])(?:rent(?:als?|ing)?|let|lease|forrent|monthly)(?![a-z])|^r$|เช่า|รายเดือน/;
const SALE = /(?<![a-z])(?:(?:re|pre|for)?sales?|sell(?:ing)?|buy|purchase)(?![a-z])|^s$|ขาย|ซื้อ/;
const HOLIDAY = /short[ _-]?term|holiday|vacation|daily|nightly|weekly|รายวัน|รายสัปดาห์/;
// "ขายพร้อมผู้เช่า" is a sale with a tenant, and "สิทธิการเช่า" a leasehold.
const NOT_A_LET = /(?:ผู้|คน|สิทธิ์?การ)เช่า|rental (?:guarantee|income|yield)/g;

export const readDeal = remembering((cell): Deal | 'both' | 'holiday' | null => {
  const text = folded(cell).replace(NOT_A_LET, '');
  const [rent, sale] = [RENT.test(text), SALE.test(text)];
  if (sale) return rent ? 'both' : 'sale';
  if (HOLIDAY.test(text)) return 'holiday';
  return rent ? 'rent' : null;
});

const english = (words: string): string => `(?<![a-z])(?:${words})(?:s|es)?(?![a-z])`;

// "บ้าน" alone also begins the names of estates, villages and condos, so it needs a word that makes it a house.
const THAI_HOUSE =
  '(?<!หมู่)บ้าน(?:เดี่ยว|แฝด|พัก|หลัง|ชั้น|สองชั้น|ไม้|สวย|หรู|ใหม่|มือ|พร้อม|ให้เช่า|เช่า|ขาย|ว่าง|ใกล้|ติด|สไตล์| ?\\d|$)|(?:ขาย|เช่า|ด่วน|พร้อม) ?บ้าน(?! ?(?:ทาวน์|พูล|วิลล))';

/** Where several match, the one that starts first wins: "Land for sale, ideal for villas". */
const TYPE_WORDS: [HomeType, string][] = [
  ['townhouse', `${english('town ?(?:house|home)|terraced?(?= house|$)|row ?house')}|ทาวน?์?(?:เฮ้?า|โฮม)`],
  [
    'commercial',
    `${english('commercial(?! land| plot)|shop ?house|shop|(?:home )?office|retail|warehouse|factory|hotel|hostel|guest ?house|showroom|restaurant|(?:apartment|whole) building')}|(?:อาคาร)?พาณิชย|ตึกแถว|ขาย ?ตึก|ห้องแถว|สำนักงาน|(?:โฮม)?ออฟฟิ[ศซต]|โกดัง|คลังสินค้า|โรงงาน|โรงแรม|ร้านค้า|ค้าปลีก|หอพัก`,
  ],
  [
    'condo',
    `${english('condo(?:minium|tel|town)?|app?artment|apt|penthouse')}|คอนโด|ห้องชุด|อาคารชุด|อ[ะ]?พาร์?[ทต]เม|เพนท์?เฮ้?า|แฟลต`,
  ],
  ['villa', `${english('(?:pool ?)?villa')}|(?:บ้าน)?(?:พูล ?)?วิลล่?า`],
  [
    'house',
    `${english('house|bungalow|detached|single ?family\\w*|land (?:and|&|with) (?:a )?house')}|${THAI_HOUSE}|ที่ดินพร้อมบ้าน`,
  ],
  ['land', `${english('land|plot')}|ที่ดิน(?!พร้อม(?:สิ่งปลูก|อาคาร))|ที่เปล่า`],
];
const TYPE_PATTERN = new RegExp(TYPE_WORDS.map(([, words]) => `(${words})`).join('|'));

/** Words that tell the type only when none of the above is there. */
const WEAK_TYPE_WORDS: [HomeType, RegExp][] = [
  ['condo', /\bstudio\b|สตูดิโอ|^(?:flat|duplex|loft|ห้องเช่า)$|\bflat (?:for|in|to)\b/],
  ['house', /^homes?$|\b(?:family|bed(?:room)?) home\b|\bhome for\b|^บ้าน /],
  ['commercial', /^(?:building|business|resort|รีสอร์ท|ตึก|อาคาร)$/],
];

// What a home is near is not what it is.
const NEIGHBOURS = /(?:\b(?:near|next to|close to|opposite|ideal for|suitable for)|ใกล้|ตรงข้าม|เหมาะ).*/;

/** The type that a type column or a title names. */
export const readType = remembering((cell): HomeType | null => {
  const text = folded(cell).replace(/[_-]/g, ' ').replace(NEIGHBOURS, '').trim();
  const groups = TYPE_PATTERN.exec(text)?.slice(1);
  if (groups) return TYPE_WORDS[groups.findIndex(Boolean)]![0];
  return WEAK_TYPE_WORDS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
});
