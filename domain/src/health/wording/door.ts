import type { Severity } from '../../alerts';
import { formatCelsius, formatDuration } from '../../format';
import type { Unit } from '../unit';
import type { Words } from '../verdict';

export const openDoorWords = ({ name }: Unit, severity: Severity, lasted: number): Words => ({
  title: `${name} door is open`,
  message: `The door of ${name} has been open for ${formatDuration(lasted)}.`,
  advice: `Close it, and check that nothing is holding it ajar.${severity === 'urgent' ? ' Then probe the food.' : ''}`,
});

export const stuckContactWords = ({ name }: Unit, tempC: number, lasted: number): Words => ({
  title: `${name} door sensor looks stuck`,
  message: `The door of ${name} has read open for ${formatDuration(lasted)}, yet the air is steady at ${formatCelsius(tempC)}.`,
  advice:
    'Check that the magnet is still on the door, and lines up with the sensor when it is shut.',
});
