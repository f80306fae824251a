/** Calls the API. `get`, `post` and the rest give the body and throw on a refusal; `send` never does. */
export function createClient(baseUrl, bearer = async () => undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const token = await bearer();
    const response = await fetch(baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const succeed =
    (method) =>
    async (path, body = undefined) => {
      const answer = await send(method, path, body);
      if (answer.status < 300) return answer.body;
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    };

  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}
