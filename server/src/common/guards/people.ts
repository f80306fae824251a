import type { Request } from 'express';

import { Refusal, type Guard } from '../http';
import type { Services } from '../services';
import { readAccessToken } from '../tokens';

export interface Person {
  userId: string;
  sessionId: string;
  email: string;
}

export const signedOut = () => new Refusal('unauthorised', 'Sign in to continue.');

export const bearerToken = (request: Request): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export async function claimedSession(services: Services, request: Request): Promise<string> {
  const token = bearerToken(request);
  const sessionId = token && (await readAccessToken(services, token));
  if (!sessionId) throw signedOut();
  return sessionId;
}

export const anyone: Guard<null> = { policy: 'anyone', admit: async () => null };

export const signedIn: Guard<Person> = {
  policy: 'signedIn',
  async admit(services, request) {
    const [person] = await services.database.query<Person>(
      `SELECT users.id AS "userId", sessions.id AS "sessionId", users.email
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE sessions.id = $sessionId`,
      { sessionId: await claimedSession(services, request) },
    );
    if (!person) throw signedOut();
    return person;
  },
};
