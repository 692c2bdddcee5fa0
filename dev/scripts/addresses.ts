import { existsSync } from "node:fs"
import { networkInterfaces } from "node:os"

if (existsSync(".env")) process.loadEnvFile(".env")

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  return (
    addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost"
  )
}

export const apiPort = process.env.PORT || "8080"
export const metroPort = Number(process.env.METRO_PORT || "8081")

/** The address at which a phone on the same network reaches this computer. */
export const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || getNetworkAddress()
export const phoneApiBaseUrl = process.env.API_BASE_URL || `http://${host}:${apiPort}`
