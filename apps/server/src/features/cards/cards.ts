import type { ListingCard } from '@haabaan/core/listing';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { photoPath, photoTag } from './photo-path';

/** When a source last confirmed advert `a` of source `s`. */
export const ADVERT_CHECKED_AT = sql`greatest(coalesce(a.confirmed_at, s.last_good_read_at), a.link_confirmed_at, a.first_seen_at)`;

export const epochMs = (moment: SQL): SQL => sql`(date_part('epoch', ${moment}) * 1000)::bigint`;

/** The columns of listing `l`, showing advert `a` of source `s`, that a card takes as they are or nearly so. */
export const CARD_COLUMNS = sql`
  l.id, s.portal as "sourcePortal", a.ref as "sourceRef", a.url as "sourceUrl", a.deal, a.type,
  a.title_th as "titleTh", a.title_en as "titleEn", a.price_thb as "priceThb", a.rent_period as "rentPeriod",
  a.bedrooms, a.bathrooms, a.area_m2 as "areaM2", to_json(a.facilities) as facilities, a.city, a.area_name as "areaName",
  a.area_name_th as "areaNameTh", a.lat, a.lng, a.approximate, to_json(a.photos) as photos,
  l.inactive_reason as "inactiveReason", ${epochMs(sql`l.inactive_at`)} as "inactiveAt",
  ${epochMs(sql`l.first_seen_at`)} as "firstSeenAt", a.id as "advertId"`;

export const SHOWN_ADVERT = sql`join adverts a on a.id = l.advert_id join sources s on s.id = a.source_id`;

export type UncheckedCard = Omit<ListingCard, 'lastCheckedAt'>;

export type CardRow = Omit<UncheckedCard, 'status' | 'inactiveAt' | 'firstSeenAt'> & {
  inactiveAt: number | null;
  firstSeenAt: number;
  advertId: number;
};

export function cardOfRow({ advertId, ...row }: CardRow, photoTags = row.photos.map(photoTag)): UncheckedCard {
  return {
    ...row,
    photos: photoTags.map((tag) => photoPath(advertId, tag)),
    status: row.inactiveAt === null ? 'active' : 'inactive',
    inactiveAt: row.inactiveAt === null ? null : new Date(row.inactiveAt).toISOString(),
    firstSeenAt: new Date(row.firstSeenAt).toISOString(),
  };
}

/** The cards of listings, active or not, by id. Unknown ids are left out. */
export async function loadCards(db: Queryable, ids: readonly string[]): Promise<Map<string, ListingCard>> {
  const { rows } = await db.execute<CardRow & { checkedAt: number }>(sql`
    select ${CARD_COLUMNS}, (
      select ${epochMs(sql`max(${ADVERT_CHECKED_AT})`)} from adverts a join sources s on s.id = a.source_id
      where a.listing_id = l.id and (a.inactive_at is null or a.id = l.advert_id)
    ) as "checkedAt"
    from listings l ${SHOWN_ADVERT} where l.id = any(${sql.param(ids)}::uuid[])`);
  return new Map(
    rows.map(({ checkedAt, ...row }) => [
      row.id,
      { ...cardOfRow(row), lastCheckedAt: new Date(checkedAt).toISOString() },
    ]),
  );
}
