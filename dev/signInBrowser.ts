import type { BrowserContext } from '@playwright/test';

import { findLatestCode, type WatchedServer } from './client';

/** Replaces the cookies and local storage of `context` with a new session for `email`. */
export async function signInBrowser(
  context: BrowserContext,
  server: WatchedServer & { publicUrl: string },
  email: string,
) {
  const postJson = (path: string, data: object) =>
    context.request.post(server.publicUrl + path, {
      data,
      headers: { 'X-Refresh-Transport': 'cookie' },
      failOnStatusCode: true,
    });

  await context.setStorageState({
    cookies: [],
    origins: [
      { origin: server.publicUrl, localStorage: [{ name: 'pennyfrost.signedIn', value: 'true' }] },
    ],
  });
  await postJson('/auth/code', { email });
  await postJson('/auth/verify', { email, code: findLatestCode(server, email) });
}
