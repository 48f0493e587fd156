import type { ListingFilters } from '@haabaan/core/filters';
import type { ListingCard } from '@haabaan/core/listing';
import { comparablePrice, pricePerSquareMetre, withSeparators } from '@haabaan/core/money';
import { placeName } from '@haabaan/core/places';
import { hasBedrooms, type Facility, type Language, type RentPeriod } from '@haabaan/core/vocabulary';
import { ENGLISH } from './english';
import type { Phrasebook } from './phrasebook';
import { THAI } from './thai';

export const monthlyPrice = (home: ListingCard): number => comparablePrice(home.priceThb, home.rentPeriod);

/** Puts filters, listings and figures into the words of one language. */
export class Voice {
  readonly says: Phrasebook;

  constructor(readonly language: Language) {
    this.says = language === 'th' ? THAI : ENGLISH;
  }

  list(items: string[], join: 'and' | 'or'): string {
    const head = items.slice(0, -1).join(this.language === 'th' ? ' ' : ', ');
    return head ? head + this.says.joins[join] + items.at(-1) : (items[0] ?? '');
  }

  facilities(facilities: Facility[], join: 'and' | 'or'): string {
    return this.list(
      facilities.map((facility) => this.says.facilities[facility]),
      join,
    );
  }

  price(amount: number, period: RentPeriod | null = null): string {
    return this.says.baht(withSeparators(amount)) + (period ? this.says.per[period] : '');
  }

  date(moment: string): string {
    const locale = this.language === 'th' ? 'th-TH-u-ca-buddhist' : 'en-GB';
    return new Date(moment).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'Asia/Bangkok' });
  }

  /** "villas for sale in Rawai with a pool, up to 20,000,000 THB" */
  wanted(filters: ListingFilters): string {
    const { says } = this;
    const { deal, types, facilities, priceMin, priceMax } = filters;
    const places = (filters.areas.length > 0 ? filters.areas : filters.cities).map((name) =>
      placeName(name, this.language),
    );
    const things = [this.bedrooms(filters), ...facilities.map((facility) => says.facilities[facility])].filter(Boolean);
    const period = deal === 'rent' ? 'month' : null;
    let price = '';
    if (priceMax != null)
      price = priceMin
        ? `${withSeparators(priceMin)}–${this.price(priceMax, period)}`
        : says.upTo(this.price(priceMax, period));
    else if (priceMin) price = says.atLeast(this.price(priceMin, period));
    return [
      this.list(
        types.map((type) => says.types[type]),
        'or',
      ) || says.types.any,
      deal ? says.deals[deal] : '',
      places.length > 0 ? says.inPlace(this.list(places, 'or')) : '',
      things.length > 0 ? says.having(this.list(things, 'and')) : '',
      price && `${this.language === 'th' ? ' ราคา ' : ', '}${price}`,
    ].join('');
  }

  /** "Condo for rent in Kata: 25,000 THB a month · 2 bedrooms · 60 m²" */
  home(home: ListingCard): string {
    const { says } = this;
    const place = (this.language === 'th' && home.areaNameTh) || home.areaName || placeName(home.city, this.language);
    const perArea = pricePerSquareMetre(monthlyPrice(home), home.areaM2);
    const facts = [
      this.price(home.priceThb, home.rentPeriod),
      hasBedrooms(home.type) && this.bedrooms({ bedroomsMin: home.bedrooms, bedroomsMax: home.bedrooms }),
      home.bathrooms && says.baths(home.bathrooms),
      home.areaM2 && says.area(Math.round(home.areaM2 * 10) / 10),
      perArea && says.perArea(this.price(perArea)),
    ];
    return `${says.oneType[home.type]}${says.deals[home.deal]}${says.inPlace(place)}: ${facts.filter(Boolean).join(' · ')}`;
  }

  private bedrooms({ bedroomsMin: least, bedroomsMax: most }: Partial<ListingFilters>): string {
    const { says } = this;
    if (most == null) return least ? says.beds(`${least}+`) : '';
    if (most === 0) return says.studio;
    if (!least) return says.upTo(says.beds(most));
    return says.beds(least === most ? most : `${least}–${most}`);
  }
}
