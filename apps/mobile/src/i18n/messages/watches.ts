import { defineMessages } from '../define-messages';

export const watches = defineMessages({
  en: {
    absent: 'Watches are not available yet',
    meanwhile: 'Sort a search by newest to see what has just been listed.',
  },
  th: { absent: 'ยังไม่เปิดให้ติดตามการค้นหา', meanwhile: 'เรียงผลจากใหม่ล่าสุดเพื่อดูประกาศใหม่' },
});
