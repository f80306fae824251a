import { createClient } from '../client';
import { runCommand } from '../command';
import { FAULTS, unitId } from '../kitchen';
import { SITES } from '../seed/business';
import { DIRECT_API_URL } from './addresses';

const USUAL_UNIT = 'dairy-fridge';

const row = (name: string, about: string) => `  ${name.padEnd(18)}${about}`;

const USAGE = [
  'Usage, while `npm run dev` runs: npm run fault -- FAULT [UNIT | SITE | all]',
  '',
  `Faults, in ${USUAL_UNIT} unless another is named:`,
  ...Object.entries(FAULTS).map(([kind, { about }]) => row(kind, about)),
  row('fix', 'Ends faults, in every unit unless one is named'),
  '',
  'Sites and their units:',
  ...SITES.map(({ name, units }) => row(unitId(name), units.map(({ id }) => id).join(', '))),
].join('\n');

runCommand(async () => {
  const [fault, ...words] = process.argv.slice(2);
  if (!fault || fault.startsWith('-')) return console.log(USAGE);

  const kind = fault.toLowerCase().replaceAll('-', '_');
  const target = words.join(' ') || (kind === 'fix' ? 'all' : USUAL_UNIT);
  const server = createClient(DIRECT_API_URL);
  console.log(
    (await server.post<{ message: string }>('/dev/faults', { kind, target })).data.message,
  );
});
