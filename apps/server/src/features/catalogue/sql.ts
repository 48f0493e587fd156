import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { adverts } from '../../db/schema/catalogue';
import { epochMs } from '../cards';
import { BATCH_ROWS } from './reading/spool';
import { MARKET_FACTS } from './rules/listing';

export function* batchesOf<Item>(items: readonly Item[], size = BATCH_ROWS): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

type Field = keyof typeof adverts.$inferSelect;

/** What a source's row sets, besides its `ref` and `url`. */
export const ROW_FIELDS = [
  ...MARKET_FACTS,
  ...(['titleTh', 'titleEn', 'description', 'bathrooms', 'facilities', 'areaNameTh', 'lat', 'lng'] as const),
  ...(['approximate', 'photos', 'postedAt', 'expiresAt', 'fingerprint', 'cell'] as const),
] satisfies Field[];

const COLUMNS = getTableColumns(adverts);

/** A comma-separated piece of SQL for each of an advert's fields, given its column, its quoted name and its type. */
export function eachField(
  fields: readonly Field[],
  write: (column: string, name: string, type: string) => string,
): SQL {
  const pieces = fields.map((field) =>
    write(toSnakeCase(COLUMNS[field].name), `"${field}"`, COLUMNS[field].getSQLType()),
  );
  return sql.raw(pieces.join(', '));
}

export const columnsOf = (fields: readonly Field[]): SQL => eachField(fields, (column) => column);
export const namesOf = (fields: readonly Field[]): SQL => eachField(fields, (_, name) => name);
export const typesOf = (fields: readonly Field[]): SQL => eachField(fields, (_, name, type) => `${name} ${type}`);
export const selectFrom = (alias: string, fields: readonly Field[]): SQL =>
  eachField(fields, (column, name) => `${alias}.${column} as ${name}`);

const ROW_TYPES = typesOf(['ref', 'url', 'listingId', ...ROW_FIELDS]);

/** The table `r` of a spooled batch's rows. */
export const spooledRows = (json: Buffer): SQL => sql`json_to_recordset(${json}::json) as r(${ROW_TYPES})`;

/** The table `r` of some values, in a column of that name and type. The planner expects few, and so uses an index. */
export const valueRows = (values: readonly (string | number)[], name: string, type: string): SQL =>
  sql`(select value::${sql.raw(type)} as ${sql.raw(name)} from json_array_elements_text(${JSON.stringify(values)}::json)) r`;

/** The fields of `Observed`, for advert `a`. */
export const OBSERVED = sql`
  a.standing, ${epochMs(sql`a.held_at`)} as "heldAt", ${epochMs(sql`a.expires_at`)} as "expiresAt",
  a.inactive_reason as "inactiveReason", a.url is not null as "hasLink"`;
