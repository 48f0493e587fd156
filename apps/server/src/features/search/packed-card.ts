import { cardOfRow, photoTag, type CardRow, type UncheckedCard } from '../cards';
import type { Entry } from './entry';

/**
 * What a card shows besides the facts that its entry holds, in a quarter of the card's memory. Each character is one
 * byte of UTF-8, since a string with any Thai in it would take two for every character.
 */
export function packCard(row: CardRow): string {
  const { sourceRef, sourceUrl, titleTh, titleEn, bathrooms, areaM2, approximate, advertId, photos } = row;
  const values = [sourceRef, sourceUrl, titleTh, titleEn, bathrooms, areaM2, approximate, advertId];
  return Buffer.from(JSON.stringify([...values, ...photos.map(photoTag)])).toString('latin1');
}

export function unpackCard(entry: Entry): UncheckedCard {
  const { id, sourcePortal, deal, type, priceThb, rentPeriod, bedrooms, city, areaName, areaNameTh, lat, lng } = entry;
  const [sourceRef, sourceUrl, titleTh, titleEn, bathrooms, areaM2, approximate, advertId, ...tags] = JSON.parse(
    Buffer.from(entry.packedCard, 'latin1').toString(),
  );
  return cardOfRow(
    {
      id,
      sourcePortal,
      sourceRef,
      sourceUrl,
      deal,
      type,
      titleTh,
      titleEn,
      priceThb,
      rentPeriod,
      bedrooms,
      bathrooms,
      areaM2,
      facilities: [...entry.facilities],
      city,
      areaName,
      areaNameTh,
      lat,
      lng,
      approximate,
      photos: [],
      inactiveReason: null,
      inactiveAt: null,
      firstSeenAt: entry.firstSeenAt,
      advertId,
    },
    tags,
  );
}
