import type { Rule } from '../scene';
import { batteryLow } from './batteryLow';
import { compressorContinuous } from './compressorContinuous';
import { coolingFailure } from './coolingFailure';
import { doorOpen } from './doorOpen';
import { doorStuck } from './doorStuck';
import { powerOff } from './powerOff';
import { sensorOffline } from './sensorOffline';
import { tempLow } from './tempLow';
import { tempSustained } from './tempSustained';
import { tempUrgent } from './tempUrgent';
import { tempWarning } from './tempWarning';

export const RULES: Rule[] = [
  powerOff,
  coolingFailure,
  tempUrgent,
  tempSustained,
  tempWarning,
  tempLow,
  doorOpen,
  compressorContinuous,
  sensorOffline,
  doorStuck,
  batteryLow,
];
