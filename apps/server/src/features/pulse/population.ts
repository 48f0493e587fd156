import type { Deal, HomeType } from '@haabaan/core/vocabulary';
import { sql, type SQL } from 'drizzle-orm';
import { eachGently } from '../../breathe';
import type { Services } from '../../services';
import { epochMs } from '../cards';
import { conductOf, TWELFTHS, UNEVENTFUL, type Conduct, type Story } from './conduct';
import type { WeekSpan } from './week';

const ROWS_PER_QUERY = 4000;

/** A listing as it stood when the week ended, or when it went. */
export interface Home {
  city: string;
  areaName: string;
  deal: Deal;
  type: HomeType;
  bedrooms: number | null;
  price: number;
  areaM2: number | null;
}

type Columns = { [Name in keyof Home]: Home[Name][] } & { story: (Story | null)[] };

const priceOf = (row: 'h' | 'e'): SQL =>
  sql.raw(`${row}.price_thb * case when ${row}.rent_period = 'year' then 1 else ${TWELFTHS} end`);

const eventOf = (row: 'h' | 'e'): SQL => {
  const of = sql.raw(row);
  return sql`json_build_array(${of}.kind, ${of}.reason, ${epochMs(sql`${of}.at`)}, ${of}.deal, ${priceOf(row)})`;
};

/**
 * Each listing of a week has one closing event: the one in force as the week ended. Later runs do not change which,
 * so the ids can be read at once and their rows at leisure. Both halves use an index that passes over older history.
 */
async function closingEventIds({ db }: Services, { start, end }: WeekSpan): Promise<string[]> {
  const closing = sql`at < ${end} and (until is null or until >= ${end})`;
  const { rows } = await db.execute<{ ids: string }>(sql`
    select string_agg(id::text, ',') as ids from (
      select id, (row_number() over () - 1) / ${ROWS_PER_QUERY} as batch from (
        select id from listing_history where kind <> 'gone' and ${closing}
        union all
        select id from listing_history where kind = 'gone' and at >= ${start} and ${closing}
      ) closing
    ) numbered group by batch`);
  return rows.map((row) => row.ids);
}

/** By column, as JSON, which is several times quicker to send and parse than by row. */
async function readHomes({ db }: Services, ids: string, { before, start }: WeekSpan): Promise<Columns> {
  const { rows } = await db.execute<Columns>(sql`
    select json_agg(city) as city, json_agg(area_name) as "areaName", json_agg(deal) as deal, json_agg(type) as type,
      json_agg(bedrooms) as bedrooms, json_agg(${priceOf('h')}) as price, json_agg(area_m2) as "areaM2",
      json_agg(case when h.at >= ${start} then json_build_object(
        'newAt', (select ${epochMs(sql`new_at`)} from listings where id = h.listing_id),
        'events', case when h.kind = 'seen' then json_build_array(${eventOf('h')}) else (
          select json_agg(${eventOf('e')} order by e.id) from listing_history e
          where e.listing_id = h.listing_id and e.id <= h.id and (e.until is null or e.until >= ${before})
        ) end
      ) end) as story
    from listing_history h where h.id = any(${`{${ids}}`}::bigint[])`);
  return rows[0]!;
}

/** Visits every listing that was active in a week or went in it, reading in short queries. */
export async function visitPopulation(
  services: Services,
  span: WeekSpan,
  visit: (home: Home, conduct: Conduct) => void,
): Promise<void> {
  for (const ids of await closingEventIds(services, span)) {
    services.stopping.throwIfAborted();
    const columns = await readHomes(services, ids, span);
    await eachGently(columns.story, (story, row) => {
      const home = {
        city: columns.city[row]!,
        areaName: columns.areaName[row]!,
        deal: columns.deal[row]!,
        type: columns.type[row]!,
        bedrooms: columns.bedrooms[row] ?? null,
        price: columns.price[row]!,
        areaM2: columns.areaM2[row] ?? null,
      };
      visit(home, story ? conductOf(story, span) : UNEVENTFUL);
    });
  }
}
