import { z } from 'zod';

import { notFound, type Guard } from '../http';
import { signedIn } from './people';

/** Guards something of the caller's own that `:id` names. Anyone else's does not exist. */
export const onOwn = (table: 'sessions' | 'passkeys'): Guard<{ id: string }> => ({
  policy: 'signedIn',
  async admit(services, request, response) {
    const { userId } = await signedIn.admit(services, request, response);
    const [belonging] = await services.database.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE id = $id AND user_id = $userId`,
      { userId, id: z.guid().safeParse(request.params.id).data ?? null },
    );
    if (!belonging) throw notFound();
    return belonging;
  },
});
