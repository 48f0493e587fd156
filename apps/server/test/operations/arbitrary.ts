import fc from 'fast-check';

/** Stands in a JSON value for text that `JSON.stringify` would not write. */
const RAW_JSON = {
  '<deep list>': `${'['.repeat(6000)}${']'.repeat(6000)}`,
  '<deep object>': `${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`,
  '<infinite>': '1e999',
  '<prototype>': '{"__proto__":{"a":1},"constructor":{"prototype":{"a":1}}}',
  '<no text>': '{"toString":1,"valueOf":1,"length":1e9}',
};
export const jsonText = (value) =>
  JSON.stringify(value)?.replace(/"(<[a-z ]+>)"/g, (quoted, name) => RAW_JSON[name] ?? quoted);

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '\u202e', '\r\n', '😀', 'ป่าตอง', 'ํ', 'İ', 'a'.repeat(3000)],
  ...["'", '"', '\\', '{a,b}', '$1', '%', '=1+1', '<script>', '..', '__proto__', 'constructor', 'toString', 'null'],
];
const ODD_NUMBERS = [0, -1, 0.5, 32_768, 2 ** 31, 2 ** 53, 2 ** 63, 1e21, 1e308, -1e308, 5e-324];
const ODD_DAYS = ['0000-01-01', '0001-01-01', '0099-12-31', '1969-12-31', '2027-02-29', '2027-13-01', '9999-12-31'];
const ODD_TIMES = ['T00:00:00Z', 'T23:59:60Z', 'T23:59:59.999999999Z', 'T00:00:00+23:59', 'T23:59:59-23:59'];
const ODD_IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', '-'.repeat(36)];

export const oddText = fc.oneof(
  fc.constantFrom(...ODD_TEXT),
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.constantFrom(...ODD_TEXT, 'condo ', '9', '๙', 'k', '-', '.', ','), { maxLength: 8 })
    .map((parts) => parts.join('')),
);
export const anyValue = fc.oneof(
  oddText,
  fc.constantFrom(...ODD_NUMBERS, ...Object.keys(RAW_JSON), 'NaN', 'Infinity', null, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

const mostly = (usual, odd, weight = 3) => fc.oneof({ arbitrary: usual, weight }, { arbitrary: odd, weight: 1 });

/** A real value with its digits run up, or with something put in it. */
const mangled = (real) =>
  fc.oneof(
    real.map((text) => text.replace(/\d+/g, (digits) => '9'.repeat(digits.length))),
    fc.tuple(real, fc.nat(40), oddText).map(([text, at, odd]) => text.slice(0, at) + odd + text.slice(at)),
  );

function textOf({ format, pattern, maxLength = 300 }, known) {
  const days = fc.constantFrom(...ODD_DAYS);
  if (format === 'date') return mostly(fc.constantFrom('2027-01-04', '2027-01-10'), days, 1);
  if (format === 'date-time') return fc.tuple(days, fc.constantFrom(...ODD_TIMES)).map((parts) => parts.join(''));
  if (format === 'uuid') return mostly(known ?? fc.uuid({ version: 4 }), fc.constantFrom(...ODD_IDS));
  const longest = ['ก', '9', '😀', 'ﷺ'].map((letter) => letter.repeat(maxLength / letter.length));
  const shaped = pattern ? fc.stringMatching(new RegExp(pattern)) : fc.constantFrom('Patong', 'ภูเก็ต', ...longest);
  return mostly(known ?? shaped, fc.oneof(oddText, shaped, mangled(known ?? shaped)), 2);
}

function valid(schema, real, name) {
  const { type, minimum = -1e15, maximum = 1e15, properties = {}, required = [] } = schema;
  const known = real[name] && fc.constantFrom(...real[name]);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valid(choice, real, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === 'string') return textOf(schema, known);
  if (type === 'boolean') return fc.boolean();
  if (type === 'array') return fc.array(nearlyValid(schema.items, real, name), { maxLength: 3 });
  if (type === 'integer' || type === 'number') {
    const within = fc.double({ min: minimum, max: maximum, noNaN: true }).map(type === 'integer' ? Math.round : Number);
    const edges = [minimum, maximum, ...ODD_NUMBERS].filter((each) => each >= minimum && each <= maximum);
    return fc.oneof(known ?? within, fc.constantFrom(...edges));
  }
  const fields = Object.entries(properties).map(([key, field]) => {
    const value = nearlyValid(field, real, key);
    // Few optional fields at a time, or one of them would nearly always be refused.
    return [key, required.includes(key) ? value : mostly(fc.constant(undefined), value, 2)];
  });
  return fc.record(Object.fromEntries(fields));
}

/** Values of a JSON Schema, with any part now and then wrong. `real` holds values that exist, by their field's name. */
export function nearlyValid(schema, real, name = '') {
  return mostly(valid(schema, real, name), anyValue, 9);
}

const BAD_ESCAPES = ['%', '%zz', '%00', '%ff', '%e0%b8', '%ed%a0%80', '%2f', '%2e%2e', '%25', '+', '[]', '%c0%af'];

/** A value as part of an address, now and then badly encoded. */
export function inAddress(values) {
  const encoded = values.map((value) => {
    if (value === undefined) return value;
    const text = [value].flat().map((part) => (typeof part === 'object' ? JSON.stringify(part) : part));
    return encodeURIComponent(text.join().toWellFormed());
  });
  const spoiled = fc.tuple(encoded, fc.constantFrom(...BAD_ESCAPES)).map(([text = '', bad]) => text + bad);
  return mostly(encoded, spoiled, 24);
}

/** What Node lets a client put in a header. */
export const inHeader = (values) =>
  values.map((value) =>
    (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).replace(/[^ -~\x80-\xff]/g, 'ÿ'),
  );

const ODD_HEADERS = {
  'content-type': ['', 'text/plain', 'application/json; charset=utf-16', 'multipart/form-data', ';', 'application/x'],
  'content-encoding': ['gzip', 'x'],
  'accept-encoding': ['br', 'gzip', 'identity;q=0', '*;q=x', 'constructor'],
  authorization: ['Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic ÿ'],
  cookie: ['haabaan_refresh=%', 'haabaan_refresh=%00', '=;=;"', '__proto__=1'],
  range: ['bytes=9999999-', 'bytes=-0', 'bytes=0-1,5-6'],
  'if-match': ['"x"'],
  'if-none-match': ['*'],
  'x-forwarded-for': ['', ',', 'unknown', '::', '::1%1', '203.0.113.9:80', '[::1]'],
  'x-forwarded-host': ['[', ':'],
  host: ['[', 'a:b:c'],
};
const oddHeader = fc.oneof(
  ...Object.entries(ODD_HEADERS).map(([name, values]) =>
    mostly(fc.constantFrom(...values), inHeader(oddText)).map((value) => ({ [name]: value })),
  ),
);
export const oddHeaders = mostly(fc.constant({}), oddHeader, 5);

/** Requests for one operation of an OpenAPI document. */
export function requestsFor(template, { parameters = [], requestBody }, real) {
  const group = (place, spell) =>
    fc.record(
      Object.fromEntries(
        parameters
          .filter((parameter) => parameter.in === place)
          .map(({ name, schema, required }) => {
            const value = spell(nearlyValid(schema, real, name));
            return [name, required || place === 'header' ? value : mostly(fc.constant(undefined), value, 2)];
          }),
      ),
    );
  const bodySchema = requestBody?.content['application/json'].schema;
  const json = bodySchema && nearlyValid(bodySchema, real).map(jsonText);
  const broken =
    json &&
    fc.oneof(
      json.map((text) => text.slice(0, -1)),
      fc.uint8Array().map(Buffer.from),
    );
  return fc
    .record({
      inPath: group('path', inAddress),
      query: group('query', inAddress),
      twice: mostly(fc.constant(false), fc.constant(true), 12),
      headers: group('header', inHeader),
      odd: oddHeaders,
      body: json ? mostly(json, broken, 12) : fc.constant(undefined),
    })
    .map(({ inPath, query, twice, headers, odd, body }) => {
      const pairs = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`));
      const path = template.replace(/\{(\w+)\}/g, (_, name) => inPath[name]);
      return {
        path: `${path}?${[...pairs, ...(twice ? pairs : [])].join('&')}`,
        headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers, ...odd },
        body,
      };
    });
}
