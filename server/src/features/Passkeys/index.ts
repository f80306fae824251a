export * from './routes';
export { provePasskey } from './signingIn';
