import { readFileSync } from "node:fs";

import { jest } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Uniwind } from "uniwind";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// Only the keyboard controller needs Reanimated, which is slow to transform.
jest.mock("react-native-reanimated", () => ({}));

// Babel inlines this variable, but it does not transform Expo Router.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// Metro compiles the stylesheet in the app. Here only the colour variables are needed.
const tokensCss = readFileSync(require.resolve("@dailies/theme/tokens.css"), "utf8");
const colorEntries = [...tokensCss.matchAll(/(--color-.+): (.+);/g)].map((match) => match.slice(1));
Uniwind.updateCSSVariables(Uniwind.currentTheme, Object.fromEntries(colorEntries));

configure({ asyncUtilTimeout: 20_000 });

// TanStack Query's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(Number(timer)),
  clearInterval: (timer) => clearInterval(Number(timer)),
});
