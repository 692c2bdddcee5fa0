import { existsSync } from "node:fs"
import path from "node:path"

if (existsSync(".env")) process.loadEnvFile(".env")

const { E2E_API_PORT, E2E_PREVIEW_PORT, CHROMIUM_PATH, DATABASE_URL, PATH = "" } = process.env

export const apiPort = E2E_API_PORT ?? "8180"
export const previewPort = E2E_PREVIEW_PORT ?? "8181"
export const apiUrl = `http://localhost:${apiPort}`
export const previewUrl = `http://localhost:${previewPort}/preview.html?apiPort=${apiPort}`

/** Returns the URL of the tests' own database, on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(): string {
  const url = new URL(DATABASE_URL || "postgres:///")
  url.pathname = `/foldwell_e2e_${apiPort}`
  url.searchParams.delete("dbname")
  return url.href
}

export function findChromium(): string | undefined {
  if (CHROMIUM_PATH) return CHROMIUM_PATH
  return PATH.split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    )
    .find((candidate) => existsSync(candidate))
}
