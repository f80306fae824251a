import { createBusiness } from '~test/support';

/** A business with one appliance. `publish` posts MQTT messages and runs what they set off. */
export async function kitchenWith(standIn, appliance) {
  const business = await createBusiness(standIn);
  return {
    ...business,
    appliance: await business.addAppliance(appliance),
    async publish(...messages) {
      const receipt = await business.gateway.post('/feeds/mqtt', messages.flat());
      await standIn.advance();
      return receipt;
    },
    /** Posts each reading at its own time, with every check on the way. */
    async play(readings) {
      for (const ts of new Set(readings.map((reading) => reading.ts))) {
        await standIn.advanceTo(Date.parse(ts));
        await business.feed(readings.filter((reading) => reading.ts === ts));
      }
    },
    everyAlert: async () => [...(await business.alerts()), ...(await business.alerts('cleared'))],
    yesterday: async () => (await business.usage()).appliances[0],
  };
}
