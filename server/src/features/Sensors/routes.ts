import { sensorChangeSchema, sensorListSchema, sensorSchema } from '@pennyfrost/domain/api';

import { onSensor, onSite } from '~server/common/guards';
import { notFound, route } from '~server/common/http';

import { changeSensor } from './commands';
import { listSensors } from './queries';

export const sensorRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/sensors',
    summary: 'List every sensor that has been heard or linked',
    access: onSite('view'),
    answer: sensorListSchema,
    handle: async ({ services, caller }) => ({ sensors: await listSensors(services, caller) }),
  }),
  route({
    method: 'patch',
    path: '/sensors/:id',
    summary: "Change a sensor's reporting interval, or invert a contact",
    access: onSensor('configure'),
    body: sensorChangeSchema,
    answer: sensorSchema,
    async handle({ services, caller, body }) {
      await changeSensor(services, caller.sensorKey, body);
      const [sensor] = await listSensors(services, caller);
      if (!sensor) throw notFound();
      return sensor;
    },
  }),
];
