import type { Deal, HomeType } from '@haabaan/core/vocabulary';
import { sql, type SQL } from 'drizzle-orm';
import { eachGently } from '../../breathe';
import type { Services } from '../../services';
import { epochMs } from '../cards';
import { conductOf, TWELFTHS, UNEVENTFUL, type Conduct, type Story } from './conduct';
import type { WeekSpan } from './week';

const ROWS_PER_QUERY = 4000;

/** What the listings that share a cell have in common. */
export interface Cell {
  deal: Deal;
  type: HomeType;
  bedrooms: number | null;
  city: string;
  areaName: string;
}

/** A listing as it stood when the week ended, or when it went. `cell` is opaque but for `cellOf`. */
export type Visit = (cell: string, price: number, areaM2: number | null, conduct: Conduct) => void;

interface Columns extends Record<string, unknown> {
  cells: string[];
  prices: number[];
  areas: (number | null)[];
  stories: (Story | null)[];
}

const CELL = sql`concat(deal, '|', type, '|', bedrooms, '|', city, '|', area_name)`;

export function cellOf(key: string): Cell {
  const [deal, type, bedrooms, city, ...area] = key.split('|') as [Deal, HomeType, string, string, ...string[]];
  return { deal, type, bedrooms: bedrooms ? Number(bedrooms) : null, city, areaName: area.join('|') };
}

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
    select to_json(array_agg(${CELL})) as cells, to_json(array_agg(${priceOf('h')})) as prices,
      to_json(array_agg(area_m2)) as areas, to_json(array_agg(case when h.at >= ${start} then json_build_object(
        'newAt', (select ${epochMs(sql`new_at`)} from listings where id = h.listing_id),
        'events', case when h.kind = 'seen' then json_build_array(${eventOf('h')}) else (
          select json_agg(${eventOf('e')} order by e.id) from listing_history e
          where e.listing_id = h.listing_id and e.id <= h.id and (e.until is null or e.until >= ${before})
        ) end
      ) end)) as stories
    from listing_history h where h.id = any(${`{${ids}}`}::bigint[])`);
  return rows[0]!;
}

/** Visits every listing that was active in a week or went in it. The store reads one short batch while another is visited. */
export async function visitPopulation(services: Services, span: WeekSpan, visit: Visit): Promise<void> {
  const batches = await closingEventIds(services, span);
  const work = async (): Promise<void> => {
    for (let ids = batches.pop(); ids; ids = batches.pop()) {
      services.stopping.throwIfAborted();
      const { cells, prices, areas, stories } = await readHomes(services, ids, span);
      await eachGently(stories, (story, row) =>
        visit(cells[row]!, prices[row]!, areas[row] ?? null, story ? conductOf(story, span) : UNEVENTFUL),
      );
    }
  };
  await Promise.all([work(), work()]).finally(() => batches.splice(0));
}
