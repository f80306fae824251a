import { z } from 'zod';

import { isoTime } from '@pennyfrost/domain/time';

import { startStandIn } from './startStandIn';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().default(3000),
  START_AT: z.coerce.date().optional(),
});

async function main() {
  const { PORT, START_AT } = settingsSchema.parse(process.env);
  const standIn = await startStandIn({ port: PORT, startAt: START_AT?.getTime() });
  console.log(`Stand-in listening on ${standIn.url}, its clock at ${isoTime(standIn.clock.now())}`);

  await new Promise((stop) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map((name) => process.on(name, stop)),
  );
  await standIn.stop();
}

main().catch((error: unknown) => {
  console.error(`The stand-in stopped: ${String(error)}`);
  process.exit(1);
});
