module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    test: {
      presets: [
        // Metro selects the Hermes profile for the app, but Jest's caller names no engine. Lazy
        // imports let a test file load only the modules of the screens that it renders.
        ["babel-preset-expo", { unstable_transformProfile: "hermes-stable", lazyImports: true }],
      ],
    },
  },
};
