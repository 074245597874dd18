import "@testing-library/react-native/dont-cleanup-after-each";
import { readFileSync } from "node:fs";

import { afterEach, jest } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Uniwind } from "uniwind";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// Only the keyboard controller needs Reanimated, which is slow to load.
jest.mock("react-native-reanimated", () => ({}));

// Metro inlines this variable in the app.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// Metro compiles the stylesheet in the app. Here only the colour variables are needed.
const tokensCss = readFileSync(require.resolve("@dailies/theme/tokens.css"), "utf8");
const colorEntries = [...tokensCss.matchAll(/(--color-.+): (.+);/g)].map((match) => match.slice(1));
Uniwind.updateCSSVariables(Uniwind.currentTheme, Object.fromEntries(colorEntries));

// React captures a stack trace for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// React reads the clock for every component, and the preset's mock would record each call.
performance.now = Date.now;

configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup first yields to the event loop, where a response from the server would
// update the app outside `act`.
afterEach(cleanupAsync);

// TanStack Query's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(Number(timer)),
  clearInterval: (timer) => clearInterval(Number(timer)),
});
