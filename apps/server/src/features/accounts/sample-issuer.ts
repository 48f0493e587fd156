import { createHmac } from 'node:crypto';
import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { SignJWT } from 'jose';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { Issuer } from './identity';

export const SAMPLE_ACCOUNTS = ['Nok', 'Alex'] as const;
export const SAMPLE_PREFIX = 'sample:';
const NAME = 'haabaan-sample';

/** Anyone can open a sample account, so they exist only where nobody has set up for the public. */
export function offersSampleAccounts(settings: Settings, { hostname, headers }: FastifyRequest): boolean {
  if (settings.production || settings.googleClientIds.length > 0) return false;
  // A proxy or a public name in front of a loopback server would let the world in.
  const direct = hostname === 'localhost' || isIP(hostname.replace(/^\[|\]$/g, '')) !== 0;
  const forwarded = headers['x-forwarded-for'] ?? headers['x-forwarded-host'] ?? headers.forwarded;
  return settings.lan || (direct && forwarded === undefined);
}

/** Apart from the session key, so that neither kind of token passes for the other. */
function sampleKey({ signingKey }: Services): Uint8Array {
  return createHmac('sha256', signingKey).update(NAME).digest();
}

export function sampleIssuer(services: Services): Issuer {
  return {
    prefix: SAMPLE_PREFIX,
    names: [NAME],
    audiences: [NAME],
    algorithm: 'HS256',
    keys: () => sampleKey(services),
  };
}

export function issueSampleToken(services: Services, account: string): Promise<string> {
  return new SignJWT({ name: account })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuer(NAME)
    .setAudience(NAME)
    .setSubject(account)
    .setExpirationTime(new Date(services.now().getTime() + 5 * 60_000))
    .sign(sampleKey(services));
}
