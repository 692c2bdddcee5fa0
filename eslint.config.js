const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const prettierConfig = require("eslint-config-prettier/flat")

const restrictedImports = [
  { name: "react", importNames: ["default"], message: "Use named imports." },
  {
    name: "lucide-react-native",
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/<name>: the index bundles every icon.",
  },
  { name: "date-fns", message: "Import date-fns/<function>: the index bundles every function." },
]

const wrappedPrimitives = {
  name: "react-native",
  importNames: ["Alert", "Button", "SafeAreaView", "Text", "TextInput"],
  message: "Use the equivalent from @/components.",
}

module.exports = defineConfig([
  globalIgnores([
    ".cache",
    ".expo",
    "android",
    "ios",
    "dist",
    "server",
    "playwright-report",
    "test-results",
    "app/services/api/generated.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "no-empty": "error",
      "no-restricted-imports": ["error", { paths: [...restrictedImports, wrappedPrimitives] }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
          groups: [["builtin", "external"], "internal", ["parent", "sibling"], "index"],
          distinctGroup: false,
          pathGroups: [
            ...["node:*", "node:*/*", "react", "react-native", "expo{,-*,/*}"].map((pattern) => ({
              pattern,
              group: "external",
              position: "before",
            })),
            { pattern: "@{,assets,dev}/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks these, and the rules parse every imported package to repeat the check.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    // These files run in Node, where the bundler does not inline environment variables.
    files: ["*.config.ts", "dev/scripts/**", "e2e/**"],
    rules: {
      "expo/no-env-var-destructuring": "off",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ["app/components/base/Text.tsx", "app/components/form/TextInput.tsx"],
    rules: { "no-restricted-imports": ["error", { paths: restrictedImports }] },
  },
])
