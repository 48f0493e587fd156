import { defineMessages } from '../define-messages';

export const tabs = defineMessages({
  en: {
    search: 'Search',
    saved: 'Saved',
    watches: 'Watches',
    concierge: 'Concierge',
    profile: 'Profile',
    pulse: 'Market Pulse',
  },
  th: {
    search: 'ค้นหา',
    saved: 'ที่บันทึก',
    watches: 'ติดตาม',
    concierge: 'ผู้ช่วย',
    profile: 'โปรไฟล์',
    pulse: 'ชีพจรตลาด',
  },
});
