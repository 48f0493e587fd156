import { defineMessages } from '../define-messages';

export const pulseMethod = defineMessages({
  en: {
    title: 'How we count',
    asking: 'Asking prices',
    asking_text:
      'These are the prices in adverts, not the prices finally agreed. Rents are per month; a yearly rent is divided by 12.',
    week: 'Each home once',
    week_text:
      'A week runs from Monday to Sunday, Bangkok time. Every home on offer at some point in it counts once, at its last price, however many portals list it.',
    median: 'The median',
    median_text: 'Half of the listings ask more and half ask less. With fewer than 5 listings we show no figure.',
    same: 'Same homes',
    same_text:
      'Ten new villas raise a median though no price has moved. So we also average the price change of the homes listed in both weeks, leaving out any price that more than doubled or halved.',
    activity: 'New and removed',
    activity_text:
      'New means first seen that week; the older adverts of a portal that has just joined are not new. Removed means withdrawn, sold or rented, and not back by Sunday night.',
    gaps: 'Partial weeks and gaps',
    gaps_text:
      'If a portal could not be read, the week is marked as partial and its homes are not counted as removed. If none could be read, the chart shows a gap.',
  },
  th: {
    title: 'เรานับอย่างไร',
    asking: 'ราคาประกาศ',
    asking_text: 'ตัวเลขคือราคาที่ตั้งในประกาศ ไม่ใช่ราคาที่ตกลงกันจริง ค่าเช่าคิดต่อเดือน ค่าเช่ารายปีจะหารด้วย 12',
    week: 'หนึ่งที่พักนับครั้งเดียว',
    week_text:
      'สัปดาห์เริ่มวันจันทร์ถึงวันอาทิตย์ตามเวลาประเทศไทย ที่พักที่ประกาศอยู่ในช่วงใดก็ตามของสัปดาห์จะนับครั้งเดียวด้วยราคาล่าสุด แม้ลงประกาศหลายเว็บ',
    median: 'ราคากลาง',
    median_text: 'ราคากลางคือค่ามัธยฐาน ประกาศครึ่งหนึ่งตั้งราคาสูงกว่านี้ อีกครึ่งต่ำกว่า ถ้ามีไม่ถึง 5 ประกาศ เราจะไม่แสดงตัวเลข',
    same: 'เฉพาะที่พักเดิม',
    same_text:
      'วิลล่าใหม่สิบหลังทำให้ราคากลางสูงขึ้นได้โดยไม่มีใครขึ้นราคา เราจึงเฉลี่ยการเปลี่ยนราคาของที่พักที่ประกาศอยู่ทั้งสองสัปดาห์ด้วย โดยไม่นับราคาที่เพิ่มเกินเท่าตัวหรือลดเกินครึ่ง',
    activity: 'ประกาศใหม่และปิดประกาศ',
    activity_text:
      'ประกาศใหม่คือประกาศที่พบครั้งแรกในสัปดาห์นั้น ไม่รวมประกาศเก่าของเว็บที่เพิ่งเข้าร่วม ปิดประกาศคือถอนออก ขายแล้ว หรือมีผู้เช่าแล้ว และไม่กลับมาภายในคืนวันอาทิตย์',
    gaps: 'สัปดาห์ที่ข้อมูลไม่ครบ',
    gaps_text: 'ถ้าอ่านเว็บใดไม่ได้ เราจะระบุว่าสัปดาห์นั้นข้อมูลไม่ครบ และไม่นับประกาศของเว็บนั้นว่าปิดประกาศ ถ้าอ่านไม่ได้เลย กราฟจะเว้นช่วงไว้',
  },
});
