import type { Facility, HomeType } from '@haabaan/core/vocabulary';
import type { Home } from '../market/home';
import type { Character } from '../market/neighbourhoods';
import type { Random } from '../random';
import { plotSize, say, type Phrase } from './phrase';

const KINDS: Record<HomeType, Phrase> = {
  condo: say('condo', 'คอนโด'),
  villa: say('pool villa', 'พูลวิลล่า'),
  house: say('house', 'บ้านเดี่ยว'),
  townhouse: say('townhouse', 'ทาวน์โฮม'),
  land: say('plot', 'ที่ดิน'),
  commercial: say('shophouse', 'อาคารพาณิชย์'),
};

const BUILT = [say('Modern', 'สไตล์โมเดิร์น'), say('Renovated', 'รีโนเวทใหม่'), say('Well-kept', 'สภาพดี')];
const QUALITIES: Record<HomeType, Phrase[]> = {
  condo: [...BUILT, say('Bright', 'ห้องโปร่ง'), say('Corner', 'ห้องมุม'), say('High-floor', 'ชั้นสูง')],
  villa: [...BUILT, say('Tropical', 'สไตล์ทรอปิคอล'), say('Private', 'เป็นส่วนตัว'), say('Brand-new', 'สร้างใหม่')],
  house: [...BUILT, say('Spacious', 'พื้นที่กว้าง'), say('Quiet', 'เงียบสงบ')],
  townhouse: [...BUILT, say('End-of-row', 'หลังมุม'), say('Move-in ready', 'พร้อมอยู่')],
  land: [say('Level', 'ถมแล้ว'), say('Roadside', 'ติดถนน'), say('Ready-to-build', 'พร้อมปลูกสร้าง')],
  commercial: [say('Main-road', 'ติดถนนใหญ่'), say('Renovated', 'รีโนเวทใหม่'), say('Corner', 'คูหามุม')],
};

const FACILITY_DRAWS: Partial<Record<Facility, Phrase>> = {
  furnished: say(', fully furnished', 'เฟอร์นิเจอร์ครบ'),
  pet_friendly: say(', pets welcome', 'เลี้ยงสัตว์ได้'),
};
const PLACE_DRAWS: Record<Character, Phrase[]> = {
  resort: [say(' near the beach', 'ใกล้หาด'), say(' close to restaurants', 'ใกล้ร้านอาหาร')],
  cape: [say(' near the beach', 'ใกล้หาด'), say(' on a quiet lane', 'ในซอยเงียบ')],
  suburb: [say(' near international schools', 'ใกล้โรงเรียนนานาชาติ'), say(' on a quiet lane', 'ในซอยเงียบ')],
  town: [say(' near the market', 'ใกล้ตลาด'), say(' close to shops', 'ใกล้ห้าง')],
  metropolis: [say(' near the train', 'ใกล้รถไฟฟ้า'), say(' close to shops', 'ใกล้ห้าง')],
};

function subject({ slot: { type, bedrooms }, areaM2 }: Home): Phrase {
  const kind = KINDS[type];
  if (type === 'commercial') return kind;
  if (type === 'land') return say(`${plotSize(areaM2).en} ${kind.en}`, `${kind.th} ${plotSize(areaM2).th}`);
  if (bedrooms === 0) return say('studio', 'คอนโดสตูดิโอ');
  return say(`${bedrooms}-bedroom ${kind.en}`, `${kind.th} ${bedrooms} ห้องนอน`);
}

export function entitle(home: Home, random: Random): Phrase {
  const { deal, type, seaView, neighbourhood } = home.slot;
  const { area, character } = neighbourhood;
  const [what, quality] = [subject(home), random.pick(QUALITIES[type])];
  const draw = seaView
    ? say(' with sea view', 'วิวทะเล')
    : random.pick([...PLACE_DRAWS[character], ...home.facilities.flatMap((each) => FACILITY_DRAWS[each] ?? [])]);
  return say(
    draw.en.startsWith(',')
      ? `${quality.en} ${what.en} in ${area.en}${draw.en}`
      : `${quality.en} ${what.en}${draw.en}, ${area.en}`,
    `${deal === 'rent' ? 'ให้เช่า' : 'ขาย'}${what.th} ${area.th} ${quality.th} ${draw.th}`,
  );
}
