import type { Deal, Facility, HomeType } from '@haabaan/core/vocabulary';
import type { Home } from '../market/home';
import type { Character } from '../market/neighbourhoods';
import type { Random } from '../random';
import { joined, plotSize, say, type Phrase } from './phrase';

const FEATURES: Record<HomeType, Phrase[]> = {
  condo: [
    say(
      'The living area opens onto a balcony that catches the morning sun.',
      'ห้องนั่งเล่นเปิดออกสู่ระเบียง รับแดดเช้า ไม่ร้อนช่วงบ่าย',
    ),
    say('Floor-to-ceiling windows keep it bright all day.', 'หน้าต่างสูงจากพื้นจรดเพดาน ห้องสว่างตลอดวัน'),
    say(
      'The fitted kitchen has a hob, a hood and room for a washing machine.',
      'ครัวบิลต์อินพร้อมเตาและเครื่องดูดควัน มีที่วางเครื่องซักผ้า',
    ),
    say('It faces away from the road, so nights are quiet.', 'ห้องไม่ติดถนน กลางคืนเงียบสงบ'),
  ],
  villa: [
    say(
      'Sliding glass walls open the living room onto the pool terrace.',
      'ห้องนั่งเล่นเป็นกระจกบานเลื่อน เปิดออกสู่ระเบียงริมสระ',
    ),
    say('Each bedroom has its own bathroom and looks onto the garden.', 'ห้องนอนทุกห้องมีห้องน้ำในตัวและมองเห็นสวน'),
    say('A shaded sala and mature palms surround the saltwater pool.', 'สระระบบน้ำเกลือ มีศาลานั่งเล่นและต้นไม้ใหญ่ร่มรื่น'),
    say('High ceilings and deep eaves keep the rooms cool.', 'เพดานสูง ชายคากว้าง บ้านเย็นสบายทั้งวัน'),
  ],
  house: [
    say('The lawn wraps around the house, with a mango tree at the back.', 'มีสนามหญ้ารอบบ้านและต้นมะม่วงหลังบ้าน'),
    say('There is a Western kitchen inside and a Thai kitchen behind.', 'มีทั้งครัวฝรั่งในบ้านและครัวไทยด้านหลัง'),
    say('It stands on high ground at the end of a cul-de-sac.', 'บ้านอยู่ท้ายซอยตัน พื้นที่สูง น้ำไม่ท่วม'),
  ],
  townhouse: [
    say('The ground floor is open plan, with an extended kitchen behind.', 'ชั้นล่างเปิดโล่ง ต่อเติมครัวหลังบ้านเรียบร้อย'),
    say('It has fresh paint and air conditioning in every bedroom.', 'ทาสีใหม่ทั้งหลัง ติดแอร์ครบทุกห้องนอน'),
    say('The front faces the estate’s park, not another house.', 'หน้าบ้านติดสวนส่วนกลาง ไม่ชนใคร'),
  ],
  land: [
    say('A concrete road, water and electricity reach the boundary.', 'ถนนคอนกรีต น้ำประปาและไฟฟ้าเข้าถึงหน้าที่ดิน'),
    say('Its regular shape suits one large home or several villas.', 'แปลงสวย เหมาะสร้างบ้านหรือทำโครงการวิลล่า'),
    say('Coconut palms line one side.', 'มีแนวต้นมะพร้าวตลอดด้านหนึ่ง'),
  ],
  commercial: [
    say('The glass shopfront suits a café, a clinic or an office.', 'หน้าร้านกระจก เหมาะทำคาเฟ่ คลินิก หรือสำนักงาน'),
    say('The upper floors have their own entrance.', 'ชั้นบนมีทางเข้าแยกต่างหาก'),
    say('The street is busy from morning until late.', 'ทำเลค้าขาย คนผ่านตลอดทั้งวัน'),
  ],
};

const FACILITY_NOTES: Record<Facility, Phrase> = {
  pool: say('Swimming pool', 'สระว่ายน้ำ'),
  gym: say('Gym', 'ฟิตเนส'),
  parking: say('Parking', 'ที่จอดรถ'),
  sea_view: say('Sea view', 'วิวทะเล'),
  pet_friendly: say('Pets allowed', 'เลี้ยงสัตว์ได้'),
  furnished: say('Fully furnished', 'เฟอร์นิเจอร์ครบ'),
  security: say('24-hour security', 'รปภ. 24 ชั่วโมง'),
};
export const facilityNote = (facility: Facility): Phrase => FACILITY_NOTES[facility];

const NEARBY: Record<Character, (minutes: number) => Phrase> = {
  resort: (n) => say(`The beach is a ${n}-minute walk away.`, `เดินถึงหาดใน ${n} นาที`),
  cape: (n) =>
    say(`The nearest beach and the seafood market are ${n} minutes by car.`, `ขับรถ ${n} นาทีถึงหาดและตลาดอาหารทะเล`),
  suburb: (n) =>
    say(`Schools and a supermarket are within ${n} minutes by car.`, `ขับรถไม่เกิน ${n} นาทีถึงโรงเรียนและซูเปอร์มาร์เก็ต`),
  town: (n) =>
    say(`The fresh market, a mall and a hospital are ${n} minutes away.`, `${n} นาทีถึงตลาดสด ห้างสรรพสินค้า และโรงพยาบาล`),
  metropolis: (n) => say(`The station is ${n} minutes on foot.`, `เดิน ${n} นาทีถึงสถานีรถไฟฟ้า`),
};

const TERMS: Record<Deal, Phrase[]> = {
  rent: [
    say('One-year lease with a two-month deposit.', 'สัญญา 1 ปี เงินประกัน 2 เดือน'),
    say('Available now. Water and electricity are billed at government rates.', 'ว่างพร้อมเข้าใช้ ค่าน้ำค่าไฟจ่ายตามบิลจริง'),
    say('Long lets only. Viewings on any day.', 'รับเฉพาะสัญญาระยะยาว นัดชมได้ทุกวัน'),
  ],
  sale: [
    say('Buyer and seller share the transfer fee.', 'ค่าโอนคนละครึ่ง'),
    say('Full title deed, ready to transfer.', 'มีโฉนด พร้อมโอน'),
    say('The owner will consider offers. Viewings by appointment.', 'ราคาต่อรองได้ นัดชมล่วงหน้า'),
  ],
};

function opening({ slot, areaM2, bathrooms }: Home): Phrase {
  const { area } = slot.neighbourhood;
  const plot = plotSize(areaM2);
  if (slot.type === 'land') return say(`${plot.en} of land in ${area.en}.`, `ที่ดินเปล่า ${plot.th} ย่าน${area.th}`);
  const counted = (count: number | null, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
  const baths = say(counted(bathrooms, 'bathroom'), `${bathrooms} ห้องน้ำ`);
  const rooms = slot.bedrooms
    ? say(`${counted(slot.bedrooms, 'bedroom')} and ${baths.en}`, `${slot.bedrooms} ห้องนอน ${baths.th}`)
    : baths;
  return say(`${areaM2} m² in ${area.en}, with ${rooms.en}.`, `พื้นที่ใช้สอย ${areaM2} ตร.ม. ${rooms.th} ย่าน${area.th}`);
}

export function describe(home: Home, random: Random): Phrase {
  const { type, deal, neighbourhood } = home.slot;
  const features = FEATURES[type];
  const first = random.whole(0, features.length - 1);
  const second = (first + random.whole(1, features.length - 1)) % features.length;
  return joined([
    opening(home),
    features[first]!,
    features[second]!,
    NEARBY[neighbourhood.character](random.whole(4, 12)),
    random.pick(TERMS[deal]),
  ]);
}
