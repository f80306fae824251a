import { HOUR } from '@pennyfrost/domain/time';

import type { Job } from '~server/common/jobs';

import { REFRESH_LIFETIME } from './sessions';

export const authJobs: Job[] = [
  {
    name: 'sweep-sign-ins',
    everyMs: HOUR,
    async run({ database }, now) {
      const expired = { before: new Date(now) };
      const unused = { before: new Date(now - REFRESH_LIFETIME) };
      await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $before', expired);
      await database.query('DELETE FROM passkey_challenges WHERE expires_at <= $before', expired);
      await database.query('DELETE FROM sessions WHERE last_used_at <= $before', unused);
      await database.query('DELETE FROM refresh_tokens WHERE issued_at <= $before', unused);
      return false;
    },
  },
];
