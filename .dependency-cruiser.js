const TEST_FILE = "\\.test\\.tsx?$"

/** Each layer may import only the layers after it. */
const LAYERS = [
  "navigators",
  "screens",
  "containers",
  "hooks",
  "store",
  "services",
  "(components|domain)",
  "(config|i18n|theme|utils)",
]

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: "no-import-from-a-higher-layer",
  severity: "error",
  from: { path: `^app/${layer}/`, pathNot: TEST_FILE },
  to: { path: LAYERS.slice(0, index + 1).map((higherLayer) => `^app/${higherLayer}/`) },
}))

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: "no-import-between-screen-areas",
      severity: "error",
      from: { path: "^app/screens/([^/]+)/" },
      to: { path: "^app/screens/", pathNot: "^app/screens/$1/" },
    },
    {
      name: "no-react-in-domain",
      severity: "error",
      from: { path: "^app/domain/" },
      to: { path: ["^app/(components|theme)/", "^node_modules/(react|react-native)/"] },
    },
    {
      name: "no-development-code-in-the-release",
      severity: "error",
      from: { path: "^(app/|index\\.tsx)", pathNot: TEST_FILE },
      to: { path: "^(dev|e2e|server)/" },
    },
    { name: "no-circular-import", severity: "error", from: {}, to: { circular: true } },
  ],
  options: {
    // Type-only imports are erased by the compiler, so the rules do not apply to them.
    tsPreCompilationDeps: false,
    tsConfig: { fileName: "tsconfig.json" },
    doNotFollow: { path: "node_modules" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
}
