import { z } from 'zod';

import { feedProblemListSchema } from '@pennyfrost/domain/api';

import { onSite } from '~server/common/guards';
import { Refusal, route } from '~server/common/http';
import { acceptReadings, incomingReadingSchema, MAX_BATCH } from '~server/features/Readings';

import {
  chirpStackSchema,
  decodeChirpStack,
  decodeMonnit,
  decodeMqtt,
  decodeThingsStack,
  fieldsOf,
  listOf,
  monnitMessageSchema,
  mqttMessageSchema,
  thingsStackSchema,
} from './decoders';
import { feedRoute } from './feedRoute';
import { acceptMessages, dateFrames } from './intake';
import { listProblems } from './problems';

export const feedRoutes = [
  feedRoute({
    source: 'readings',
    summary: 'Store one reading or a batch',
    shape: z.union([incomingReadingSchema, z.array(incomingReadingSchema).max(MAX_BATCH)]),
    senderAt: ['sensorId'],
    refusesWhenAllFail: true,
    accept: ({ services, caller, body }) => acceptReadings(services, caller, body),
  }),
  feedRoute({
    source: 'mqtt',
    summary: 'Take messages from Zigbee2MQTT, Tasmota and Shelly devices',
    shape: z.array(mqttMessageSchema).max(MAX_BATCH),
    senderAt: ['topic'],
    accept: ({ services, caller, body }) =>
      acceptMessages(services, caller, body, { schema: mqttMessageSchema, decode: decodeMqtt }),
  }),
  feedRoute({
    source: 'things-stack',
    summary: 'Take a webhook from The Things Stack',
    shape: thingsStackSchema,
    senderAt: ['end_device_ids', 'dev_eui'],
    accept: ({ services, caller, body }) =>
      acceptMessages(services, caller, body, {
        schema: thingsStackSchema,
        decode: (event) => dateFrames(services, caller, decodeThingsStack(event)),
      }),
  }),
  feedRoute({
    source: 'chirpstack',
    summary: "Take an event from ChirpStack's HTTP integration",
    query: z.object({ event: z.string('Name one event.').default('up') }),
    shape: chirpStackSchema,
    senderAt: ['deviceInfo', 'devEui'],
    accept: ({ services, caller, query, body }) =>
      acceptMessages(services, caller, body, {
        schema: chirpStackSchema,
        decode: (event) => dateFrames(services, caller, decodeChirpStack(query.event, event)),
      }),
  }),
  feedRoute({
    source: 'monnit',
    summary: 'Take a webhook from iMonnit',
    shape: z.object({ sensorMessages: z.array(monnitMessageSchema).max(MAX_BATCH) }),
    messagesIn(body) {
      const { gatewayMessage, sensorMessages } = fieldsOf(body);
      if (gatewayMessage || sensorMessages) return listOf(sensorMessages ?? []);
      throw new Refusal('invalid', 'The body has no sensorMessages, so it is not from iMonnit.');
    },
    senderAt: ['sensorID'],
    accept: ({ services, caller, body }) =>
      acceptMessages(services, caller, body, { schema: monnitMessageSchema, decode: decodeMonnit }),
  }),
  route({
    method: 'get',
    path: '/sites/:id/feed-problems',
    summary: 'List recent messages that were rejected or not understood',
    access: onSite('configure'),
    answer: feedProblemListSchema,
    handle: async ({ services, caller }) => ({
      problems: await listProblems(services, caller.siteId),
    }),
  }),
];
