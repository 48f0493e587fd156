import { withSeparators } from '@haabaan/core/money';
import { placeName } from '@haabaan/core/places';
import { hasBedrooms, type HomeType } from '@haabaan/core/vocabulary';
import { stringify } from 'csv-stringify/sync';
import type { SampleAdvert } from '../market/market';
import type { Addresses } from './addresses';

const THAI_TYPES: Record<HomeType, string> = {
  condo: 'คอนโด',
  villa: 'วิลล่า',
  house: 'บ้านเดี่ยว',
  townhouse: 'ทาวน์เฮ้าส์',
  land: 'ที่ดิน',
  commercial: 'อาคารพาณิชย์',
};

function record(advert: SampleAdvert, addresses: Addresses): Record<string, unknown> {
  const { title, description } = advert.wording;
  const isLand = advert.type === 'land';
  return {
    ref: advert.ref,
    url: addresses.advert(advert.ref),
    deal: advert.deal,
    type: advert.type,
    title_th: title.th,
    title_en: title.en,
    description: `${description.en}\n\n${description.th}`,
    price: advert.priceThb,
    rent_period: advert.rentPeriod,
    bedrooms: hasBedrooms(advert.type) ? advert.bedrooms : null,
    bathrooms: advert.bathrooms,
    area_m2: isLand ? null : advert.areaM2,
    land_wah: isLand ? advert.areaM2 / 4 : null,
    facilities: advert.facilities,
    city: advert.city,
    area: advert.areaName,
    lat: advert.lat,
    lng: advert.lng,
    photos: advert.pictures.map(addresses.picture),
    status: advert.state === 'marked' ? (advert.deal === 'sale' ? 'sold' : 'rented') : 'active',
    posted_at: advert.listedOn,
  };
}

export function jsonFeed(adverts: SampleAdvert[], addresses: Addresses): string {
  return JSON.stringify(adverts.map((advert) => record(advert, addresses)));
}

/** A Thai agency's spreadsheet, with values as its staff would type them. */
export function csvFeed(adverts: SampleAdvert[], addresses: Addresses): string {
  const rows = adverts.map((advert) => ({
    ...record(advert, addresses),
    deal: advert.deal === 'rent' ? 'เช่า' : 'ขาย',
    type: THAI_TYPES[advert.type],
    price: `฿${withSeparators(advert.priceThb)}`,
    city: placeName(advert.city, 'th'),
    facilities: advert.facilities.join('|'),
    photos: advert.pictures.map(addresses.picture).join('|'),
    status: advert.state === 'marked' ? (advert.deal === 'sale' ? 'ขายแล้ว' : 'เช่าแล้ว') : '',
  }));
  return stringify(rows, { header: true });
}
