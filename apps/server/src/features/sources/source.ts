import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { findCity } from '@haabaan/core/places';
import { boundedText } from '@haabaan/core/text';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import { FIELDS, type Field } from './fields';
import { JSON_RULES } from './formats/json-values';
import { readDeal, readType } from './values/kinds';
import { oneLine } from './values/text';

const FORMAT_NAMES = ['csv', 'json', 'trovit', 'propertyhub', 'sitemap'] as const;

const isWebAddress = (location: string): boolean => /^https?:\/\//i.test(location);

const field = z.enum(FIELDS);

/** A slip in one of these would otherwise refuse every row. */
const DEFAULT_CHECKS: [Field, (text: string) => unknown, string][] = [
  ['city', findCity, 'must be a Thai province, Pattaya, Hua Hin or Koh Samui'],
  ['deal', (text) => readDeal(text) === 'rent' || readDeal(text) === 'sale', 'must be rent or sale'],
  ['type', readType, 'must be condo, house, villa, townhouse, land or commercial'],
];

const sourceSchema = z
  .strictObject({
    portal: boundedText(1, 80).regex(/^\P{Cc}*$/u, 'must be one line of text'),
    format: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(FORMAT_NAMES, `must be one of ${FORMAT_NAMES.join(', ')}. Save a spreadsheet as CSV UTF-8`)),
    location: boundedText(1, 4000)
      .refine((text) => isWebAddress(text) || !text.includes('://'), 'must be an http(s) address or a file path')
      .refine((text) => !isWebAddress(text) || URL.canParse(text), { error: 'is not a valid address', abort: true })
      .refine(
        (text) => !isWebAddress(text) || !(new URL(text).username || new URL(text).password),
        'must not hold a password; put an Authorization header in "headers"',
      ),
    columns: z.partialRecord(field, boundedText(1, 200)).default({}),
    defaults: z
      .partialRecord(
        field,
        z
          .union([z.string(), z.number(), z.array(z.string())], 'must be text, a number or a list of texts')
          .transform((value) => [value].flat().join('|')),
      )
      .default({}),
    headers: z
      .record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/, 'must be one line of ASCII'))
      .default({}),
    checkLinks: z.boolean().default(true),
    fetchPhotosAhead: z.boolean().default(true),
    requestsPerSecond: z.number().min(0.01).default(2),
    /** Whether 01/02/2026 is in January. Unless it is set, the source's other dates must show which. */
    monthFirst: z.boolean().optional(),
  })
  .refine((source) => source.format !== 'sitemap' || isWebAddress(source.location), {
    path: ['location'],
    error: 'must be an http(s) address for a sitemap',
  })
  .superRefine(({ defaults }, context) => {
    for (const [name, isValid, message] of DEFAULT_CHECKS) {
      if (defaults[name] && !isValid(defaults[name]))
        context.addIssue({ code: 'custom', path: ['defaults', name], message });
    }
  });

/** Plain data, so it can be sent to a thread. `location` is a URL or an absolute path. */
export type Source = z.output<typeof sourceSchema>;

function describeIssue({ path, message, code }: z.core.$ZodIssue): string {
  const namesAField = (path[0] === 'columns' || path[0] === 'defaults') && /_keys?$/.test(code);
  const namesASetting = path.length === 0 && code === 'unrecognized_keys';
  const [kind, names] = namesAField ? ['fields', FIELDS] : ['settings', Object.keys(sourceSchema.shape)];
  const fault = namesAField || namesASetting ? `${message}. The ${kind} are ${names.join(', ')}` : message;
  return path.length > 0 ? `${path.join('.')}: ${fault}` : fault;
}

/** Checks the entries of a sources file. Paths are relative to `baseDir`. */
export function parseSources(entries: unknown, baseDir: string): Source[] {
  if (!Array.isArray(entries)) {
    throw new OperatorError('The sources file must hold a list: [{ "portal": …, "format": …, "location": … }]');
  }
  const sources: Source[] = [];
  const faults: string[] = [];
  entries.forEach((entry: unknown, index) => {
    const { data: source, error } = sourceSchema.safeParse(entry, {
      error: ({ input }) => (input === undefined ? 'is missing' : undefined),
    });
    const fault = (text: string): number => faults.push(`source ${index + 1}: ${text}`);
    if (!source) return error.issues.map(describeIssue).forEach(fault);
    if (sources.some(({ portal }) => portal === source.portal)) fault(`the portal "${source.portal}" is named twice`);
    sources.push(isWebAddress(source.location) ? source : { ...source, location: resolve(baseDir, source.location) });
  });
  if (faults.length > 0) throw new OperatorError(`The sources file needs fixing:\n  ${faults.join('\n  ')}`);
  return sources;
}

export async function loadSources(file: string): Promise<Source[]> {
  const bytes = await readFile(file).catch((error: Error) => {
    throw new OperatorError(`The sources file cannot be opened: ${error.message}`);
  });
  let entries: unknown;
  try {
    entries = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new OperatorError(
      `The sources file ${file} cannot be read as JSON in UTF-8: ${oneLine((error as Error).message, 200)}${error instanceof SyntaxError ? `\n${JSON_RULES}.` : ''}`,
    );
  }
  return parseSources(entries, dirname(file));
}

/** The only private or loopback origin that the source's links, photos and redirects may reach. */
export function sourceOrigin({ location }: Pick<Source, 'location'>): string | null {
  return isWebAddress(location) ? new URL(location).origin : null;
}
