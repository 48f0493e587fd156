import type { ReadContext, ReadResult } from './contract';
import type { Format } from './feed';
import { csv } from './formats/csv';
import { json } from './formats/json';
import { propertyhub } from './formats/propertyhub';
import { sitemap } from './formats/sitemap';
import { trovit } from './formats/trovit';
import { Rows } from './rows';
import type { Source } from './source';
import { loadDistricts } from './values/districts';

const FORMATS: Record<Source['format'], Format> = { csv, json, trovit, propertyhub, sitemap };

/** Reads a whole source, giving its rows to `context.onRows`. A read that cannot be trusted throws a SourceError. */
export async function readSource(source: Source, context: ReadContext): Promise<ReadResult> {
  await loadDistricts();
  const rows = new Rows(source, context);
  const result = await FORMATS[source.format](source, rows, context);
  return { ...result, ...(await rows.end()) };
}
