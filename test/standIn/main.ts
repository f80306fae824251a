import { aborted } from 'node:util';

import { z } from 'zod';

import { isoTime } from '@pennyfrost/domain/time';

import { PlainError, runCommand } from '~dev/command';

import { startStandIn } from './startStandIn';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().default(3000),
  START_AT: z.coerce.date().optional(),
});

runCommand(async (stopped) => {
  const { data: settings } = settingsSchema.safeParse(process.env);
  if (!settings) throw new PlainError('PORT must be a number, and START_AT an ISO 8601 time.');
  const standIn = await startStandIn({
    port: settings.PORT,
    startAt: settings.START_AT?.getTime(),
  });
  console.log(`Stand-in listening on ${standIn.url}, its clock at ${isoTime(standIn.clock.now())}`);

  await aborted(stopped, standIn);
  await standIn.stop();
});
