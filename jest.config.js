const expoPreset = require("jest-expo/jest-preset")

/** Prefixes of the packages that ship untranspiled modules. */
const TRANSPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@gorhom",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "immer",
  "lucide-react-native",
  "react-error-boundary",
  "react-redux",
  "standard-navigation",
]

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/app", "<rootDir>/dev"],
  resolver: "react-native-worklets/jest/resolver.js",
  // Metro loads this package's source. In the CommonJS build that Jest would load, the worklets
  // Babel plugin does not recognize `_.Gesture.Pan()` and leaves the swipe callbacks untransformed.
  moduleNameMapper: {
    "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.ts"],
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  // With a cold cache, the first test of a file also transpiles React Native's lazy modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which runs the suite serially on two cores.
  maxWorkers: "100%",
}
