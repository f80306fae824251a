import basicAuth from 'basic-auth';

import { batched } from '../batched';
import { Refusal, type Guard } from '../http';
import { perServer } from '../services';
import { hashSecret } from '../tokens';
import { admitFeedRequest } from './feedShare';
import { bearerToken } from './people';

/** The site that a feed key writes to. */
export interface Feed {
  orgId: string;
  siteId: string;
}

/** Looked up on every request, never cached, so that revoking a key stops it on every server. */
const feedFinder = perServer(({ database }) =>
  batched(async (keyHashes: string[]) => {
    const rows = await database.query<Feed & { keyHash: string }>(
      `SELECT key_hash AS "keyHash", sites.org_id AS "orgId", sites.id AS "siteId"
       FROM feed_keys JOIN sites ON sites.id = feed_keys.site_id
       WHERE key_hash = ANY($keyHashes)`,
      { keyHashes: [...new Set(keyHashes)] },
    );
    const feeds = new Map(rows.map(({ keyHash, ...feed }) => [keyHash, feed]));
    return keyHashes.map((keyHash) => feeds.get(keyHash));
  }),
);

export const feedKey: Guard<Feed> = {
  policy: 'feedKey',
  async admit(services, request, response) {
    const key = bearerToken(request) ?? basicAuth(request)?.pass.trim();
    const feed = key && (await feedFinder(services)(hashSecret(key)));
    if (!feed) throw new Refusal('unauthorised', 'That feed key is missing, wrong or revoked.');
    admitFeedRequest(services, feed.siteId, request, response);
    return feed;
  },
};
