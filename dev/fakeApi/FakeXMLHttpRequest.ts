import { FakeEventStream, FakeServer } from "./FakeServer"

/** The part of XMLHttpRequest that axios and react-native-sse use, connected to a FakeServer. */
export class FakeXMLHttpRequest {
  static readonly LOADING = 3
  static readonly DONE = 4
  static server = new FakeServer()

  readyState = 0
  status = 0
  responseText = ""
  onreadystatechange?: () => void
  onerror?: () => void

  private method = "GET"
  private url = ""
  private isClosed = false
  private readonly headers: Record<string, string> = {}

  open(method: string, url: string): void {
    this.method = method
    this.url = url
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value
  }

  abort(): void {
    this.isClosed = true
  }

  async send(content?: unknown): Promise<void> {
    const { server } = FakeXMLHttpRequest
    if (!server.isReachable) return queueMicrotask(() => this.failConnection())

    const { status, body } = await server.handleRequest(this.method, new URL(this.url), {
      headers: this.headers,
      body: typeof content === "string" ? JSON.parse(content) : content,
    })
    this.status = status
    if (body instanceof FakeEventStream) {
      const receiveEvents = () => this.receiveText(FakeXMLHttpRequest.LOADING, body.text)
      body.on("change", receiveEvents).on("drop", () => this.failConnection())
      receiveEvents()
    } else {
      this.receiveText(FakeXMLHttpRequest.DONE, JSON.stringify(body) ?? "")
    }
  }

  private receiveText(readyState: number, responseText: string): void {
    if (this.isClosed) return
    this.readyState = readyState
    this.responseText = responseText
    this.onreadystatechange?.()
  }

  private failConnection(): void {
    if (this.isClosed) return
    this.isClosed = true
    this.onerror?.()
  }
}
