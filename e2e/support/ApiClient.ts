import type { DriveFile, Upload } from "@/services/api"

import { apiUrl } from "./environment"

/** Calls the Go server directly, to arrange and check state. A failed request throws. */
export class ApiClient {
  constructor(private readonly token?: string) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest("GET", path)
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest("POST", path, body)
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest("PATCH", path, body)
  }

  delete(path: string): Promise<void> {
    return this.sendRequest("DELETE", path)
  }

  /** Uploads `content`, of at most one chunk (1 MiB), to the drive. */
  async uploadFile(
    name: string,
    content: string | Uint8Array,
    folderId?: string,
  ): Promise<DriveFile> {
    const bytes = new Blob([Buffer.from(content)])
    const { id } = await this.post<Upload>("/files/uploads", {
      name,
      sizeBytes: bytes.size,
      folderId,
    })
    const { file } = await this.patch<Upload>(`/files/uploads/${id}?offset=0`, bytes)
    if (!file) throw new Error(`upload ${id} of ${name} returned no file`)
    return file
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isBinary = body instanceof Blob
    const response = await fetch(apiUrl + path, {
      method,
      body: isBinary ? body : JSON.stringify(body),
      headers: {
        ...(body && { "Content-Type": isBinary ? "application/octet-stream" : "application/json" }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`)
    return JSON.parse(text || "null")
  }
}
