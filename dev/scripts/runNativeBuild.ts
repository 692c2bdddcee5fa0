import { spawnSync } from "node:child_process"

import { phoneApiBaseUrl } from "./addresses"

// A native build embeds the Expo config, so it needs the API address that `npm run dev` prints.
const { status } = spawnSync("expo", [...process.argv.slice(2), "--no-bundler"], {
  stdio: "inherit",
  env: { ...process.env, API_BASE_URL: phoneApiBaseUrl },
})

process.exit(status ?? 1)
