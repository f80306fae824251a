import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { FeedReceipt, NewOrganisation, Tokens } from '@pennyfrost/domain/api';
import { inBatches } from '@pennyfrost/domain/lists';

import type { Mail } from '~server/common/mail';
import { MAX_BATCH } from '~server/features/Readings';

import { PlainError } from './command';
import type { SentReading } from './kitchen';

export type Client = AxiosInstance;

/** A refusal becomes an error in the server's own words. `newToken` is asked on each 401. */
export function createClient(baseURL: string, newToken?: () => Promise<string>): Client {
  const client = axios.create({ baseURL, proxy: false });
  let token: Promise<string> | undefined;

  client.interceptors.request.use(async (request) => {
    if (newToken) request.headers.setAuthorization(`Bearer ${await (token ??= newToken())}`);
    return request;
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || error.status !== 401 || !error.config || !newToken) throw error;
    token = newToken();
    error.config.headers.setAuthorization(`Bearer ${await token}`);
    return axios.request(error.config);
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError<{ message?: string }>(error)) throw error;
    const message = error.response?.data.message ?? `No answer from ${baseURL} (${error.code}).`;
    throw new PlainError(message, { cause: error.config?.url });
  });
  return client;
}

export const codeIn = (mail?: Pick<Mail, 'text'>) => mail?.text.match(/\b\d{6}\b/)?.[0];

/** A server whose sent mail can be read. */
export interface WatchedServer {
  url: string;
  outbox: { mail: Pick<Mail, 'to' | 'text'>[] };
}

export const findLatestCode = ({ outbox }: WatchedServer, email: string) =>
  codeIn(outbox.mail.findLast((mail) => mail.to === email && codeIn(mail)));

export async function signIn(server: WatchedServer, email: string): Promise<Tokens> {
  const nobody = createClient(server.url);
  await nobody.post('/auth/code', { email });
  const code = findLatestCode(server, email);
  return (await nobody.post<Tokens>('/auth/verify', { email, code })).data;
}

/** Signs in on first use, and again whenever the clock has outrun its token. */
export const signedInAs = (server: WatchedServer, email: string): Client =>
  createClient(server.url, async () => (await signIn(server, email)).accessToken);

export const createOrganisation = async (owner: Client, name: string, siteName: string) =>
  (await owner.post<NewOrganisation>('/orgs', { name, siteName })).data;

export const createFeedKey = async (admin: Client, siteId: string, name = 'Gateway') =>
  (await admin.post<{ key: string }>(`/sites/${siteId}/feed-keys`, { name })).data.key;

export type Feed = (readings: SentReading[]) => Promise<void>;

/** Posts any number of readings through the real route, and objects if one is rejected. */
export function feedTo(url: string, feedKey: string): Feed {
  const gateway = createClient(url, async () => feedKey);
  return async (readings) => {
    for (const batch of inBatches(readings, MAX_BATCH)) {
      const [rejected] = (await gateway.post<FeedReceipt>('/readings', batch)).data.rejected;
      if (rejected) throw new PlainError(`A reading was rejected: ${rejected.reason}.`);
    }
  };
}
