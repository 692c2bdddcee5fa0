import { EventEmitter } from "node:events"

/** A method and a path pattern, such as "GET /orders/:id". */
export type Route = `${"GET" | "POST" | "PATCH" | "DELETE"} /${string}`

export type FakeRequest<Body = unknown> = {
  params: Record<string, string>
  query: Record<string, string>
  /** Keys are lower case. */
  headers: Record<string, string>
  body: Body
}

export type FakeResponse = { status: number; body?: unknown }

type Handler<Body = unknown> = (request: FakeRequest<Body>) => unknown

/** Thrown by a handler to answer with an API error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message)
  }
}

/** Returned by a handler to answer with server-sent events. Each connection replays them all. */
export class FakeEventStream extends EventEmitter {
  text = ""

  sendEvent(name: string, data: unknown): void {
    this.text += `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`
    this.emit("change")
  }

  dropConnections(): void {
    this.emit("drop")
  }
}

/** An in-memory HTTP router that a test can tell to delay, fail or refuse a route. */
export class FakeServer {
  isReachable = true
  private readonly handlers = new Map<Route, Handler>()
  private readonly faults = new Map<Route, Refusal | Promise<void>>()
  private readonly requests: { route: Route; request: FakeRequest }[] = []

  /** Adds or replaces the handler of `route`. Its result is the response body. */
  on<Body>(route: Route, handler: Handler<Body>): void {
    this.handlers.set(route, handler as Handler)
  }

  /** Holds requests to `route` until the returned function is called. */
  delayRoute(route: Route): () => void {
    let releaseRequests: () => void
    this.faults.set(route, new Promise((resolve) => (releaseRequests = resolve)))
    return () => releaseRequests()
  }

  failRoute(route: Route): void {
    this.refuseRoute(route, { status: 500, code: "internal", message: "The server had a problem." })
  }

  refuseRoute(route: Route, error: { status?: number; code?: string; message: string }): void {
    this.faults.set(route, new Refusal(error.status ?? 400, error.code ?? "refused", error.message))
  }

  restoreRoute(route: Route): void {
    this.faults.delete(route)
  }

  getRequests(route: Route): FakeRequest[] {
    return this.requests.filter((entry) => entry.route === route).map((entry) => entry.request)
  }

  async handleRequest(
    method: string,
    url: URL,
    content: Pick<FakeRequest, "headers" | "body">,
  ): Promise<FakeResponse> {
    try {
      const { route, handler, params } = this.matchRoute(`${method} ${url.pathname}`)
      const request = { ...content, params, query: Object.fromEntries(url.searchParams) }
      this.requests.push({ route, request })

      const fault = await this.faults.get(route)
      if (fault) throw fault
      const body = await handler(request)
      return { status: body === undefined ? 204 : 200, body }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      return { status: error.status, body: { code: error.code, message: error.message } }
    }
  }

  /** Prefers a literal route, so that "/orders/options" does not match "/orders/:id". */
  private matchRoute(target: string) {
    const entries = [...this.handlers]
    for (const [route, handler] of [...entries.filter(([route]) => route === target), ...entries]) {
      const match = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(target)
      if (match) return { route, handler, params: { ...match.groups } }
    }
    throw new Refusal(404, "not_found", `the fake API has no route for ${target}`)
  }
}
