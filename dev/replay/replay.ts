import type { Alert, AlertPage, Appliance, SiteUsage } from '@pennyfrost/domain/api';
import { ALERT_STATES } from '@pennyfrost/domain/alerts';
import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { getDaySpan, localDate } from '@pennyfrost/domain/time';

import { startStandIn } from '~test/standIn';

import { createFeedKey, createOrganisation, feedTo, signedInAs, type Client } from '../client';
import type { SentReading } from '../kitchen';
import { playReadings, type Playing } from './playReadings';

export const REPLAY_TARIFF = { unitRatePence: 30, standingChargePencePerDay: 0, vatPercent: 5 };

interface ReplayOptions extends Playing {
  /** Fields of the appliance, as the API takes them. It is a chilled fridge unless these differ. */
  appliance?: object;
  timezone?: string;
}

/** Every alert that a site has had, in order of opening. */
export async function alertHistory(member: Client, siteId: string): Promise<Alert[]> {
  const alerts: Alert[] = [];
  for (const state of ALERT_STATES) {
    const params: { state: string; cursor?: string | null } = { state };
    do {
      const { data: page } = await member.get<AlertPage>(`/sites/${siteId}/alerts`, { params });
      alerts.push(...page.alerts);
      params.cursor = page.nextCursor;
    } while (params.cursor);
  }
  return alerts.sort((a, b) => a.openedAt.localeCompare(b.openedAt));
}

/** Plays one appliance's readings through a new stand-in, and gives what it made of them. */
export async function replay(readings: SentReading[], options: ReplayOptions = {}) {
  const { timezone = 'UTC' } = options;
  const standIn = await startStandIn({ startAt: Date.parse(readings[0]?.ts ?? '') });
  try {
    const owner = signedInAs(standIn, 'replay@example.com');
    const { site } = await createOrganisation(owner, 'Replay', 'Replay');
    await owner.put(`/sites/${site.id}`, { ...site, timezone });
    await owner.put(`/sites/${site.id}/tariff`, REPLAY_TARIFF);
    const { data: appliance } = await owner.post<Appliance>(`/sites/${site.id}/appliances`, {
      name: 'The unit',
      type: 'chilled_fridge',
      ...Object.fromEntries(readings.map(({ kind, sensorId }) => [SENSOR_FIELDS[kind], sensorId])),
      ...options.appliance,
    });

    const feed = feedTo(standIn.url, await createFeedKey(owner, site.id));
    await playReadings(standIn, feed, readings, options);
    const alerts = await alertHistory(owner, site.id);

    // Usage counts whole days, so the last one has to end.
    standIn.clock.jumpTo(getDaySpan(localDate(standIn.clock.now(), timezone), timezone).to);
    await standIn.advance();
    const { data: usage } = await owner.get<SiteUsage>(`/sites/${site.id}/usage?period=30d`);
    return { appliance, usage, alerts, timezone };
  } finally {
    await standIn.stop();
  }
}

export type Replayed = Awaited<ReturnType<typeof replay>>;
