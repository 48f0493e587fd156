import { boundedText } from '@haabaan/core/text';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';

/** Someone whose ID tokens are accepted. */
export interface Issuer {
  /** Keeps one issuer's subjects apart from another's. */
  prefix: string;
  names: string[];
  audiences: string[];
  algorithm: string;
  keys: JWTVerifyGetKey;
}

export interface Identity {
  authSubject: string;
  displayName: string;
}

const claimsSchema = z.object({ sub: boundedText(1, 255), name: boundedText(1, 200).catch('') });

export function googleIssuer({ settings, log }: Services): Issuer {
  // A token signed with a key that we have not seen fetches the set again, at most once a second.
  const published = createRemoteJWKSet(new URL(settings.googleJwksUrl), { cooldownDuration: 1000 });
  return {
    prefix: 'google:',
    names: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: settings.googleClientIds,
    algorithm: 'RS256',
    keys: (header, token) =>
      published(header, token).catch((err: unknown) => {
        if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys) throw err;
        log.warn({ err }, "Could not fetch Google's keys");
        throw new Refusal(503, 'sign_in_unavailable', 'Google could not be reached. Try again.');
      }),
  };
}

/** Checks an ID token's signature, issuer, audience and expiry. */
export async function verifyIdentity(issuer: Issuer, idToken: string, now: Date): Promise<Identity> {
  try {
    const { payload } = await jwtVerify(idToken, issuer.keys, {
      issuer: issuer.names,
      audience: issuer.audiences,
      algorithms: [issuer.algorithm],
      requiredClaims: ['exp'],
      currentDate: now,
      clockTolerance: 5,
    });
    const { sub, name } = claimsSchema.parse(payload);
    return { authSubject: issuer.prefix + sub, displayName: name };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(401, 'invalid_id_token', 'The ID token was not accepted.');
  }
}
