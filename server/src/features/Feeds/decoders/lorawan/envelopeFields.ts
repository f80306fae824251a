import { z } from 'zod';

import { incomingReadingSchema } from '~server/features/Readings';

export const NEEDS_OBJECT = 'must be a JSON object';

export const deviceId = incomingReadingSchema.shape.sensorId;
export const label = z.string('must be text').nullish();
export const counter = z.int('must be a whole number').min(0, 'must not be negative').nullish();
