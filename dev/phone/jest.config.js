/** The packages that ship JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@noble",
  "@shopify/flash-list",
  "@orpc",
  "standard-navigation",
  "uniwind",
  "uuid",
];

/** Parts of those packages that are already CommonJS. */
const PRECOMPILED_PATHS = [
  "expo-router/build/",
  "expo/virtual/streams.js",
  "react-native/Libraries/Renderer/implementations/",
];

/** SWC replaces the preset's Babel, which takes longer to compile the app than the tests take to run. */
function defineTransformer(parser) {
  const options = {
    jsc: { parser, transform: { react: { runtime: "automatic" }, useDefineForClassFields: false } },
    // Like Metro, this turns `const` into `var`. The Android picker reads one before declaring it.
    env: { targets: { node: 20 }, include: ["transform-block-scoping"] },
    // Loads only the modules that the tests reach.
    module: { lazy: true },
  };
  return ["@swc/jest", options];
}

function defineProject(platform) {
  const preset = `jest-expo/${platform}`;
  return {
    displayName: platform,
    preset,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/../../apps/native/src/$1" },
    setupFilesAfterEnv: [
      "<rootDir>/test/support/setup.ts",
      "<rootDir>/test/support/fail-on-console.ts",
    ],
    // The calls that React Native's mocks record would keep every rendered tree in memory.
    clearMocks: true,
    // A lookup of a global is slow in Jest's sandbox, and React makes many.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
    transform: {
      "\\.ts$": defineTransformer({ syntax: "typescript" }),
      "\\.tsx$": defineTransformer({ syntax: "typescript", tsx: true }),
      "\\.m?jsx?$": defineTransformer({ syntax: "flow", jsx: true, components: true, enums: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      `/node_modules/(${PRECOMPILED_PATHS.join("|")})`,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(defineProject),
  // Each further worker compiles React Native and the app again.
  maxWorkers: 1,
  // The first test also loads and compiles the routes.
  testTimeout: 180_000,
};
