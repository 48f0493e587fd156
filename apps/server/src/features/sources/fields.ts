/** What a source can say about an advert. `title` is in either language. */
export const FIELDS = [
  'ref',
  'url',
  'deal',
  'type',
  'title',
  'title_th',
  'title_en',
  'description',
  'price',
  'currency',
  'rent_period',
  'bedrooms',
  'bathrooms',
  'area_m2',
  'land_wah',
  'facilities',
  'city',
  'area',
  'lat',
  'lng',
  'photos',
  'status',
  'posted_at',
  'expires_at',
] as const;
export type Field = (typeof FIELDS)[number];

/** An advert as its source wrote it. Every format is turned into this, so each value is read in one place. */
export type RawAdvert = Partial<Record<Field, string>>;

/** Why one row cannot be listed. It is returned and not thrown, since a feed may hold thousands. */
export class Unreadable {
  constructor(readonly reason: string) {}
}
