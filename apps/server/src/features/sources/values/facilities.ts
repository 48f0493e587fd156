import { FACILITIES, type Facility } from '@haabaan/core/vocabulary';
import { folded, remembering } from './text';

const WORDS: Record<Facility, RegExp> = {
  pool: /\b(?:swimming ?)?pools?\b(?! table)|สระ(?:ว่ายน้ำ|น้ำ|ส่วน|(?![ก-๙]))|พูลวิลล/g,
  gym: /\b(?:gym(?:nasium)?|fitness)\b|ฟิ[ตท]เน[สต]|ยิม|ห้องออกกำลังกาย/g,
  parking: /\b(?:parking|car ?(?:park|port)s?|garage)\b|(?:ที่|โรง|ลาน)?จอดรถ|โรงรถ/g,
  sea_view: /\b(?:sea|ocean)(?: (?:and|&) \w+)? ?views?\b|(?:วิว|เห็น)ทะเล(?!สาบ)|ซีวิว/g,
  pet_friendly:
    /\b(?:pets?|petfriendly)\b(?: friendly)?|\b(?:cat|dog)s? (?=allowed|ok|welcome|friendly)|เลี้ยงสัตว์(?:เลี้ยง)?|สัตว์เลี้ยง/g,
  furnished: /\b(?:furnished|furniture)\b|เฟอร์(?:นิเจอร์)?|(?:ตก)?แต่ง(?:ครบ|บางส่วน|พร้อมอยู่)/g,
  security: /\b(?:security(?! deposit)|cctv|guards?|guarded)\b|รปภ|รักษาความปลอดภัย|กล้องวงจรปิด|ยาม ?24/g,
};

const DENIED_BEFORE =
  /(?:\b(?:no|not|non|un|without|near|nearby)(?: (?:private|shared|swimming|car|fully|\w+ n?or))* |(?:ไม่(?:มี|รวม|รับ|อนุญาต(?:ให้)?|สามารถ|ให้|ได้|เห็น)?|ห้าม|งด|ใกล้)(?:นำ|มี|ระบบ|ห้อง)? ?)$/;
const DENIED_AFTER =
  /^(?: (?:allowed|friendly))?(?: ?[:=(] ?(?:no|n|none|false|0|ไม่\S*)(?![a-z\d])| (?:are |is )?(?:not\b|unfriendly|prohibited|forbidden|no$|nearby)| ?ไม่(?:ได้|อนุญาต$|มี$))/;

function isOffered(text: string, words: RegExp): boolean {
  return [...text.matchAll(words)].some(
    ({ index, 0: word }) =>
      !DENIED_BEFORE.test(text.slice(0, index)) && !DENIED_AFTER.test(text.slice(index + word.length)),
  );
}

const facilitiesOfItem = remembering((item) => {
  const text = folded(item).replace(/[_-]/g, ' ');
  return FACILITIES.filter((facility) => isOffered(text, WORDS[facility]));
});

const MOST_ITEMS = 200;

/** The facilities that a list offers. "No pets" and "Unfurnished" offer none. */
export const readFacilities = remembering((cell) => {
  const offered = new Set(cell.split(/[|,;\n•]/, MOST_ITEMS).flatMap(facilitiesOfItem));
  return FACILITIES.filter((facility) => offered.has(facility));
});
