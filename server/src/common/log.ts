import { destination, pino, type Logger } from 'pino';

/** Database and mail errors carry the values that were sent, so only these fields are kept. */
const describeError = (error: unknown) =>
  error instanceof Error
    ? { type: error.name, message: error.message, stack: error.stack }
    : { message: String(error) };

export const createLog = (level: string): Logger =>
  pino({ level, serializers: { err: describeError } }, destination({ sync: false }));
