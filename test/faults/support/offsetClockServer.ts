import { runProduction } from '~server/runProduction';

let clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);

process.on('message', (newOffsetMs) => {
  clockOffsetMs = Number(newOffsetMs);
  process.send?.('shifted');
});

runProduction({ now: () => Date.now() + clockOffsetMs });
