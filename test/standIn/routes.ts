import { z } from 'zod';

import { isoTime } from '@pennyfrost/domain/time';

import { anyone } from '~server/common/guards';
import { fieldRefusal, route } from '~server/common/http';
import { zonedTime } from '~server/common/zonedTime';

import type { Outbox } from './outbox';

const outboxSchema = z.object({
  mail: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
  pushes: z.array(z.object({ token: z.string(), title: z.string(), body: z.string() })),
});

export const testRoutes = (outbox: Outbox, advanceTo: (time: number) => Promise<void>) => [
  route({
    method: 'post',
    path: '/test/clock',
    summary: 'Move the clock forward, running all that falls due on the way',
    access: anyone,
    body: z.object({ to: zonedTime }),
    answer: z.object({ now: z.string() }),
    async handle({ services: { clock }, body }) {
      if (body.to < clock.now()) {
        throw fieldRefusal('invalid', 'to', `The clock is already at ${isoTime(clock.now())}.`);
      }
      await advanceTo(body.to);
      return { now: isoTime(clock.now()) };
    },
  }),
  route({
    method: 'get',
    path: '/test/outbox',
    summary: 'List every mail and push sent, oldest first',
    access: anyone,
    answer: outboxSchema,
    handle: () => outboxSchema.parse(outbox),
  }),
];
