import { shiftDay, type BangkokDay } from '@haabaan/core/calendar';
import { withSeparators } from '@haabaan/core/money';
import { placeName } from '@haabaan/core/places';
import { changesDisagree, TOP_BEDROOM_BAND, type Figures, type PulsePlace } from '@haabaan/core/pulse';
import type { Deal, Language } from '@haabaan/core/vocabulary';
import { formatters, translators, useLanguage } from '@/i18n';

interface Phrases {
  /** 25,000 THB/month */
  price: (amount: number, deal: Deal) => string;
  /** 25,000 or 5.25M, for an axis */
  brief: (amount: number) => string;
  /** 5 Oct – 11 Oct 2026 */
  weekRange: (week: BangkokDay) => string;
  place: (place: PulsePlace) => string;
  /** The city of an area, or "Whole city" */
  within: (place: PulsePlace) => string;
  bedroomBand: (band: number) => string;
  /** Why there is no figure: a week that was not read, or too few listings */
  missing: (figures: Pick<Figures, 'listingCount'>) => string;
  /** Null unless the median and the same homes' prices tell different stories */
  mix: (figures: Figures, deal: Deal) => string | null;
}

/** +2.5%, −0.4%, 0.0% */
export function signedPercent(percent: number): string {
  return `${percent > 0 ? '+' : percent < 0 ? '−' : ''}${Math.abs(percent).toFixed(1)}%`;
}

function phrasesIn(language: Language): Phrases {
  const [t, formats] = [translators[language], formatters[language]];
  return {
    price: (priceThb, deal) => formats.price({ priceThb, rentPeriod: deal === 'rent' ? 'month' : null }),
    brief: (amount) =>
      amount < 1e6 ? withSeparators(amount) : t('pulse.millions', { amount: Number((amount / 1e6).toFixed(2)) }),
    weekRange(week) {
      const sunday = shiftDay(week, 6);
      const sameYear = week.slice(0, 4) === sunday.slice(0, 4);
      return `${sameYear ? formats.dayMonth(week) : formats.date(week)} – ${formats.date(sunday)}`;
    },
    place: ({ areaName, areaNameTh }) => (language === 'th' ? areaNameTh : areaName),
    within: ({ city, wholeCity }) => (wholeCity ? t('pulse.wholeCity') : placeName(city, language)),
    bedroomBand: (count) =>
      count === 0 ? t('home.studio') : t(count === TOP_BEDROOM_BAND ? 'pulse.bedsOrMore' : 'home.beds', { count }),
    missing: ({ listingCount }) => t(listingCount === null ? 'pulse.gap' : 'pulse.tooFew'),
    mix(figures, deal) {
      if (!changesDisagree(figures)) return null;
      return t(figures.likeForLikePct === 0 ? 'pulse.mix_level' : 'pulse.mix', {
        figure: t(`pulse.median_${deal}`),
        median: signedPercent(figures.changePct!),
        same: signedPercent(figures.likeForLikePct!),
      });
    },
  };
}

const PHRASES = { en: phrasesIn('en'), th: phrasesIn('th') };

export const usePhrases = (): Phrases => PHRASES[useLanguage()];
