import { z } from 'zod';

import { anyone } from '~server/common/guards';
import { Refusal, route } from '~server/common/http';

import { FAULTS, isFaultKind, unitId } from '../kitchen';
import type { SiteKitchen } from '../seed';

const unknown = (noun: string, name: string) =>
  new Refusal('invalid', `There is no ${noun} called "${name}". \`npm run fault\` lists them.`);

function unitsNamed(kitchens: SiteKitchen[], target: string) {
  const named = kitchens.flatMap(({ name, units, faults }) =>
    units
      .filter(({ id }) => [id, unitId(name), 'all'].includes(unitId(target)))
      .map((unit) => ({ unit, faults })),
  );
  if (named.length === 0) throw unknown('unit or site', target);
  return named;
}

export const faultRoute = (kitchens: SiteKitchen[]) =>
  route({
    method: 'post',
    path: '/dev/faults',
    summary: 'Cause a fault in the simulated kitchen, or with "fix" end those it has',
    access: anyone,
    body: z.object({ kind: z.string(), target: z.string() }),
    answer: z.object({ message: z.string() }),
    handle({ services, body: { kind, target } }) {
      if (kind !== 'fix' && !isFaultKind(kind)) throw unknown('fault', kind);
      const now = services.clock.now();
      const named = unitsNamed(kitchens, target);

      for (const { unit, faults } of named) {
        if (kind !== 'fix') faults.push({ kind, unit: unit.id, from: now });
        else {
          for (const fault of faults) {
            if (fault.unit === unit.id) fault.to = Math.min(fault.to ?? now, now);
          }
        }
      }
      const names = named.map(({ unit }) => unit.appliance.name).join(', ');
      return { message: `${names}: ${kind === 'fix' ? 'Fixed' : FAULTS[kind].about}.` };
    },
  });
