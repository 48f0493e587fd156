import { SourceError } from '../contract';
import { feedFormat } from '../feed';
import type { RawAdvert } from '../fields';
import { asCell, at, isObject, jsonValues } from './json-values';

// Here an APARTMENT is a whole building. The other types read as the words that they are.
const TYPES = new Map([['APARTMENT', 'commercial']]);
const AMENITIES = { allowPet: 'pet_friendly', hasFurniture: 'furnished', hasPersonalPool: 'pool' };

/** Names each field that is taken, so that the private `contactInformation` and `remark` never are. */
function advertIn(listing: unknown): RawAdvert {
  const text = (...keys: string[]): string => asCell(at(listing, ...keys));
  const offer = text('postType') === 'FOR_RENT' ? 'forRent' : 'forSale';
  const roomType = text('roomType');
  const pictures = at(listing, 'pictures');
  const facilities = [
    ...Object.entries(AMENITIES).map(([key, facility]) => at(listing, 'amenities', key) === true && facility),
    /^(?:FULLY|PARTIAL)$/.test(text('furnished')) && 'furnished',
    Number(text('numberOfParking')) > 0 && 'parking',
  ];
  return {
    ref: text('refNo'),
    deal: text('postType'),
    type: roomType === 'VILLA' ? roomType : (TYPES.get(text('propertyType')) ?? text('propertyType')),
    title_th: text('title', 'th'),
    title_en: text('title', 'en'),
    description: [...new Set([text('detail', 'th'), text('detail', 'en')])].join('\n\n'),
    price: text('price', offer, 'priceType') === 'CALL' ? 'on request' : text('price', offer, 'price'),
    bedrooms: roomType === 'STUDIO' ? roomType : text('numberOfBed') || roomType,
    bathrooms: text('numberOfBath'),
    area_m2: text('floorArea'),
    land_wah: text('landArea'),
    facilities: facilities.filter(Boolean).join('|'),
    lat: text('location', 'lat'),
    lng: text('location', 'lng'),
    // Grouped pictures show the home itself first.
    photos: asCell(isObject(pictures) ? [pictures.listing, ...Object.values(pictures)] : pictures),
    status: text('status'),
  };
}

/** PropertyHub's JSON feed, version 2.2. */
export const propertyhub = feedFormat((_source, rows) => {
  let row = 0;
  let promised = 0;
  let hasList = false;
  const parser = jsonValues(['$.listingCount', '$.listingData', '$.listingData.*'], ({ value, key, depth }) => {
    if (depth === 2) rows.add(++row, advertIn(value));
    else if (key === 'listingCount') promised = Number(value);
    else hasList = Array.isArray(value);
  });
  return {
    write: parser.write,
    end() {
      parser.end();
      if (!hasList) throw new SourceError('It is not a PropertyHub feed: it has no "listingData" list');
      if (row < promised) throw new SourceError(`It is cut short: "listingCount" is ${promised} and it holds ${row}`);
    },
  };
});
