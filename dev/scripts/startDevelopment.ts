import { setTimeout as wait } from "node:timers/promises"
import concurrently from "concurrently"

import testAccounts from "../testAccounts.json"
import { apiPort, host, metroPort, phoneApiBaseUrl } from "./addresses"

const READINESS_INTERVAL_MS = 500

async function waitUntilReady(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await wait(READINESS_INTERVAL_MS)
}

async function printInstructions(): Promise<void> {
  await waitUntilReady(`http://localhost:${apiPort}/health`)
  await waitUntilReady(`http://localhost:${metroPort}/status`)
  const logins = testAccounts.map(
    ({ role, email, password }) => `  ${role.padEnd(12)}${email.padEnd(24)}${password}`,
  )
  console.log(`
Foldwell is running.
  Preview     http://localhost:${metroPort}/preview.html
  Phone       exp://${host}:${metroPort}
  API         ${phoneApiBaseUrl}

Test logins (e-mail codes appear in this log):
${logins.join("\n")}
`)
}

const { result } = concurrently(
  [
    { name: "api", command: "go -C server run ./dev", env: { PORT: apiPort } },
    {
      name: "metro",
      command: `expo start --port ${metroPort}`,
      env: {
        API_BASE_URL: phoneApiBaseUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_PUBLIC_API_BASE_URL: process.env.API_BASE_URL ?? "",
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_PUBLIC_FOLDER: "dev/public",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["cyan", "magenta"] },
)

void printInstructions()
result.then(
  () => process.exit(0),
  () => process.exit(1),
)
