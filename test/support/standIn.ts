import { startStandIn, type StandIn } from '~test/standIn';

/** A Thursday morning in winter, when London time is UTC. */
export const START = Date.parse('2027-01-07T09:00:00Z');

/** Gives each Jest test in the file a new stand-in. The object is filled in before each one. */
export function standInPerTest(options = {}) {
  const standIn = {} as StandIn;
  beforeEach(async () => {
    Object.assign(standIn, await startStandIn({ startAt: START, ...options }));
  });
  afterEach(() => standIn.stop());
  return standIn;
}
