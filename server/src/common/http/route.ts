import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Action } from '@pennyfrost/domain/access';

import type { Services } from '../services';
import { jsonReader } from './jsonBody';
import { validate, type InputSchema } from './validate';

/** Who may call a route: one of three kinds of caller, or a member whose role allows the action. */
export type Policy = 'anyone' | 'signedIn' | 'feedKey' | Action;

export interface Guard<Caller> {
  policy: Policy;
  admit(services: Services, request: Request, response: Response): Promise<Caller>;
}

export interface RouteDescription {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: { policy: Policy };
  query?: InputSchema<unknown>;
  body?: InputSchema<unknown>;
  /** The shape of a JSON answer. A route that returns nothing answers 204. */
  answer?: z.ZodType;
  /** The media type of a file that the handler writes to the response itself. */
  file?: string;
}

export interface Route extends RouteDescription {
  serve(services: Services, request: Request, response: Response): Promise<void>;
}

export interface Call<Caller, Query, Body> {
  services: Services;
  caller: Caller;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<Caller, Query, Body, Answer> extends RouteDescription {
  access: Guard<Caller>;
  query?: InputSchema<Query>;
  body?: InputSchema<Body>;
  answer?: z.ZodType<Answer>;
  maxBodyBytes?: number;
  handle(call: Call<Caller, Query, Body>): Promise<NoInfer<Answer>> | NoInfer<Answer>;
}

/** Admits first, so that a stranger's body is never read and a viewer hears "forbidden". */
export function route<Caller, Query = undefined, Body = undefined, Answer = void>({
  handle,
  maxBodyBytes,
  ...description
}: RouteDefinition<Caller, Query, Body, Answer>): Route {
  const readJson = jsonReader(maxBodyBytes);
  return {
    ...description,
    async serve(services, request, response) {
      const caller = await description.access.admit(services, request, response);
      const query = (description.query &&
        (await validate(description.query, request.query))) as Query;
      const body = (description.body &&
        (await validate(description.body, await readJson(request, response)))) as Body;

      const answer = await handle({ services, caller, query, body, request, response });
      if (response.headersSent) return;
      if (answer === undefined) response.status(204).end();
      else response.json(answer);
    },
  };
}
