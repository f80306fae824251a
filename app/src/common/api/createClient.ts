import type { Tokens } from '@pennyfrost/domain/api';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Services } from '../services';

const timeoutMs = 10_000;

const isUnauthorised = (error: unknown) => isAxiosError(error) && error.response?.status === 401;

/** Talks to the server, and keeps the session's tokens fresh while doing so. */
export function createClient({ apiUrl, refreshTokens }: Services, onRefused: () => void) {
  const http = create({ baseURL: apiUrl, timeout: timeoutMs });
  const authHttp = http.create(
    refreshTokens.transport === 'cookie'
      ? { withCredentials: true, headers: { 'X-Refresh-Transport': 'cookie' } }
      : {},
  );
  // Replaced at sign-out, so that a late reply cannot revive the session that it belonged to.
  let session: { accessToken?: string; renewal?: Promise<string> } = {};

  async function adopt({ accessToken, refreshToken }: Tokens) {
    session.accessToken = accessToken;
    await refreshTokens.save(refreshToken);
  }

  async function exchangeRefreshToken() {
    const renewing = session;
    try {
      const { data } = await authHttp.post<Tokens>('/auth/refresh', {
        ...(await refreshTokens.load()),
      });
      if (renewing === session) await adopt(data);
      return data.accessToken;
    } catch (error) {
      if (renewing === session && isUnauthorised(error)) onRefused();
      throw error;
    } finally {
      renewing.renewal = undefined;
    }
  }

  /** Parallel requests share one exchange, because a refresh token works only once. */
  const accessTokenOtherThan = async (expired?: string) =>
    session.accessToken && session.accessToken !== expired
      ? session.accessToken
      : (session.renewal ??= exchangeRefreshToken());

  async function request(config: AxiosRequestConfig) {
    if (config.url?.startsWith('/auth/')) return authHttp.request<unknown>(config);

    const send = (token: string) =>
      http.request<unknown>({ ...config, headers: { Authorization: `Bearer ${token}` } });
    const token = await accessTokenOtherThan();
    return send(token).catch(async (error: unknown) => {
      if (!isUnauthorised(error)) throw error;
      return send(await accessTokenOtherThan(token));
    });
  }

  async function forget() {
    session = {};
    await refreshTokens.clear();
  }

  return { request, adopt, forget };
}

export type Client = ReturnType<typeof createClient>;
