import { errorResponseSchema } from '@marram/core';
import { expect } from 'vitest';
import { routes } from '../../src/routes';

function findRoute(method, pathname) {
  return routes.find(
    (route) =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(pathname),
  );
}

/** Fails on a missing, mistyped or undeclared field, so no test passes on a leaking response. */
function assertDeclaredShape(method, url, status, body) {
  const schema = status >= 400 ? errorResponseSchema : findRoute(method, url.pathname)?.response;
  if (schema) expect(body).toEqual(schema.parse(body));
}

/** Each method resolves to { status, body, headers }. Strings and FormData are sent unchanged. */
export function createApiClient(baseUrl, token?) {
  async function sendRequest(method, path, { query = {}, body = undefined, headers = {} } = {}) {
    const url = new URL(path, baseUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const isJson = body !== undefined && typeof body !== 'string' && !(body instanceof FormData);
    const response = await fetch(url, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });

    const { status } = response;
    if (!response.headers.get('content-type')?.includes('json')) {
      return { status, headers: response.headers, body: await response.text() };
    }
    const responseBody = await response.json();
    assertDeclaredShape(method, url, status, responseBody);
    return { status, headers: response.headers, body: responseBody };
  }

  return {
    sendRequest,
    get: (path, query?) => sendRequest('get', path, { query }),
    post: (path, body?, headers?) => sendRequest('post', path, { body, headers }),
    put: (path, body?, headers?) => sendRequest('put', path, { body, headers }),
    patch: (path, body?, headers?) => sendRequest('patch', path, { body, headers }),
    delete: (path) => sendRequest('delete', path),
  };
}
