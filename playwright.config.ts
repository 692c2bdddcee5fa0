import { availableParallelism } from "node:os"
import { defineConfig } from "@playwright/test"

import {
  apiPort,
  apiUrl,
  findChromium,
  getDatabaseUrl,
  previewPort,
  previewUrl,
} from "./e2e/support/environment"

// A cold build of the Go server or of the bundle takes minutes.
const STARTUP_TIMEOUT_MS = 900_000

export default defineConfig({
  fullyParallel: true,
  // The tests mostly wait. The default, half of the cores, runs them serially on two cores.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmarks", testDir: "e2e/benchmarks", testMatch: "*.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.ts",
      use: { deviceScaleFactor: 2 },
    },
  ],
  // A server that already listens on a port from the environment is reused.
  webServer: [
    {
      command: "go -C server run ./dev -reset",
      url: `${apiUrl}/health`,
      env: {
        PORT: apiPort,
        DATABASE_URL: getDatabaseUrl(),
        STORAGE_DIRECTORY: `.data/foldwell_e2e_${apiPort}`,
        MODEL_BASE_URL: "",
      },
      reuseExistingServer: "E2E_API_PORT" in process.env,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npm run bundle:preview && npx sirv .cache/preview --quiet --port ${previewPort}`,
      url: previewUrl,
      env: { PORT: previewPort, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      reuseExistingServer: "E2E_PREVIEW_PORT" in process.env,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
})
