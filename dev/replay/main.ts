import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import moment from 'moment-timezone';

import { STANDARD_RANGES } from '@pennyfrost/domain/appliances';
import { MINUTE } from '@pennyfrost/domain/time';

import { PlainError, runCommand } from '../command';
import { studyRecording } from '../study/studyRecording';
import { describeReplay } from './describeReplay';
import { USUAL_BATCH } from './playReadings';
import { readRecording } from './readRecording';
import { replay } from './replay';

const USAGE = `Usage: npm run replay -- FILE [options]

FILE is a CSV of one appliance: ts, and any of tempC, doorOpen, watts, volts, kwhTotal, relayOn.

  --type TYPE      ${Object.keys(STANDARD_RANGES).join(', ')}
  --min=C --max=C  a custom range in place of a type, as in --min=-25 --max=-15
  --timezone ZONE  the site's zone, and that of times that name none
  --batch MINUTES  how often readings are posted (${USUAL_BATCH / MINUTE}); 0 posts each at its own time
  --study          also measures false alarms, and splices faults into the recording`;

const text = { type: 'string' } as const;

runCommand(async (stopped) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      type: text,
      min: text,
      max: text,
      timezone: text,
      batch: text,
      study: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  const { min: minC, max: maxC, type = 'chilled_fridge', timezone, help } = values;
  if (help) return console.log(USAGE);

  const [file, extra] = positionals;
  const batch = values.batch ? Number(values.batch) * MINUTE : USUAL_BATCH;
  if (!file || extra || !(batch >= 0)) throw new PlainError(USAGE);
  if (timezone && !moment.tz.zone(timezone)) {
    throw new PlainError(`"${timezone}" is not a time zone, such as Europe/London.`);
  }

  // npm runs scripts from the root, wherever it was called.
  const csv = await readFile(resolve(process.env.INIT_CWD ?? '', file)).catch((error: Error) => {
    throw new PlainError(error.message);
  });
  const readings = readRecording(csv, timezone);
  const appliance = minC || maxC ? { type: 'custom', minC, maxC } : { type };
  const result = await replay(readings, { appliance, timezone, batch, stopped });
  console.log(describeReplay(readings, result));
  if (values.study) console.log(await studyRecording(readings, result.appliance, result.alerts));
});
