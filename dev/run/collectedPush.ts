import { z } from 'zod';

import { anyone } from '~server/common/guards';
import { route } from '~server/common/http';
import type { PushSender } from '~server/common/push';

/** Prints each push, and holds it until the development app collects it. */
export function createCollectedPush() {
  const waiting = new Map<string, unknown[]>();

  const sender: PushSender = {
    async send(token, title, body, data) {
      console.log(`Push to ${token}: ${title}`);
      waiting.set(token, [...(waiting.get(token) ?? []), { title, body, data }]);
    },
  };

  const collection = route({
    method: 'get',
    path: '/dev/pushes/:token',
    summary: 'Collect the pushes sent to a token since the last call',
    access: anyone,
    answer: z.array(z.unknown()),
    handle({ request }) {
      const token = String(request.params.token);
      const pushes = waiting.get(token) ?? [];
      waiting.delete(token);
      return pushes;
    },
  });

  return { sender, collection };
}
