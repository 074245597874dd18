import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { tokens } = readTestData();

/** `expectedText` appears only once the screen has loaded its data. */
const SCREENS: [name: string, token: string | null, path: string, expectedText: string | RegExp][] =
  [
    ["Welcome", null, "/", "Sign in or join"],
    ["Role", tokens.withoutRole, "/role", "I’m crew"],
    ["Profile tab", tokens.crew, "/account", "Tom Okafor"],
    ["Company tab", tokens.production, "/account", "Northlight"],
    ["Notifications", tokens.crew, "/notifications", /Studio shoot/],
    ["Settings", tokens.crew, "/settings", "Save contact details"],
    ["Data credits", tokens.crew, "/data-credits", "Code-Point Open"],
    ["Not found", tokens.crew, "/no-such-screen", "Not found"],
  ];

test.each(SCREENS)("renders %s", async (_name, token, path, expectedText) => {
  renderApp(createTestDevice(token), path);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});
