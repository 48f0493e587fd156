import { feedFormat } from '../feed';
import type { RawAdvert } from '../fields';
import { readType } from '../values/kinds';
import { xmlRecords, type XmlRecord } from './xml-records';

const NOT_A_HOME = /^(?:parking|roommate|transfer)/i;

function advertIn({ values }: XmlRecord): RawAdvert {
  const text = (path: string): string => values.get(path)?.[0] ?? '';
  const list = (...paths: string[]): string => paths.map(text).filter(Boolean).join(', ');
  const size = (path: string): string => {
    const amount = text(path);
    return /\d$/.test(amount) ? `${amount} ${text(`${path}@unit`) || 'm2'}` : amount;
  };
  const flag = (path: string, facility: string): string => (/^(?:[1-9]|true|yes|si)/i.test(text(path)) ? facility : '');
  // "Land For Sale" and "Office For Rent" give the type as well as the deal. "Local" is Trovit's word for a shop.
  const kind = text('type').replace(/\blocal$/i, 'shop');
  return {
    ref: text('id'),
    url: text('url'),
    deal: kind,
    type: readType(text('property_type')) || !readType(kind) ? text('property_type') : kind,
    title: text('title'),
    description: text('content'),
    price: text('price'),
    currency: text('price@currency'),
    rent_period: text('price@period'),
    bedrooms: text('rooms'),
    bathrooms: text('bathrooms'),
    area_m2: size('floor_area'),
    land_wah: size('plot_area'),
    facilities: `${flag('parking', 'parking')}|${flag('is_furnished', 'furnished')}`,
    city: list('city', 'region'),
    area: list('neighborhood', 'city_area'),
    lat: text('latitude'),
    lng: text('longitude'),
    photos: values.get('pictures/picture/picture_url')?.join('|'),
    posted_at: text('date'),
    expires_at: text('expiration_date'),
  };
}

/** Trovit's XML feed of homes. */
export const trovit = feedFormat((_source, rows) => {
  let row = 0;
  return xmlRecords(['trovit'], (record) => {
    if (record.name !== 'ad') return;
    const advert = advertIn(record);
    if (NOT_A_HOME.test(advert.deal!))
      rows.refuse(++row, advert, 'It offers parking, a shared room or a business, not a home');
    else rows.add(++row, advert);
  });
});
