import axios, { AxiosError } from 'axios';

class ErrorReply {
  constructor(status, code, message) {
    Object.assign(this, { status, data: { error: { code, message } } });
  }
}

export const NETWORK_ERROR = Symbol('network error');

export function createErrorReply(status, message, code = 'error') {
  return new ErrorReply(status, code, message);
}

/**
 * Answers axios requests from `handlers`, keyed like "GET /me". A handler is a response body,
 * createErrorReply(...), NETWORK_ERROR, or a function of { params, body } that returns one of
 * these. An unhandled request is a network error. Returns the list of requests received.
 */
export function installFakeApi(handlers) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params, body, config };
    requests.push(request);

    const handler = route in handlers ? handlers[route] : NETWORK_ERROR;
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (reply === NETWORK_ERROR) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (reply instanceof ErrorReply) {
      throw new AxiosError('Request failed', undefined, config, null, { ...reply, config });
    }
    return { status: 200, data: reply, headers: {}, config };
  };
  return requests;
}
