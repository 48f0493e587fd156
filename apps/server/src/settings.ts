import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { commaList } from '@haabaan/core/filter-query';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const list = commaList(z.array(z.string())).default([]);
const wholeNumber = (most: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from 0 to ${most}`;
  return z.coerce.number({ error }).int({ error, abort: true }).min(0, error).max(most, error);
};

const isOrigin = (address: string): boolean =>
  !URL.canParse(address) || new URL(address).href === `${new URL(address).origin}/`;
const isHost = (host: string): boolean => /^[\w.:-]+$/.test(host) && URL.canParse(`http://${inUrl(host)}`);
const inUrl = (host: string): string => (host.includes(':') ? `[${host}]` : host);

function isNetwork(text: string): boolean {
  const [, address = '', bits] = /^([\da-f.:]+)(?:\/([1-9]\d*))?$/i.exec(text) ?? [];
  return isIP(address) !== 0 && Number(bits ?? 0) <= (isIP(address) === 4 ? 32 : 128);
}

/** Where production's reverse proxy stands, unless the operator says otherwise. Nobody on the internet has these addresses. */
const PRIVATE_NETWORKS = ['127.0.0.0/8', '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '::1', 'fc00::/7'];
const proxy = z
  .string()
  .refine((text) => text === 'none' || isNetwork(text), 'must be addresses or networks such as 10.0.0.0/8, or none');

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: wholeNumber(65_535).default(4000),
  HOST: z.string().refine(isHost, 'must be an address or a host name, with no port').optional(),
  PUBLIC_URL: webAddress.refine(isOrigin, 'must have no path, as in https://homes.example').optional(),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SOURCES_FILE: z.string().optional(),
  SIGNING_KEY: z.string().min(32, 'must have 32 characters or more').optional(),
  GOOGLE_CLIENT_IDS: list,
  GOOGLE_JWKS_URL: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
  MODEL_URL: webAddress.optional(),
  MODEL_NAME: z.string().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/[\w.{}:[\]-]+\/\S*\{z\}\S*$/,
      'must be a tile template such as https://tiles.example/{z}/{x}/{y}.png',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1e9).default(3000),
  TRUSTED_PROXIES: commaList(z.array(proxy)).default([]),
  LINK_CHECKS_PER_DAY: wholeNumber(1e9).default(20_000),
  APPLE_APP_IDS: list,
  ANDROID_APP_ID: z.string().default('app.haabaan'),
  ANDROID_CERT_FINGERPRINTS: list,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export interface Settings {
  port: number;
  host: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  lan: boolean;
  production: boolean;
  /** Holds the embedded store, media and the generated key. The sample market has a folder of its own. */
  dataDir: string;
  databaseUrl: string | null;
  /** DATABASE_URL is set, but with no sources file. */
  databaseUnused: boolean;
  /** Null means the sample market. */
  sourcesFile: string | null;
  signingKey: string | null;
  googleClientIds: string[];
  googleJwksUrl: string;
  modelUrl: string | null;
  modelName: string | null;
  mapTileUrl: string | null;
  rateLimitPerMinute: number;
  trustedProxies: string[];
  linkChecksPerDay: number;
  appleAppIds: string[];
  androidAppId: string;
  androidCertFingerprints: string[];
  logLevel: string;
}

function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);
}

/** The address by which people reach a server that listens on `host`. */
function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return inUrl(host);
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1';
}

export function readSettings(environment: Record<string, string | undefined>, { lan = false } = {}): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new OperatorError(`These settings need fixing:\n  ${faults.join('\n  ')}`);
  }
  const env = parsed.data;
  const host = env.HOST ?? (lan ? '0.0.0.0' : '127.0.0.1');
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://${reachableHost(host)}:${env.PORT}`);
  const sourcesFile = env.SOURCES_FILE ?? (existsSync('sources.json') ? 'sources.json' : null);
  const sampleMarket = sourcesFile === null;
  const production = env.NODE_ENV === 'production' || (!lan && !(isLoopback(host) && isLoopback(publicUrl.hostname)));
  // Production has https, and so a proxy. Elsewhere clients connect directly and could claim any address.
  const proxies = production && env.TRUSTED_PROXIES.length === 0 ? PRIVATE_NETWORKS : env.TRUSTED_PROXIES;

  return {
    port: env.PORT,
    host,
    publicUrl: publicUrl.origin,
    lan,
    production,
    dataDir: resolve(sampleMarket ? join(env.DATA_DIR, 'sample') : env.DATA_DIR),
    // Fictional homes never enter the operator's database.
    databaseUrl: sampleMarket ? null : (env.DATABASE_URL ?? null),
    databaseUnused: sampleMarket && env.DATABASE_URL !== undefined,
    sourcesFile: sampleMarket ? null : resolve(sourcesFile),
    signingKey: env.SIGNING_KEY ?? null,
    googleClientIds: env.GOOGLE_CLIENT_IDS,
    googleJwksUrl: env.GOOGLE_JWKS_URL,
    modelUrl: env.MODEL_URL ?? null,
    modelName: env.MODEL_NAME ?? null,
    mapTileUrl: env.MAP_TILE_URL ?? null,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustedProxies: proxies.filter((text) => text !== 'none'),
    linkChecksPerDay: env.LINK_CHECKS_PER_DAY,
    appleAppIds: env.APPLE_APP_IDS,
    androidAppId: env.ANDROID_APP_ID,
    androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS,
    logLevel: env.LOG_LEVEL,
  };
}

/** Refuses to serve the public without what that needs. */
export function requireProductionSettings(settings: Settings): void {
  if (!settings.production) return;
  const missing = [
    settings.sourcesFile === null && 'SOURCES_FILE, since the sample market is fictional',
    settings.databaseUrl === null && 'DATABASE_URL, a PostgreSQL database',
    !settings.publicUrl.startsWith('https:') && 'PUBLIC_URL, an https address',
    settings.signingKey === null && 'SIGNING_KEY, 32 or more random characters (openssl rand -base64 32)',
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new OperatorError(
    `This is a production start (NODE_ENV=production, or HOST or PUBLIC_URL beyond loopback), so it needs:\n  ${missing.join('\n  ')}\n` +
      'To try Haabaan from a phone on your own network, use --lan instead.',
  );
}

/** What is probably a mistake, but no reason not to serve. */
export function lesserFaults({ production, googleClientIds, sourcesFile }: Settings): string[] {
  return [
    production && googleClientIds.length === 0 && 'GOOGLE_CLIENT_IDS is not set, so nobody can sign in.',
    sourcesFile !== null && !existsSync(sourcesFile) && `There is no ${sourcesFile}, so runs will fail.`,
  ].filter((fault) => fault !== false);
}
