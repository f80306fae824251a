import type { Series } from '@pennyfrost/domain/api';
import { chartSeries, HALF_HOUR, wholeSteps, type ChartSlot } from '@pennyfrost/domain/energy';
import { DAY, MINUTE, type ChartSpan, type Span } from '@pennyfrost/domain/time';

import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';
import { readWiring, settleRollUps, tallyPieces } from '~server/features/RollUps';

import type { SiteInZone } from './readSiteEnergy';

type Subject = SiteInZone & { applianceId: string };

const FINE_STEP = 5 * MINUTE;

async function tallyReadings(services: Services, { applianceId }: Subject, span: Span) {
  const wirings = await readWiring(services, { applianceIds: [applianceId] });
  const pieces = wirings.map((wiring) => ({ wiring, span }));
  const [tallied] = await tallyPieces(services, pieces, {
    step: FINE_STEP,
    now: services.clock.now(),
  });
  return tallied?.slots ?? [];
}

async function readHalfHours(services: Services, { applianceId, siteId }: Subject, span: Span) {
  await settleRollUps(services, siteId);
  return services.database.query<ChartSlot>(
    `SELECT ${epochOf('starts_at')} AS "startsAt", energy, energy_ms AS "energyMs",
       watts_sum AS "wattsSum", watts_ms AS "wattsMs", running_ms AS "runningMs",
       min_watts AS "minWatts", max_watts AS "maxWatts", temp_sum AS "tempSum",
       temp_ms AS "tempMs", min_temp_c AS "minTempC", max_temp_c AS "maxTempC"
     FROM half_hours WHERE appliance_id = $applianceId AND starts_at >= $from AND starts_at < $to`,
    { applianceId, from: new Date(span.from), to: new Date(span.to) },
  );
}

const CHARTS = {
  '24h': { length: DAY, step: FINE_STEP, read: tallyReadings },
  '7d': { length: 7 * DAY, step: HALF_HOUR, read: readHalfHours },
};

export async function readSeries(
  services: Services,
  subject: Subject,
  chart: ChartSpan,
): Promise<Series> {
  const { length, step, read } = CHARTS[chart];
  const now = services.clock.now();
  const span = wholeSteps({ from: now - length, to: now }, step, subject.timezone);
  return chartSeries(await read(services, subject, span), span, step);
}
