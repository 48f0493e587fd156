import { hasBedrooms, type HomeType } from '@haabaan/core/vocabulary';
import type { SampleAdvert } from '../market/market';
import { facilityNote } from '../text/descriptions';
import type { Addresses } from './addresses';
import { elements, XML_DECLARATION } from './markup';

const SCHEMA_TYPES: Record<HomeType, string> = {
  condo: 'Apartment',
  villa: 'Accommodation',
  house: 'SingleFamilyResidence',
  townhouse: 'Accommodation',
  land: 'Place',
  commercial: 'Place',
};

export function sitemapFeed(adverts: SampleAdvert[], addresses: Addresses): string {
  const urls = adverts.map(
    (each) => `<url>${elements({ loc: addresses.advert(each.ref), lastmod: each.changedOn })}</url>\n`,
  );
  return `${XML_DECLARATION}<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${urls.join('')}</urlset>\n`;
}

export function structuredData(advert: SampleAdvert, addresses: Addresses): object {
  const { title, description } = advert.wording;
  const eligibleQuantity = {
    '@type': 'QuantitativeValue',
    value: 1,
    unitCode: advert.rentPeriod === 'year' ? 'ANN' : 'MON',
  };
  return {
    '@context': 'https://schema.org',
    '@type': 'RealEstateListing',
    name: title.en,
    description: `${description.en}\n\n${description.th}`,
    url: addresses.advert(advert.ref),
    datePosted: advert.listedOn,
    image: advert.pictures.map(addresses.picture),
    about: {
      '@type': SCHEMA_TYPES[advert.type],
      accommodationCategory: advert.type,
      numberOfBedrooms: hasBedrooms(advert.type) ? advert.bedrooms : undefined,
      numberOfBathroomsTotal: advert.bathrooms ?? undefined,
      floorSize: { '@type': 'QuantitativeValue', value: advert.areaM2, unitCode: 'MTK' },
      amenityFeature: advert.facilities.map((each) => ({
        '@type': 'LocationFeatureSpecification',
        name: facilityNote(each).en,
        value: true,
      })),
      address: {
        '@type': 'PostalAddress',
        addressLocality: advert.areaName,
        addressRegion: advert.city,
        addressCountry: 'TH',
      },
      geo: { '@type': 'GeoCoordinates', latitude: advert.lat, longitude: advert.lng },
    },
    offers: {
      '@type': 'Offer',
      price: String(advert.priceThb),
      priceCurrency: 'THB',
      businessFunction: `http://purl.org/goodrelations/v1#${advert.deal === 'rent' ? 'LeaseOut' : 'Sell'}`,
      availability: `https://schema.org/${advert.state === 'marked' ? 'SoldOut' : 'InStock'}`,
      priceSpecification: advert.rentPeriod
        ? { '@type': 'UnitPriceSpecification', price: advert.priceThb, priceCurrency: 'THB', eligibleQuantity }
        : undefined,
    },
  };
}
