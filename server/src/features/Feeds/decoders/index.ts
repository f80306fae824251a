export { fieldsOf, listOf } from './fields';
export { NotUnderstood, type DatedFinding, type Values } from './finding';
export * from './lorawan/chirpStack';
export * from './lorawan/thingsStack';
export type { Frame, NetworkEvent } from './lorawan/uplink';
export * from './monnit';
export * from './mqtt';
