import { hasBedrooms } from '@haabaan/core/vocabulary';
import type { SampleAdvert } from '../market/market';
import { facilityNote } from '../text/descriptions';
import type { Addresses } from './addresses';
import { elements, XML_DECLARATION } from './markup';

function ad(advert: SampleAdvert, addresses: Addresses): string {
  const { title, description } = advert.wording;
  const period = advert.rentPeriod ? ` period="${advert.rentPeriod}ly"` : '';
  const size = advert.type === 'land' ? 'plot_area' : 'floor_area';
  const pictures = advert.pictures.map(
    (name) => `<picture>${elements({ picture_url: addresses.picture(name) })}</picture>`,
  );
  const fields = elements({
    id: advert.ref,
    url: addresses.advert(advert.ref),
    title: title.en,
    type: advert.deal === 'rent' ? 'For Rent' : 'For Sale',
    content: [description.en, ...advert.facilities.map((each) => `${facilityNote(each).en}.`)].join(' '),
    property_type: advert.type,
    city: advert.city,
    city_area: advert.areaName,
    latitude: advert.lat,
    longitude: advert.lng,
    rooms: hasBedrooms(advert.type) ? advert.bedrooms : null,
    bathrooms: advert.bathrooms,
    parking: Number(advert.facilities.includes('parking')),
    is_furnished: Number(advert.facilities.includes('furnished')),
    date: advert.listedOn.split('-').reverse().join('/'),
  });
  return `<ad>${fields}<price currency="THB"${period}>${advert.priceThb}</price><${size} unit="meters">${advert.areaM2}</${size}><pictures>${pictures.join('')}</pictures></ad>\n`;
}

export function trovitFeed(adverts: SampleAdvert[], addresses: Addresses): string {
  return `${XML_DECLARATION}<trovit>\n${adverts.map((advert) => ad(advert, addresses)).join('')}</trovit>\n`;
}
