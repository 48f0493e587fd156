import type { CheerioAPI } from 'cheerio';
import type { ClosedReason } from '../contract';
import { closedLabel, closedTitle, readStatus } from '../values/status';
import { folded, oneLine } from '../values/text';
import { ownLines } from './page-lines';

export interface GoneNotice {
  reason: ClosedReason;
  words: string;
}

const DESCRIPTION_HEADING = /^(?:description|about (?:this|the)|รายละเอียด)/i;
const ASIDE_HEADING =
  /similar|related|recommended|recently|nearby|other (?:listings|properties|homes)|you (?:may|might)|more (?:from|like)|history|ใกล้เคียง|คล้าย|แนะนำ|อื่น ?ๆ|ที่เกี่ยวข้อง|ล่าสุด/i;
const STATUS_NAMES = /price|status|badge|ribbon|banner|alert|notice|availab|sold/i;
const STATUS_LABEL = /^(?:status|price|สถานะ|ราคา)\D*$/i;
const PRICE = /(?:฿|thb) ?\d|\d ?(?:฿|thb|baht|บาท|ล้าน)|\d,\d{3}/;

const SORRY = String.raw`^[^a-zก-๙\d]*(?:(?:we(?:'|’| a)re )?sorry|oops|unfortunately|ขออภัย(?:ค่ะ|ครับ)?)?[ ,.!]*(?:but )?`;
const ADVERT = '(?:listing|property|advert(?:isement)?|ad|page|home|house|villa|condo|unit|post)';
const GONE_SENTENCE = new RegExp(
  SORRY +
    `(?:(?:this |the |that )?${ADVERT}(?: you(?:'re| are| were)? (?:looking for|requested))? (?:(?:is|has|was)(?: now| already)?(?: been)? )?` +
    `(?:no longer (?:available|exists|active|listed|on the market|for (?:sale|rent))|not found|(?:could not|cannot|can't) be found|does(?: not|n't) exist|not available|unavailable|expired|removed|deleted|withdrawn|taken down|off the market|sold|(?<=(?:been|now) )rented(?: out)?)(?: ?[.!|-]|,(?! (?:fully )?furnished)| or | by the | and is no|$)` +
    `|(?:ประกาศ|ทรัพย์(?:สิน)?|รายการ|ห้อง|บ้าน|หน้า)(?:นี้|ดังกล่าว) ?(?:ได้)?(?:ถูก)?(?:ลบ|ปิด(?:การ|ประกาศ|ไป|แล้ว|$)|ยกเลิก|หมดอายุ|(?:ขาย|ปล่อยเช่า|ให้เช่า|เช่า)(?:ไป|ออกไป)?แล้ว|ไม่(?:มีอยู่|พร้อม(?:ให้บริการ|ใช้งาน)|ว่าง(?:แล้ว|$)|แสดง))` +
    `|ไม่พบ(?:ประกาศ|หน้า|ทรัพย์)(?!.*(?:ใกล้เคียง|คล้าย|อื่น)))`,
);
const NOT_FOUND_HEADING = /^(?:error )?404(?: ?[-:|]? ?(?:page )?not found|$| [-|] )|^not found\b/;

function noticeIn(line: string): GoneNotice | null {
  const text = folded(line);
  const sentence = GONE_SENTENCE.exec(text)?.[0];
  return sentence ? { reason: readStatus(sentence) ?? 'removed', words: line } : null;
}

/** Where a page says, in Thai or English, that its own advert is gone. */
export function goneNotice($: CheerioAPI): GoneNotice | null {
  for (const element of [$('title').first(), $('h1').first()]) {
    const words = oneLine(element.text(), 200);
    const reason = closedTitle(words) ?? (NOT_FOUND_HEADING.test(folded(words)) ? 'removed' : noticeIn(words)?.reason);
    if (reason) return { reason, words };
  }

  let [previous, priced, inOtherSection] = ['', false, false];
  let bareLabel: GoneNotice | null = null;
  for (const { text, tag, names } of ownLines($)) {
    // A section of other homes has a heading for each of them, so only the main heading ends it.
    if (tag === 'h1') inOtherSection = false;
    else if (/^h\d$/.test(tag)) inOtherSection ||= ASIDE_HEADING.test(text) || DESCRIPTION_HEADING.test(text);
    if (inOtherSection) continue;

    const notice = noticeIn(text);
    if (notice) return notice;
    const reason = closedLabel(text);
    const isStatus = STATUS_NAMES.test(names) || STATUS_LABEL.test(previous) || STATUS_LABEL.test(text);
    if (reason && isStatus) return { reason, words: text };
    if (reason && reason !== 'removed') bareLabel ??= { reason, words: text };
    priced ||= PRICE.test(folded(text));
    previous = text;
  }
  // An unmarked "Sold" counts only where it has taken the place of the price.
  return priced ? null : bareLabel;
}
