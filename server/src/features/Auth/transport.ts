import { promisify } from 'node:util';

import cookieParser from 'cookie-parser';
import type { CookieOptions } from 'express';

import type { Tokens } from '@pennyfrost/domain/api';

import type { Call } from '~server/common/http';

import { REFRESH_LIFETIME, type IssuedTokens } from './sessions';

type AuthCall<Body = unknown> = Call<unknown, unknown, Body>;

const COOKIE = 'pennyfrost_refresh';

const parseCookies = promisify(cookieParser());

/** Another site cannot send this header without CORS's leave, which also rules out forged requests. */
const wantsCookie = ({ request }: AuthCall) => request.get('X-Refresh-Transport') === 'cookie';

const cookieOptions = ({ services }: AuthCall): CookieOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: services.options.publicUrl.startsWith('https:'),
  path: '/auth',
});

/** A browser's scripts never see the refresh token; a phone is given it to keep in secure storage. */
export function handOver(call: AuthCall, tokens: IssuedTokens): Tokens {
  if (!wantsCookie(call)) return tokens;
  call.response.cookie(COOKIE, tokens.refreshToken, {
    ...cookieOptions(call),
    maxAge: REFRESH_LIFETIME,
  });
  return { accessToken: tokens.accessToken };
}

export async function presentedToken(call: AuthCall<{ refreshToken?: string | null }>) {
  if (!wantsCookie(call)) return call.body.refreshToken;
  await parseCookies(call.request, call.response);
  const cookie: unknown = call.request.cookies[COOKIE];
  return typeof cookie === 'string' ? cookie : undefined;
}

export function takeBack(call: AuthCall): void {
  if (wantsCookie(call)) call.response.clearCookie(COOKIE, cookieOptions(call));
}
