import axios, { AxiosError } from 'axios';
import { createDeferred } from './deferred';

/** Return it from a responder to refuse the request. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details?: object,
  ) {}
}

/**
 * Answers the requests of API clients created after this call. `responses` maps 'GET /me' to a body,
 * or to a function of the request. Any other request stays pending.
 */
export function installFakeApi(responses) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      name,
      body,
      query: config.params,
      authorization: config.headers.Authorization,
      signal: config.signal,
      onUploadProgress: config.onUploadProgress,
    };
    requests.push(request);
    if (!(name in responses)) return new Promise(() => undefined);

    const data =
      typeof responses[name] === 'function' ? await responses[name](request) : responses[name];
    if (!(data instanceof Refusal)) return { status: 200, data, headers: {}, config };
    throw new AxiosError(data.code, undefined, config, undefined, {
      status: data.status,
      data,
      headers: {},
      config,
    });
  };
  return requests;
}

/**
 * A responder that reads its body when the request arrives and answers on `release()`, as a slow
 * network does. Requests after that are answered at once.
 */
export function createHeldResponder(getBody) {
  const { promise, resolve } = createDeferred();
  async function respond(request) {
    const body = getBody(request);
    await promise;
    return body;
  }
  return { respond, release: resolve };
}

export function listBodies(requests, name: string) {
  return requests.filter((request) => request.name === name).map((request) => request.body);
}
