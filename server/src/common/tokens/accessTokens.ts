import { errors, jwtVerify, SignJWT } from 'jose';

import { MINUTE } from '@pennyfrost/domain/time';

import { perServer, type Services } from '../services';

const LIFETIME = 15 * MINUTE;

const signingKey = perServer(({ options }) =>
  crypto.subtle.importKey(
    'raw',
    Buffer.from(options.tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export async function signAccessToken(services: Services, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(new Date(services.clock.now() + LIFETIME))
    .sign(await signingKey(services));
}

/** The session that a token speaks for, or undefined if it is forged or has expired. */
export async function readAccessToken(services: Services, token: string) {
  try {
    const { payload } = await jwtVerify(token, await signingKey(services), {
      algorithms: ['HS256'],
      currentDate: new Date(services.clock.now()),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
