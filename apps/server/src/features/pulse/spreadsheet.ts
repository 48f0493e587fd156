import type { BangkokDay } from '@haabaan/core/calendar';
import { placeName } from '@haabaan/core/places';
import { TOP_BEDROOM_BAND, weeksUpTo, type Figures } from '@haabaan/core/pulse';
import { TYPE_NAMES } from '@haabaan/core/type-names';
import type { Language } from '@haabaan/core/vocabulary';
import { stringify } from 'csv-stringify/sync';
import type { Services } from '../../services';
import { namedPlace, type Edition } from './edition';
import { readBreakdown } from './snapshots';

type Wording = Record<Language, string>;

const LEADING_HEADINGS: Wording[] = [
  { en: 'Week starting', th: 'สัปดาห์เริ่มวันที่' },
  { en: 'Coverage', th: 'ความครบถ้วน' },
  { en: 'City', th: 'เมือง' },
  { en: 'Area', th: 'ทำเล' },
  { en: 'Deal', th: 'เช่าหรือขาย' },
  { en: 'Type', th: 'ประเภท' },
  { en: 'Bedrooms', th: 'ห้องนอน' },
];

const FIGURE_HEADINGS: Record<keyof Figures, Wording> = {
  listingCount: { en: 'Listings', th: 'จำนวนประกาศ' },
  medianPriceThb: { en: 'Median asking price (THB, rents monthly)', th: 'ราคาประกาศมัธยฐาน (บาท ค่าเช่าต่อเดือน)' },
  changePct: { en: 'Change in median (%)', th: 'มัธยฐานเปลี่ยนแปลง (%)' },
  likeForLikePct: { en: 'Same-home change (%)', th: 'ราคาที่พักเดิมเปลี่ยนแปลง (%)' },
  likeForLikeCount: { en: 'Listings in both weeks', th: 'ประกาศที่อยู่ทั้งสองสัปดาห์' },
  lowerQuartileThb: { en: 'Lower quartile (THB)', th: 'ควอร์ไทล์ล่าง (บาท)' },
  upperQuartileThb: { en: 'Upper quartile (THB)', th: 'ควอร์ไทล์บน (บาท)' },
  medianPerM2Thb: { en: 'Median per m² (THB)', th: 'มัธยฐานต่อ ตร.ม. (บาท)' },
  perM2Count: { en: 'Listings with an area', th: 'ประกาศที่ระบุพื้นที่' },
  activeCount: { en: 'Active at end of week', th: 'ยังประกาศอยู่เมื่อสิ้นสัปดาห์' },
  newCount: { en: 'New', th: 'ประกาศใหม่' },
  removedCount: { en: 'Removed', th: 'ปิดประกาศ' },
  priceCutPct: { en: 'With a price cut (%)', th: 'ลดราคา (%)' },
  medianDaysListed: { en: 'Median days listed', th: 'จำนวนวันที่ประกาศ (มัธยฐาน)' },
  daysListedCount: { en: 'Removed with a known start', th: 'ปิดประกาศโดยทราบวันเริ่ม' },
};

const WORDS = {
  all: { en: 'All', th: 'ทั้งหมด' },
  full: { en: 'Full', th: 'ครบ' },
  partial: { en: 'Partial', th: 'ไม่ครบ' },
  gap: { en: 'No data', th: 'ไม่มีข้อมูล' },
  rent: { en: 'Rent', th: 'เช่า' },
  sale: { en: 'Sale', th: 'ขาย' },
  studio: { en: 'Studio', th: 'สตูดิโอ' },
} satisfies Record<string, Wording>;

type Cell = string | number | null;

/** Names come from portals. Quotes keep one whole where Excel splits on semicolons; negative numbers stay numbers. */
function lines(rows: Cell[][], bom = false): string {
  return stringify(rows, { bom, record_delimiter: 'windows', quoted_string: true, escape_formulas: true });
}

function bedroomsCell(bedrooms: number | null, language: Language): Cell {
  if (bedrooms === TOP_BEDROOM_BAND) return `${bedrooms}+`;
  return bedrooms || WORDS[bedrooms === null ? 'all' : 'studio'][language];
}

/** Twelve weeks of every segment, newest first. The byte-order mark makes Excel read it as UTF-8. */
export async function* spreadsheet(
  services: Services,
  edition: Edition,
  { keys, week: last, language }: { keys: string[]; week: BangkokDay | null; language: Language },
): AsyncGenerator<string> {
  const figureNames = Object.keys(FIGURE_HEADINGS) as (keyof Figures)[];
  yield lines([[...LEADING_HEADINGS, ...Object.values(FIGURE_HEADINGS)].map((heading) => heading[language])], true);
  for (const key of keys) {
    const { city, areaName, areaNameTh, wholeCity } = namedPlace(services, edition.locate(key));
    const area = wholeCity ? WORDS.all[language] : { en: areaName, th: areaNameTh }[language];
    for (const week of last ? weeksUpTo(last).reverse() : []) {
      const leading = [week, WORDS[edition.coverageOf(week)][language], placeName(city, language), area];
      const rows = (await readBreakdown(services, key, week)).map((item) => [
        ...leading,
        WORDS[item.deal][language],
        item.type ? TYPE_NAMES[language][item.type] : WORDS.all[language],
        bedroomsCell(item.bedrooms, language),
        ...figureNames.map((name) => item[name]),
      ]);
      if (rows.length > 0) yield lines(rows);
    }
  }
}
