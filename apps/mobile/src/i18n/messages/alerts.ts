import { defineMessages } from '../define-messages';

export const alerts = defineMessages({
  en: {
    title: { one: '1 new match for %{name}', other: '%{count} new matches for %{name}' },
    channel: 'New matches',
    denied: 'Notifications are off. New matches are still counted here.',
    settings: 'Settings',
    unasked: 'Get notified of new matches on this device.',
    turnOn: 'Turn on',
    browserSettings: 'Change this in your browser’s site settings, beside the address.',
  },
  th: {
    title: 'มีประกาศใหม่ %{count} รายการตรงกับ %{name}',
    channel: 'ประกาศใหม่ที่ตรงเงื่อนไข',
    denied: 'การแจ้งเตือนปิดอยู่ แต่ยังดูจำนวนประกาศใหม่ได้ที่นี่',
    settings: 'ตั้งค่า',
    unasked: 'รับการแจ้งเตือนบนเครื่องนี้เมื่อมีประกาศตรงเงื่อนไข',
    turnOn: 'เปิดใช้',
    browserSettings: 'เปลี่ยนได้ที่การตั้งค่าเว็บไซต์ของเบราว์เซอร์ ข้างแถบที่อยู่',
  },
});
