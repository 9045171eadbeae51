import type { Route, RouteInput, RouteResponse } from '@dawnline/core/api/route';

interface LooseInput {
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiCaller {
  /** Sends anything, unchecked, and gives the raw response. */
  send: (route: Route, input?: LooseInput) => Promise<Response>;
  /** Gives the answer, or rejects with an error that has the refusal's `status` and `code`. */
  call: <R extends Route>(route: R, input?: RouteInput<R>) => Promise<RouteResponse<R>>;
}

export function apiCaller(url: string, token?: string): ApiCaller {
  const send: ApiCaller['send'] = (route, { params = {}, body, headers } = {}) => {
    const path = route.path.replace(/:(\w+)/g, (_, name) =>
      encodeURIComponent(String(params[name])),
    );
    return fetch(url + path, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': route.bodyType ?? 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
  };

  async function call<R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteResponse<R>> {
    const response = await send(route, input as LooseInput);
    if (!response.ok) {
      throw Object.assign(new Error(), await response.json(), { status: response.status });
    }
    const answer = route.responseType
      ? new Uint8Array(await response.arrayBuffer())
      : await response.json();
    return answer as RouteResponse<R>;
  }

  return { send, call };
}
