import type { ErrorCode, paths, Problem } from '@duvak/api-types';

type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

export interface RecordedRequest {
  url: URL;
  headers: Headers;
  body: unknown;
}

/** A JSON body, undefined for 204, or a `Response`. A handler that throws is a network failure. */
type Reply = object | undefined;
type Handler = (request: RecordedRequest) => Reply | Promise<Reply>;

/** Answers the app's `fetch` calls in Jest. A route without a handler responds with 404. */
export class FakeApi {
  private readonly handlers = new Map<Route, Handler>();
  private readonly requests: [route: Route, request: RecordedRequest][] = [];

  /** Sets or replaces the reply of `route`, such as `GET /couples/{coupleId}`. */
  setReply(route: Route, reply: Handler | object) {
    this.handlers.set(route, typeof reply === 'function' ? (reply as Handler) : () => reply);
    return this;
  }

  listRequests(route: Route) {
    return this.requests.filter(([recorded]) => recorded === route).map(([, request]) => request);
  }

  async fetch(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const match = [...this.handlers].find(([route]) =>
      new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(`${request.method} ${url.pathname}`),
    );
    if (!match) return createProblemResponse(404, 'not_found');

    const [route, handler] = match;
    const text = await request.text();
    const body: unknown = text ? JSON.parse(text) : undefined;
    const recordedRequest = { url, headers: request.headers, body };
    this.requests.push([route, recordedRequest]);

    const reply = await handler(recordedRequest);
    if (reply instanceof Response) return reply.clone();
    return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 });
  }
}

export function createProblemResponse(status: number, code: ErrorCode, rest?: Partial<Problem>) {
  const problem: Problem = { status, code, title: code, detail: code, ...rest };
  return new Response(JSON.stringify(problem), { status });
}

export function failNetwork(): never {
  throw new TypeError('Network request failed');
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
