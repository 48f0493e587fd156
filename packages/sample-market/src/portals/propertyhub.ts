import { dayStart } from '@haabaan/core/calendar';
import { comparablePrice } from '@haabaan/core/money';
import { hasBedrooms, type HomeType } from '@haabaan/core/vocabulary';
import type { SampleAdvert } from '../market/market';
import type { Addresses } from './addresses';

const PROPERTY_TYPES: Record<HomeType, string> = {
  condo: 'CONDO',
  villa: 'HOME',
  house: 'HOME',
  townhouse: 'TOWN_HOUSE',
  land: 'LAND',
  commercial: 'SHOP_HOUSE',
};
const CONDO_ROOMS = ['STUDIO', 'ONE_BED_ROOM', 'TWO_BED_ROOM', 'THREE_BED_ROOM'];

function listing(advert: SampleAdvert, addresses: Addresses): object {
  const { type, facilities } = advert;
  const price = { priceType: 'AMOUNT', price: Math.round(comparablePrice(advert.priceThb, advert.rentPeriod)) };
  return {
    refNo: advert.ref,
    propertyType: PROPERTY_TYPES[type],
    postType: advert.deal === 'rent' ? 'FOR_RENT' : 'FOR_SALE',
    status: advert.state === 'marked' ? 'DELETED' : 'ACTIVE',
    title: advert.wording.title,
    detail: advert.wording.description,
    roomType: type === 'condo' ? CONDO_ROOMS[advert.bedrooms] : type === 'villa' ? 'VILLA' : undefined,
    ...(type === 'land' ? { landArea: advert.areaM2 / 4 } : { floorArea: advert.areaM2 }),
    numberOfBed: hasBedrooms(type) ? advert.bedrooms : undefined,
    numberOfBath: advert.bathrooms ?? undefined,
    numberOfParking: Number(facilities.includes('parking')),
    location: { lat: advert.lat, lng: advert.lng },
    price: advert.deal === 'rent' ? { forRent: price } : { forSale: price },
    amenities: {
      allowPet: facilities.includes('pet_friendly'),
      hasFurniture: facilities.includes('furnished'),
      hasPersonalPool: facilities.includes('pool'),
    },
    pictures: advert.pictures.map(addresses.picture),
  };
}

export function propertyHubFeed(adverts: SampleAdvert[], addresses: Addresses): string {
  const changedOn = adverts.reduce((latest, each) => (each.changedOn > latest ? each.changedOn : latest), '1970-01-01');
  return JSON.stringify({
    updatedAt: dayStart(changedOn),
    listingCount: adverts.length,
    listingData: adverts.map((advert) => listing(advert, addresses)),
  });
}
