const isFile = (body) => typeof body === 'string' || body instanceof Uint8Array;

/**
 * Calls a server's API. `get`, `post`, `put`, `patch` and `delete` give the reply's body, or throw an
 * error with the refusal's `status`, `code` and `fields`. `send` gives `{ status, body, headers }` either way.
 * `token` is text, or a function that gives it.
 */
export function clientFor(server, { token, clubId } = {}) {
  async function send(method, path, body, headers) {
    const bearer = typeof token === 'function' ? await token() : token;
    const response = await fetch(server.url + path, {
      method,
      body: isFile(body) ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': isFile(body) ? 'text/csv' : 'application/json' }),
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        ...(clubId && { 'X-Club-Id': clubId }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const succeed = (method) => async (path, sent, headers) => {
    const { status, body } = await send(method, path, sent, headers);
    if (status < 400) return body;
    const { message, code, fields } = body.error ?? {};
    const cause = status === 500 ? server.logs?.findLast((entry) => entry.error)?.error : undefined;
    const error = new Error(`${method} ${path} gave ${status}: ${message}`, { cause });
    throw Object.assign(error, { status, code, fields });
  };

  const get = succeed('GET');

  /** Every item of a list, from all its pages. */
  async function list(path) {
    const items = [];
    for (let page = await get(path); ;) {
      items.push(...page.items);
      if (!page.next) return items;
      page = await get(`${path}${path.includes('?') ? '&' : '?'}after=${page.next}`);
    }
  }

  return {
    send,
    get,
    list,
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}
