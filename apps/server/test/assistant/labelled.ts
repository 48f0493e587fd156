import { readFileSync } from 'node:fs';
import { filtersToQuery } from '@haabaan/core/filter-query';
import { interpret } from '../../src/features/interpreter';

export const NO_PLACES = { cities: [] };

const inOrder = (entries) =>
  entries
    .map(([name, value]) => `${name}=${value.split(',').sort()}`)
    .sort()
    .join('&');

/** The filters of a text, and of a label, in one comparable spelling. */
export const filtersOf = (text, places = NO_PLACES) =>
  inOrder(Object.entries(filtersToQuery(interpret(text, places).filters)));
export const labelled = (label) => inOrder([...new URLSearchParams(label)]);

/** The rows of a file of `text => filters` lines. */
export function readQueries(name) {
  const lines = readFileSync(new URL(name, import.meta.url), 'utf8').split('\n');
  return lines.filter((line) => line && !line.startsWith('#')).map((line) => line.split(/ => ?/));
}
