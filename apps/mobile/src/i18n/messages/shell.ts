import { defineMessages } from '../define-messages';

export const shell = defineMessages({
  en: {
    navigation: 'Main',
    notFound: 'Page not found',
    notFoundHint: 'The link may be old or mistyped.',
    toSearch: 'Search homes',
    crashed: 'Something went wrong',
    crashedHint: 'Your saved listings are safe.',
    newRelease: 'A new version is ready',
    reload: 'Reload',
  },
  th: {
    navigation: 'เมนูหลัก',
    notFound: 'ไม่พบหน้านี้',
    notFoundHint: 'ลิงก์อาจเก่าหรือพิมพ์ไม่ถูกต้อง',
    toSearch: 'ค้นหาบ้าน',
    crashed: 'เกิดข้อผิดพลาด',
    crashedHint: 'ประกาศที่คุณบันทึกไว้ยังอยู่ครบ',
    newRelease: 'มีเวอร์ชันใหม่พร้อมใช้งาน',
    reload: 'โหลดใหม่',
  },
});
