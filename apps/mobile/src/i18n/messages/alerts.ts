import { defineMessages } from '../define-messages';

export const alerts = defineMessages({
  en: { browserSettings: 'Change this in your browser’s site settings, beside the address.' },
  th: { browserSettings: 'เปลี่ยนได้ที่การตั้งค่าเว็บไซต์ของเบราว์เซอร์ ข้างแถบที่อยู่' },
});
