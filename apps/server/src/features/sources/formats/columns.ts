import { FIELDS, type Field } from '../fields';
import type { Source } from '../source';

/** Column names match whatever their case, spacing and punctuation: "Area (m²)" is `area_m2`. */
export function columnKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}#]/gu, '');
}

const OTHER_NAMES: Partial<Record<Field, string[]>> = {
  ref: ['รหัส', 'รหัสทรัพย์'],
  type: ['ประเภททรัพย์', 'ประเภท'],
  title: ['ชื่อประกาศ', 'หัวข้อ'],
  description: ['รายละเอียด'],
  price: ['ราคา'],
  city: ['จังหวัด'],
  area: ['ทำเล'],
  status: ['สถานะ'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  bedrooms: ['bedroom', 'beds', 'ห้องนอน'],
  bathrooms: ['bathroom', 'baths', 'ห้องน้ำ'],
};

/** Which of `names` holds each field, by position. A column that the source maps to one field is not guessed for another. */
export function matchColumns(names: readonly string[], { columns }: Source): Map<Field, number> {
  const keys = names.map(columnKey);
  const mapped = new Set(Object.values(columns).map(columnKey));
  const positions = new Map<Field, number>();
  for (const field of FIELDS) {
    const given = columns[field];
    const candidates = given
      ? [names.indexOf(given), keys.indexOf(columnKey(given) || given)]
      : [field, ...(OTHER_NAMES[field] ?? [])].map(columnKey).map((key) => (mapped.has(key) ? -1 : keys.indexOf(key)));
    const position = candidates.find((at) => at >= 0);
    if (position !== undefined) positions.set(field, position);
  }
  return positions;
}

/** The names that no field is read from, whether whole or, as with "geo.y", in part. */
export function unusedColumns(names: readonly string[], positions: Map<Field, number>, { columns }: Source): string[] {
  const [used, mapped] = [new Set(positions.values()), Object.values(columns)];
  return names.filter((name, at) => !used.has(at) && !mapped.some((path) => path.startsWith(`${name}.`)));
}

/** What a feed with only these fields lacks for any of its rows to be read, or null. */
export function missingColumn(found: Pick<Set<Field>, 'has'>, { columns }: Source): string | null {
  const name = (field: Field): string => `"${columns[field] ?? field}"`;
  if (!found.has('price')) return name('price');
  if (columns.ref && !found.has('ref')) return name('ref');
  return found.has('ref') || found.has('url') ? null : `${name('ref')} or ${name('url')}`;
}
