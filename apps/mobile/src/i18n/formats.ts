import { bangkokDay, dayStart, daysApart } from '@haabaan/core/calendar';
import type { ListingCard } from '@haabaan/core/listing';
import { pricePerSquareMetre, withSeparators } from '@haabaan/core/money';
import { placeName } from '@haabaan/core/places';
import { hasBedrooms, type Language } from '@haabaan/core/vocabulary';
import { enUS } from 'date-fns/locale/en-US';
import { th } from 'date-fns/locale/th';
import type { Month } from 'date-fns';
import { translators } from './translate';

/** An instant, or a Bangkok day written YYYY-MM-DD. Either is shown on Bangkok's calendar and clock. */
type Moment = Date | string | number;
type Part<Key extends keyof ListingCard> = Pick<ListingCard, Key>;

export interface Formats {
  /** 25,000 THB */
  baht: (amount: number) => string;
  /** 25,000 THB/month */
  price: (listing: Part<'priceThb' | 'rentPeriod'>) => string;
  /** 95,000 THB/m², or a dash without an area */
  pricePerArea: (listing: Part<'priceThb' | 'areaM2'>) => string;
  area: (squareMetres: number) => string;
  /** Studio, 2 beds; null when unknown, and for land and commercial space */
  bedrooms: (listing: Part<'type' | 'bedrooms'>) => string | null;
  /** Kata, Phuket */
  place: (listing: Part<'city' | 'areaName' | 'areaNameTh'>) => string;
  /** The title in this language, else in the other, else made of type and place */
  title: (listing: Part<'titleTh' | 'titleEn' | 'type' | 'city' | 'areaName' | 'areaNameTh'>) => string;
  /** 29 Feb 2024, 29 ก.พ. 2567 */
  date: (moment: Moment) => string;
  /** 29 Feb */
  dayMonth: (moment: Moment) => string;
  /** 00:00 */
  time: (moment: Moment) => string;
  /** Checked today */
  checked: (moment: Moment, now?: Moment) => string;
}

const BUDDHIST_ERA_OFFSET = 543;
const DAYS_SHOWN_AS_AGO = 7;

function formatsIn(language: Language): Formats {
  const t = translators[language];
  const thai = language === 'th';
  const { localize } = thai ? th : enUS;
  const calendar = (moment: Moment): Date => new Date(bangkokDay(moment));
  const formats: Formats = {
    baht: (amount) => t('home.baht', { amount: withSeparators(amount) }),
    price: ({ priceThb, rentPeriod }) => formats.baht(priceThb) + (rentPeriod ? t(`home.per_${rentPeriod}`) : ''),
    pricePerArea({ priceThb, areaM2 }) {
      const amount = pricePerSquareMetre(priceThb, areaM2);
      return amount === null ? '–' : t('home.perSquareMetre', { amount: withSeparators(amount) });
    },
    area: (size) => t('home.squareMetres', { amount: size < 1000 ? Math.round(size * 10) / 10 : withSeparators(size) }),
    bedrooms({ type, bedrooms }) {
      if (bedrooms === null || !hasBedrooms(type)) return null;
      return bedrooms === 0 ? t('home.studio') : t('home.beds', { count: bedrooms });
    },
    place: ({ city, areaName, areaNameTh }) =>
      [(thai && areaNameTh) || areaName, placeName(city, language)].filter(Boolean).join(', '),
    title: (listing) =>
      (thai ? listing.titleTh || listing.titleEn : listing.titleEn || listing.titleTh) ||
      t('home.untitled', { type: t(`home.${listing.type}`), place: formats.place(listing) }),
    dayMonth(moment) {
      const day = calendar(moment);
      return `${day.getUTCDate()} ${localize.month(day.getUTCMonth() as Month, { width: 'abbreviated' })}`;
    },
    date: (moment) =>
      `${formats.dayMonth(moment)} ${calendar(moment).getUTCFullYear() + (thai ? BUDDHIST_ERA_OFFSET : 0)}`,
    time: (moment) =>
      new Date(new Date(moment).getTime() - dayStart(bangkokDay(moment)).getTime()).toISOString().slice(11, 16),
    checked(moment, now = Date.now()) {
      const days = daysApart(bangkokDay(moment), bangkokDay(now));
      if (days <= 0) return t('home.checkedToday');
      if (days === 1) return t('home.checkedYesterday');
      return days <= DAYS_SHOWN_AS_AGO
        ? t('home.checkedDaysAgo', { count: days })
        : t('home.checkedOn', { date: formats.date(moment) });
    },
  };
  return formats;
}

export const formatters: Record<Language, Formats> = { en: formatsIn('en'), th: formatsIn('th') };
