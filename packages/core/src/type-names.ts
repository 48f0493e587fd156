import type { HomeType, Language } from './vocabulary';

/** What the app, link previews and exports call each type of home. */
export const TYPE_NAMES: Record<Language, Record<HomeType, string>> = {
  en: {
    condo: 'Condo',
    house: 'House',
    villa: 'Villa',
    townhouse: 'Townhouse',
    land: 'Land',
    commercial: 'Commercial',
  },
  th: { condo: 'คอนโด', house: 'บ้านเดี่ยว', villa: 'วิลล่า', townhouse: 'ทาวน์เฮาส์', land: 'ที่ดิน', commercial: 'อาคารพาณิชย์' },
};
