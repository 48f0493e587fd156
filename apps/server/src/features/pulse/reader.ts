import { bangkokDay, mondayOf, shiftDay, type BangkokDay } from '@haabaan/core/calendar';
import type { Segment } from '@haabaan/core/pulse';
import type { Services } from '../../services';
import { Edition } from './edition';
import { segmentKey } from './segment-key';
import { readAreas } from './snapshots';

/** About 3 KB each. */
const MAX_REMEMBERED_AREAS = 4000;

interface Remembered {
  build: number | null;
  edition: Edition;
  areas: Map<string, Buffer>;
}

export interface PulseQuery {
  /** Any day of the week. The latest week when left out. */
  week?: BangkokDay;
  /** The busiest areas when empty. */
  areas: string[];
  segment: Segment;
}

const memory = new WeakMap<Services['db'], Remembered>();

/** Asks the store only for its newest build number, so that a build by any process shows at once. */
async function remembered(services: Services): Promise<Remembered> {
  const { rows } = await services.pool.query<{ build: number | null }>('select max(build) as build from pulse_weeks');
  const build = rows[0]!.build;
  if (memory.get(services.db)?.build !== build) {
    memory.set(services.db, { build, edition: await Edition.load(services), areas: new Map() });
  }
  return memory.get(services.db)!;
}

export async function currentEdition(services: Services): Promise<Edition> {
  return (await remembered(services)).edition;
}

/** The week and places that a query means. The week is null until one is built. */
export function interpret(
  edition: Edition,
  query: Omit<PulseQuery, 'segment'>,
): { week: BangkokDay | null; keys: string[] } {
  const keys = query.areas.length > 0 ? query.areas.map((name) => edition.locate(name).place) : edition.defaultPlaces;
  return { week: edition.latestWeek && mondayOf(query.week ?? edition.latestWeek), keys: [...new Set(keys)] };
}

const COMMA = Buffer.from(',');

/** The API's JSON, put together from areas that are serialised once for each build. */
export async function pulseJson(services: Services, query: PulseQuery): Promise<Buffer> {
  const { edition, areas } = await remembered(services);
  const { week, keys } = interpret(edition, query);
  const nextPulseOn = shiftDay(mondayOf(bangkokDay(services.now())), 7);
  const pieces: Buffer[] = [
    Buffer.from(`${JSON.stringify({ week, weeks: edition.weeks, nextPulseOn }).slice(0, -1)},"areas":[`),
  ];
  if (week) {
    const prefix = `${week} ${segmentKey(query.segment)} `;
    const found = new Map(keys.map((key) => [key, areas.get(prefix + key)]));
    const names = keys.filter((key) => !found.get(key));
    if (names.length > 0) {
      const read = await readAreas(services, edition, { names, week, segment: query.segment });
      if (areas.size > MAX_REMEMBERED_AREAS) areas.clear();
      names.forEach((key, index) => {
        const json = Buffer.from(JSON.stringify(read[index]));
        found.set(key, json);
        areas.set(prefix + key, json);
      });
    }
    pieces.push(...[...found.values()].flatMap((json, index) => (index > 0 ? [COMMA, json!] : [json!])));
  }
  return Buffer.concat([...pieces, Buffer.from(']}')]);
}
