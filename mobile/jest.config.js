const android = require("jest-expo/android/jest-preset");
const ios = require("jest-expo/ios/jest-preset");

const SCRIPTS = "\\.[jt]sx?$";
const SHIPPED_UNCOMPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "@lucide",
  "@reduxjs",
  "immer",
  "react-redux",
  "standard-navigation",
];

function screensOn({ watchPlugins, ...preset }) {
  const [babel, { caller }] = preset.transform[SCRIPTS];
  // As in a release, where a component that breaks the compiler's rules would show stale data.
  const compile = [babel, { caller: { ...caller, supportsReactCompiler: true } }];
  return {
    ...preset,
    testMatch: ["<rootDir>/test/screens/*.test.js"],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/nativeModules.js"],
    transform: { "/mobile/src/.*\\.js$": compile, ...preset.transform, "\\.mjs$": babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The sources that Metro bundles. The prebuilt copies load all of React Native at once.
      "^(@gorhom/bottom-sheet|react-native-gesture-handler)$": "$1/src",
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    clearMocks: true,
  };
}

module.exports = {
  // The first test to open a screen also waits for it to be compiled.
  testTimeout: 120_000,
  // A worker grows with each screen test, until it cannot exit in the half second that Jest allows.
  workerIdleMemoryLimit: "400MB",
  projects: [
    {
      displayName: "Logic",
      testMatch: ["<rootDir>/test/{rules,store,release}/*.test.js"],
      transformIgnorePatterns: ["/node_modules/(?!expo/virtual)"],
      // Globals are slow to reach inside Jest, and compression reaches for this one at every byte.
      sandboxInjectedGlobals: ["Math"],
    },
    screensOn(ios),
    screensOn(android),
  ],
};
