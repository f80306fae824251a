import { MINUTE } from '@pennyfrost/domain/time';

import { createBusiness } from './business';

/** A business with one appliance and the owner's phone, for tests that follow alerts through time. */
export async function watchAppliance(standIn, fields) {
  const business = await createBusiness(standIn);
  const appliance = await business.addAppliance(fields);
  await business.owner.put('/me/devices', { pushToken: 'owner-phone' });

  return {
    ...business,
    appliance,
    /** Feeds `make(time, step)` now and at each step, until `span` has passed. */
    async play(span, make, step = MINUTE) {
      const from = standIn.clock.now();
      for (let at = 0; at * step <= span; at++) {
        await standIn.advanceTo(from + at * step);
        await business.feed(make(standIn.clock.now(), at));
      }
    },
    openKinds: async () => (await business.alerts()).map(({ kind }) => kind).sort(),
    status: () => business.owner.get(`/sites/${business.site.id}/status`),
    pushed: (token = 'owner-phone') =>
      standIn.outbox.pushes.filter((push) => push.token === token).map(({ title }) => title),
    mailed: (email = business.owner.email) =>
      standIn.outbox.mail
        .filter(({ to, text }) => to === email && /\/app\/(appliances|alerts)/.test(text))
        .map(({ subject }) => subject),
  };
}
