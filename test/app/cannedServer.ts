import axios, { AxiosError } from 'axios';

class Failure {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }

  toError(config, headers) {
    const response = this.status && { status: this.status, data: this.body, headers, config };
    return new AxiosError('The request failed', undefined, config, undefined, response);
  }
}

/** An answer that refuses the request, in the API's error shape. */
export const refuse = (status, error, message = error, fields = undefined) =>
  new Failure(status, { error, message, fields });

/** An answer that never arrives. */
export const unreachable = new Failure();

/**
 * Answers the app's requests from `routes`, which is keyed like 'PUT /appliances/1' and may be
 * changed at any time. A value is the body, a failure, or a function of the request giving either.
 */
export function serveCanned(routes) {
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const [path, search] = config.url.split('?');
    const route = `${config.method.toUpperCase()} ${path}`;
    const request = {
      route,
      body: config.data && JSON.parse(config.data),
      query: { ...Object.fromEntries(new URLSearchParams(search)), ...config.params },
      headers: config.headers,
    };
    requests.push(request);

    const canned = route in routes ? routes[route] : refuse(404, 'not_found', `No ${route}`);
    const answer = await (typeof canned === 'function' ? canned(request) : canned);
    const headers = { date: new Date().toUTCString() };
    if (answer instanceof Failure) throw answer.toError(config, headers);
    return { status: 200, data: answer ?? '', headers, config };
  };

  return {
    routes,
    requests,
    /** The bodies sent to a route, oldest first. */
    sent: (route) => requests.filter((each) => each.route === route).map(({ body }) => body),
  };
}
