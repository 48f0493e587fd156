import type { CheerioAPI } from 'cheerio';
import type { ClosedReason } from '../contract';
import { closedLabel, closedTitle, readStatus } from '../values/status';
import { folded, oneLine } from '../values/text';

export interface GoneNotice {
  reason: ClosedReason;
  words: string;
}

const NEVER_A_NOTICE =
  'script, style, noscript, template, svg, aside, nav, footer, a, button, select, label, dialog, [hidden], [aria-hidden="true"], [role="complementary"], [itemprop="description"]';
const ASIDE_NAMES =
  /side-?bar|related|similar|recommend|suggest|recent|nearby|other-|widget|carousel|desc|comment|review|history|footer|menu|modal|filter|(?:^|\s)(?:hidden|hide|d-none)(?:\s|$)/i;
const ASIDE_HEADING =
  /similar|related|recommended|recently|nearby|other (?:listings|properties|homes)|you (?:may|might)|more (?:from|like)|history|ใกล้เคียง|คล้าย|แนะนำ|อื่น ?ๆ|ที่เกี่ยวข้อง|ล่าสุด/i;
const STATUS_NAMES = /price|status|badge|ribbon|banner|alert|notice|availab|sold/i;
const PRICE = /(?:฿|thb) ?\d|\d ?(?:฿|thb|baht|บาท|ล้าน)|\d,\d{3}/;

const SORRY = String.raw`^[^a-zก-๙\d]*(?:(?:we(?:'|’| a)re )?sorry|oops|unfortunately|ขออภัย(?:ค่ะ|ครับ)?)?[ ,.!]*(?:but )?`;
const ADVERT = '(?:listing|property|advert(?:isement)?|ad|page|home|house|villa|condo|unit|post)';
const GONE_SENTENCE = new RegExp(
  SORRY +
    `(?:(?:this |the |that )?${ADVERT}(?: you(?:'re| are| were)? (?:looking for|requested))? (?:(?:is|has|was)(?: now| already)?(?: been)? )?` +
    `(?:no longer (?:available|exists|active|listed|on the market|for (?:sale|rent))|not found|(?:could not|cannot|can't) be found|does(?: not|n't) exist|not available|unavailable|expired|removed|deleted|withdrawn|taken down|off the market|sold|rented(?: out)?)(?: ?[.!,|-]| or | by the | and |$)` +
    `|(?:ประกาศ|ทรัพย์(?:สิน)?|รายการ|ห้อง|บ้าน|หน้า)(?:นี้|ดังกล่าว) ?(?:ได้)?(?:ถูก)?(?:ลบ|ปิด|ยกเลิก|หมดอายุ|(?:ขาย|ปล่อยเช่า|ให้เช่า|เช่า)(?:ไป|ออกไป)?แล้ว|ไม่(?:มีอยู่|พร้อม(?:ให้บริการ|ใช้งาน)|ว่าง|แสดง))` +
    `|ไม่พบ(?:ประกาศ|หน้า|ทรัพย์)(?!.*(?:ใกล้เคียง|คล้าย|อื่น)))`,
);
const NOT_FOUND_HEADING = /^(?:error )?404(?: ?[-:|]? ?(?:page )?not found|$| [-|] )|^not found\b/;

function noticeIn(line: string): GoneNotice | null {
  const text = folded(line);
  const sentence = GONE_SENTENCE.exec(text)?.[0];
  return sentence ? { reason: readStatus(sentence) ?? 'removed', words: line } : null;
}

/** Leaves the part of the page that is about its own advert. Whatever holds the main heading is always that. */
function keepOwnPart($: CheerioAPI): void {
  const heading = $('h1').first();
  const spine = new Set([...heading.toArray(), ...heading.parents().toArray(), ...$('html, body, main').toArray()]);
  const asides = $('[class], [id], [style], li, article').filter((_, element) => {
    const { class: names = '', id = '', style = '' } = element.attribs;
    const isAnotherAdvert =
      (/^(?:li|article)$/.test(element.name) || /card|item/i.test(names)) && $(element).find('a[href]').length > 0;
    return ASIDE_NAMES.test(`${names} ${id}`) || /display: ?none/.test(style) || isAnotherAdvert;
  });
  $([...asides.toArray(), ...$(NEVER_A_NOTICE).toArray()].filter((element) => !spine.has(element))).remove();
}

/** Where a page says, in Thai or English, that its own advert is gone. This changes `$`. */
export function goneNotice($: CheerioAPI): GoneNotice | null {
  for (const element of [$('title').first(), $('h1').first()]) {
    const words = oneLine(element.text(), 200);
    const reason = closedTitle(words) ?? (NOT_FOUND_HEADING.test(folded(words)) ? 'removed' : noticeIn(words)?.reason);
    if (reason) return { reason, words };
  }
  keepOwnPart($);

  let [previous, priced] = ['', false];
  let bareLabel: GoneNotice | null = null;
  for (const element of $.root().find('*').toArray()) {
    const ownText = element.children.some((child) => child.type === 'text' && child.data.trim());
    // Emphasis is part of its parent's sentence: "<b>Sold</b> furnished".
    const inSentence =
      /^(?:b|strong|em|i|u|span)$/.test(element.name) && !element.attribs.class && previous.includes($(element).text());
    if (!ownText || inSentence) continue;
    const line = oneLine($(element).text(), 200);
    if (/^h[2-6]$/.test(element.name) && ASIDE_HEADING.test(line)) break;

    const notice = noticeIn(line);
    if (notice) return notice;
    const reason = closedLabel(line);
    if (reason) {
      const names = `${element.attribs.class} ${element.attribs.id} ${$(element).parent().attr('class')}`;
      const isStatus =
        STATUS_NAMES.test(names) || /^(?:status|price|สถานะ|ราคา)/i.test(previous) || /status|สถานะ/i.test(line);
      if (isStatus) return { reason, words: line };
      if (reason !== 'removed') bareLabel ??= { reason, words: line };
    }
    priced ||= PRICE.test(folded(line));
    previous = line;
  }
  // An unmarked "Sold" counts only where it has taken the place of the price.
  return priced ? null : bareLabel;
}
