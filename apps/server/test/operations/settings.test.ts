import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendSecurityHeaders } from '../../src/http/security-headers';
import { OperatorError } from '../../src/operator-error';
import { lesserFaults, readSettings, requireProductionSettings } from '../../src/settings';
import { emptyInstall } from '../catalogue/dump';
import { runCommand } from '../support/command';
import { oddText } from './arbitrary';

const PRODUCTION = {
  NODE_ENV: 'production',
  SOURCES_FILE: 'missing.json',
  DATABASE_URL: 'postgres:///haabaan',
  PUBLIC_URL: 'https://homes.example',
  SIGNING_KEY: 'k'.repeat(32),
};
const GOOD = {
  ...PRODUCTION,
  PORT: '4000',
  HOST: '::1',
  DATA_DIR: '/var/lib/haabaan',
  GOOGLE_CLIENT_IDS: 'a,b',
  GOOGLE_JWKS_URL: 'http://127.0.0.1:9/certs',
  MODEL_URL: 'http://127.0.0.1:9/v1',
  MAP_TILE_URL: 'https://{s}.tiles.example:8443/{z}/{x}/{y}.png',
  RATE_LIMIT_PER_MINUTE: '600',
  TRUSTED_PROXIES: '10.0.0.0/8, ::1, fc00::/7',
  LINK_CHECKS_PER_DAY: '0',
  LOG_LEVEL: 'info',
};

test('any value is refused by the name of its setting, or is one that the server can use', () => {
  const edit = fc.record({
    name: fc.constantFrom(...Object.keys(GOOD)),
    at: fc.nat(50),
    cut: fc.constantFrom(0, 1, 99),
    put: fc.oneof(oddText, fc.constantFrom(...':/.,;[]{}@#?%-09f', '::ffff:1.2.3.4', '/0', '/999', '1e99')),
  });
  const property = fc.property(edit, ({ name, at, cut, put }) => {
    const start = at % (GOOD[name].length + 1);
    let settings;
    try {
      settings = readSettings({ ...GOOD, [name]: GOOD[name].slice(0, start) + put + GOOD[name].slice(start + cut) });
    } catch (error) {
      expect(error).toBeInstanceOf(OperatorError);
      expect(error.message).toContain(`${name}: `);
      return;
    }
    expect(new URL(settings.publicUrl).origin).toBe(settings.publicUrl);
    sendSecurityHeaders(settings);
    if (name === 'TRUSTED_PROXIES') Fastify({ trustProxy: settings.trustedProxies });
  });
  fc.assert(property, { seed: 7, numRuns: 3000 });
});

test.each([
  ['PORT', 'http', 'whole number'],
  ['HOST', 'localhost:4000', 'no port'],
  ['PUBLIC_URL', 'homes.example', 'http or https'],
  ['PUBLIC_URL', 'https://agency.example/homes', 'no path'],
  ['RATE_LIMIT_PER_MINUTE', '3,000', 'whole number'],
  ['TRUSTED_PROXIES', 'true', '10.0.0.0/8'],
  ['MAP_TILE_URL', 'https://tiles.example', 'template'],
])('%s=%s is refused with a hint', (name, value, hint) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`${name}: .*${hint}`));
});

test.each(['SOURCES_FILE', 'DATABASE_URL', 'PUBLIC_URL', 'SIGNING_KEY'])('production needs %s', (name) => {
  requireProductionSettings(readSettings(PRODUCTION));
  expect(() => requireProductionSettings(readSettings({ ...PRODUCTION, [name]: '' }))).toThrow(name);
});

test('a start that nobody can sign in to, or with no sources file, is warned of', () => {
  expect(lesserFaults(readSettings(PRODUCTION)).join()).toMatch(/GOOGLE_CLIENT_IDS.*missing\.json/);
});

test('.env is read as Windows saves it, and the environment comes first', async () => {
  const { dir } = await emptyInstall();
  await writeFile(join(dir, '.env'), '\ufeffPORT=many\r\nLOG_LEVEL=loud\r\nHOST="127.0.0.1"\r\n');
  const { code, stderr } = await runCommand(['status'], { LOG_LEVEL: 'info' }, { cwd: dir });
  expect([code, stderr.match(/[A-Z_]+(?=:)/g)]).toEqual([1, ['PORT']]);
});
