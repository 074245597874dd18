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
  "@react-native/babel-preset/",
  "expo-router/build/",
  "expo/virtual/streams.js",
  "react-native/Libraries/Renderer/implementations/",
];

function defineProject(platform) {
  const preset = `jest-expo/${platform}`;
  return {
    displayName: platform,
    preset,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/../../apps/native/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      `/node_modules/(${PRECOMPILED_PATHS.join("|")})`,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(defineProject),
  // Each worker transforms React Native on a cold cache, so more workers repeat that work.
  maxWorkers: 2,
  // The first test of a file also loads and transforms the routes.
  testTimeout: 180_000,
};
