export { takeUpInvitations } from './invitations';
export * from './routes';
