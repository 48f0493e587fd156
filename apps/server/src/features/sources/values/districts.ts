import { findArea, findCity, nameKey } from '@haabaan/core/places';
import { getDatabase, setEngMode } from 'thai-address-universal';

/** An official district (amphoe or khet). */
export interface District {
  en: string;
  th: string;
  /** The English name of its province. */
  province: string;
}

/** The districts that have a name or, failing that, a sub-district of that name. */
const byName = new Map<string, Set<District>>();
const bySubdistrictName = new Map<string, Set<District>>();

const keyOf = (name: string): string =>
  nameKey(name)
    .replace(/^m[ue]+ang/, 'mueang')
    .replace(/^sri/, 'si');

function file(index: Map<string, Set<District>>, district: District, ...names: string[]): void {
  for (const key of names.map(keyOf)) index.set(key, (index.get(key) ?? new Set<District>()).add(district));
}

async function buildIndex(): Promise<void> {
  await setEngMode(false);
  const thai = getDatabase();
  await setEngMode(true);
  const english = getDatabase();

  const districts = new Map<string, District>();
  thai.forEach((th, at) => {
    const en = english[at]!;
    let district = districts.get(th.province + th.district);
    if (!district) {
      district = { en: en.district, th: th.district, province: findCity(th.province)!.en };
      districts.set(th.province + th.district, district);
      file(byName, district, th.district, en.district);
      if (th.district === `เมือง${th.province}`) file(byName, district, 'เมือง', 'Mueang');
    }
    file(bySubdistrictName, district, th.sub_district, en.sub_district);
  });

  // Filters and Market Pulse know an area by its English name alone, so namesakes carry their province.
  for (const district of districts.values()) {
    const namesakes = byName.get(keyOf(district.en))!.size > 1 || findArea(district.en);
    if (namesakes) district.en = `${district.en} (${district.province})`;
  }
}

let index: Promise<void> | undefined;

/** Await this once before looking anything up. */
export function loadDistricts(): Promise<void> {
  return (index ??= buildIndex());
}

export function districtsNamed(name: string): District[] {
  return [...(byName.get(keyOf(name)) ?? [])];
}

export function districtsWithSubdistrict(name: string): District[] {
  return [...(bySubdistrictName.get(keyOf(name)) ?? [])];
}
