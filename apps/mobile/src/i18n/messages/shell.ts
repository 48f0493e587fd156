import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  en: {
    navigation: 'Main',
    skip: 'Skip to content',
    notFound: 'Page not found',
    nothingHere: 'Nothing lives at this address',
    notFoundHint: 'The link may be old or mistyped.',
    toSearch: 'Search homes',
    crashed: 'Something went wrong',
    crashedHint: 'Your saved listings are safe.',
    newRelease: 'A new version is ready',
    reload: 'Reload',
  },
  th: {
    navigation: 'เมนูหลัก',
    skip: 'ข้ามไปที่เนื้อหา',
    notFound: 'ไม่พบหน้านี้',
    nothingHere: 'ไม่มีหน้าตามที่อยู่นี้',
    notFoundHint: 'ลิงก์อาจเก่าหรือพิมพ์ไม่ถูกต้อง',
    toSearch: 'ค้นหาบ้าน',
    crashed: 'เกิดข้อผิดพลาด',
    crashedHint: 'ประกาศที่คุณบันทึกไว้ยังอยู่ครบ',
    newRelease: 'มีเวอร์ชันใหม่พร้อมใช้งาน',
    reload: 'โหลดใหม่',
  },
});
