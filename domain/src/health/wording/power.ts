import { formatDuration, formatWatts } from '../../format';
import { MINUTE } from '../../time';
import { COMPRESSOR } from '../thresholds';
import type { Unit } from '../unit';
import type { Words } from '../verdict';

const THEN_THE_FOOD = 'Keep the door shut, and probe the food if it has been off for long.';

export const relayOffWords = ({ name }: Unit, lasted: number): Words => ({
  title: `${name} is switched off at its plug`,
  message:
    lasted < MINUTE
      ? `The plug is off: ${name} has just dropped to 0 W.`
      : `The plug is off: ${name} has drawn 0 W for ${formatDuration(lasted)}.`,
  advice: `Switch the smart plug back on. If it cuts out again, it may be overloaded. ${THEN_THE_FOOD}`,
});

export const noDrawWords = ({ name }: Unit, watts: number, lasted: number): Words => ({
  title: `${name} is switched off or unplugged`,
  message: `${name} has drawn ${formatWatts(Math.floor(watts))} for ${formatDuration(lasted)}.`,
  advice: `Check that it is plugged in and switched on, then check its fuse. ${THEN_THE_FOOD}`,
});

export const silentPlugWords = ({ name }: Unit, lasted: number): Words => ({
  title: `${name} may have no power`,
  message: `The plug on ${name} has sent no reading for ${formatDuration(lasted)}.`,
  advice: `Check the wall socket and the fuse board, then the plug's signal. ${THEN_THE_FOOD}`,
});

export const neverStopsWords = ({ name }: Unit, share: number): Words => ({
  title: `${name} never stops running`,
  message: `The compressor of ${name} has run for ${Math.round(share * 100)}% of the last ${formatDuration(COMPRESSOR.window)}.`,
  advice:
    'Check the door seal for gaps, then look for ice on the coils inside and dust on those behind.',
});
