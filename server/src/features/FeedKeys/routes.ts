import { feedKeyListSchema, newFeedKeySchema, type FeedKey } from '@pennyfrost/domain/api';
import { feedKeyForm } from '@pennyfrost/domain/schemas';
import { isoTime } from '@pennyfrost/domain/time';

import type { FeedKeyRow } from '~server/common/database';
import { onFeedKey, onSite } from '~server/common/guards';
import { route } from '~server/common/http';
import { hashSecret, randomSecret } from '~server/common/tokens';

/** Lets people and secret scanners recognise a key, and keeps one from starting with a dash. */
const KEY_PREFIX = 'pf_';

const presentFeedKey = ({ id, name, createdAt }: FeedKeyRow): FeedKey => ({
  id,
  name,
  createdAt: isoTime(createdAt),
});

export const feedKeyRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/feed-keys',
    summary: "List a site's feed keys, newest first",
    access: onSite('configure'),
    answer: feedKeyListSchema,
    async handle({ services, caller: { siteId } }) {
      const rows = await services.database.models.FeedKey.findAll({
        where: { siteId },
        order: [['createdAt', 'DESC'], 'name'],
      });
      return { feedKeys: rows.map(presentFeedKey) };
    },
  }),
  route({
    method: 'post',
    path: '/sites/:id/feed-keys',
    summary: 'Make a feed key',
    access: onSite('configure'),
    body: feedKeyForm,
    answer: newFeedKeySchema,
    async handle({ services: { database, clock }, caller: { siteId }, body: { name } }) {
      const key = KEY_PREFIX + randomSecret();
      const row = await database.models.FeedKey.create({
        siteId,
        name,
        keyHash: hashSecret(key),
        createdAt: new Date(clock.now()),
      });
      return { ...presentFeedKey(row), key };
    },
  }),
  route({
    method: 'delete',
    path: '/feed-keys/:id',
    summary: 'Revoke a feed key',
    access: onFeedKey('configure'),
    async handle({ services, caller }) {
      await services.database.models.FeedKey.destroy({ where: { id: caller.feedKeyId } });
    },
  }),
];
