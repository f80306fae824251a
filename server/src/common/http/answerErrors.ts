import type { ErrorRequestHandler } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';

import type { Services } from '../services';
import { notFound, Refusal, STATUS_OF } from './refusal';

/** SQLSTATE classes for a lost connection, exhausted resources and a server shutting down. */
const PASSING_FAULT = /^(08|53|57|E[A-Z]+$)/;

function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) return error instanceof ConnectionError;
  // A connection cut in mid-query has a socket's code or none.
  return !('code' in error.parent) || PASSING_FAULT.test(String(error.parent.code));
}

const refusalFor = (error: unknown) =>
  isDatabaseAway(error)
    ? new Refusal('unavailable', 'The server is busy or its database is away. Try again shortly.', {
        retryAfterSeconds: 5,
      })
    : new Refusal('internal', 'Something went wrong on our side. Try again.');

export const answerErrors =
  ({ log }: Services): ErrorRequestHandler =>
  (thrown: unknown, request, response, _next) => {
    // The router throws this for a path that cannot be decoded.
    const error = thrown instanceof URIError ? notFound() : thrown;
    if (!(error instanceof Refusal))
      log.error({ err: error, path: request.path }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const { code, message, details } = error instanceof Refusal ? error : refusalFor(error);
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response
      .status(STATUS_OF[code])
      .type('json')
      .json({ error: code, message, fields: details.fields, ...details.extra });
  };
