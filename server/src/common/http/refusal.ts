import type { ErrorAnswer, ErrorCode } from '@pennyfrost/domain/api';

export const STATUS_OF: Record<ErrorCode, number> = {
  unauthorised: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

interface RefusalDetails {
  fields?: ErrorAnswer['fields'];
  retryAfterSeconds?: number;
  /** Further members of the answer. */
  extra?: object;
}

/** Thrown anywhere under a route, it becomes the answer. Its message is shown to people. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

export const notFound = () => new Refusal('not_found', 'That does not exist, or has been removed.');

export const forbidden = () =>
  new Refusal('forbidden', 'Your role does not allow that. Ask the owner or an admin.');

export const fieldRefusal = (code: ErrorCode, field: string, message: string) =>
  new Refusal(code, message, { fields: { [field]: message } });
