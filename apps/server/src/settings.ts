import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { commaList } from '@haabaan/core/filter-query';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const list = commaList(z.array(z.string())).default([]);

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  PUBLIC_URL: webAddress.optional(),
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
    .regex(/^https?:\/\/.*\{z\}/, 'must be a tile template such as https://tiles.example/{z}/{x}/{y}.png')
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(3000),
  TRUSTED_PROXIES: list,
  LINK_CHECKS_PER_DAY: z.coerce.number().int().min(0).default(20_000),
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
  if (host !== '0.0.0.0' && host !== '::') return host.includes(':') ? `[${host}]` : host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1';
}

export function readSettings(environment: Record<string, string | undefined>, { lan = false } = {}): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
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

  return {
    port: env.PORT,
    host,
    publicUrl: publicUrl.origin,
    lan,
    production: env.NODE_ENV === 'production' || (!lan && !(isLoopback(host) && isLoopback(publicUrl.hostname))),
    dataDir: resolve(sampleMarket ? join(env.DATA_DIR, 'sample') : env.DATA_DIR),
    // Fictional homes never enter the operator's database.
    databaseUrl: sampleMarket ? null : (env.DATABASE_URL ?? null),
    sourcesFile: sampleMarket ? null : resolve(sourcesFile),
    signingKey: env.SIGNING_KEY ?? null,
    googleClientIds: env.GOOGLE_CLIENT_IDS,
    googleJwksUrl: env.GOOGLE_JWKS_URL,
    modelUrl: env.MODEL_URL ?? null,
    modelName: env.MODEL_NAME ?? null,
    mapTileUrl: env.MAP_TILE_URL ?? null,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustedProxies: env.TRUSTED_PROXIES,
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
