import { Readable } from 'node:stream';
import { commaList } from '@haabaan/core/filter-query';
import { MAX_BEDROOMS, placeNameSchema } from '@haabaan/core/filters';
import { breakdownSchema, MAX_PULSE_AREAS, pulseDaySchema, pulseSchema, segmentOf } from '@haabaan/core/pulse';
import { HOME_TYPES, LANGUAGES } from '@haabaan/core/vocabulary';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { currentEdition, interpret, pulseJson } from './reader';
import { readBreakdown } from './snapshots';
import { spreadsheet } from './spreadsheet';

/** A parameter that may be left out or left empty. */
const optional = <Field extends z.ZodType>(field: Field): z.ZodType<z.output<Field> | undefined> =>
  z.preprocess((value) => (value === '' ? undefined : value), field.optional()).optional();

const week = optional(pulseDaySchema).describe('Any day of the week; the latest week when left out');
const areas = commaList(z.array(placeNameSchema).max(MAX_PULSE_AREAS))
  .default([])
  .describe("Areas or whole cities; Phuket's busiest areas when left out");
const type = optional(z.enum(HOME_TYPES));
const bedrooms = optional(z.coerce.number().int().min(0).max(MAX_BEDROOMS)).describe('0 is studios; 4 is four or more');

export const pulseFeature: Feature = {
  routes(api, services) {
    api.get(
      '/pulse',
      {
        schema: {
          summary: "A week's asking prices and activity by area, with the twelve weeks up to it",
          querystring: z.object({ week, areas, type, bedrooms }),
          response: { 200: pulseSchema },
        },
      },
      async ({ query }, reply) => {
        const segment = segmentOf({ type: query.type ?? null, bedrooms: query.bedrooms ?? null });
        const json = await pulseJson(services, { ...query, segment });
        return reply.type('application/json; charset=utf-8').send(json as never);
      },
    );
    api.get(
      '/pulse/breakdown',
      {
        schema: {
          summary: "One area's week by property type and by bedrooms",
          querystring: z.object({ week, area: placeNameSchema }),
          response: { 200: breakdownSchema },
        },
      },
      async ({ query }) => {
        const { week, keys } = interpret(await currentEdition(services), { ...query, areas: [query.area] });
        return { items: week ? await readBreakdown(services, keys[0]!, week) : [] };
      },
    );
    api.get(
      '/pulse.csv',
      {
        schema: {
          summary: 'Twelve weeks of every segment, for a spreadsheet',
          querystring: z.object({ week, areas, language: z.enum(LANGUAGES).default('en') }),
        },
      },
      async ({ query }, reply) => {
        const edition = await currentEdition(services);
        const wanted = interpret(edition, query);
        const name = ['haabaan-market-pulse', wanted.week].filter(Boolean).join('-');
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}.csv"`)
          .send(Readable.from(spreadsheet(services, edition, { ...wanted, language: query.language })));
      },
    );
  },
};
