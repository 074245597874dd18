import { createHash } from "node:crypto";

import { describe, expect, jest, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Device } from "@/device/device";
import { API_BASE_PATH } from "@dailies/api/http";
import type { Fetch } from "@dailies/client/http/timeout";
import { OFFLINE_BANNER_TEXT } from "@dailies/client/http/use-is-online";

import { createInMemoryKeyValueStore } from "../src/in-memory/key-value-store";
import { openLink, pressButton, renderApp, restartApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { tokens } = readTestData();
const SIGN_IN_LINK = "/sign-in?code=123456";

const failRequest: Fetch = () => Promise.reject(new TypeError("Network request failed"));

/** Answers requests for `path` with `respond` and sends the others to the test server. */
function interceptPath(path: string, respond: (request: Request) => Promise<Response>): Fetch {
  return (request, init) => (request.url.endsWith(path) ? respond(request) : fetch(request, init));
}

/** Returns a signed-out device whose browser closes with `redirectUrl`. */
function createSignInDevice(redirectUrl: string | null) {
  let challenge: string | null = null;
  const exchangeCode = jest.fn(async (request: Request) => {
    const { code, verifier } = await request.json();
    const isValid =
      code === "123456" && createHash("sha256").update(verifier).digest("base64url") === challenge;
    if (isValid) return Response.json({ token: tokens.withoutRole });
    return Response.json(
      { code: "code_expired", message: "That code has expired." },
      { status: 400 },
    );
  });
  const device = createTestDevice(null, { fetch: interceptPath("/sign-in/app", exchangeCode) });
  device.authBrowser.openSession = async (url) => {
    challenge = new URL(url).searchParams.get("challenge");
    return redirectUrl;
  };

  async function startSignIn(): Promise<void> {
    renderApp(device);
    await pressButton("Sign in or join");
    await waitFor(() => expect(challenge).not.toBeNull());
  }
  return { device, exchangeCode, startSignIn };
}

/** Opens Settings as the crew member and waits until the account has been stored. */
async function startWithStoredAccount() {
  const entries = new Map<string, string>();
  const device = createTestDevice(tokens.crew, {
    keyValueStore: createInMemoryKeyValueStore(entries),
    // A real sign-out would revoke a token that other tests use.
    fetch: interceptPath("/sign-out", async () => Response.json({})),
  });
  renderApp(device, "/settings");
  await waitFor(() => expect([...entries.values()].join()).toContain("Tom Okafor"));
  return { device, entries };
}

async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeTruthy();
}

describe("sign-in", () => {
  test("completes with the code that the browser returns", async () => {
    const { device, startSignIn } = createSignInDevice(`dailies:/${SIGN_IN_LINK}`);
    await startSignIn();

    await expectText("I’m crew");
    expect(device.tokenStore.get()).toBe(tokens.withoutRole);
  });

  test("loads Home without waiting for the account request", async () => {
    const { serverUrl } = readTestData();
    const headers = { authorization: `Bearer ${tokens.crew}` };
    const account = await (await fetch(`${serverUrl}${API_BASE_PATH}/me`, { headers })).json();
    const { device, exchangeCode, startSignIn } = createSignInDevice(`dailies:/${SIGN_IN_LINK}`);
    exchangeCode.mockResolvedValue(Response.json({ token: tokens.crew, account }));
    const sendRequest = device.fetch;
    device.fetch = async (request, init) =>
      request.url.endsWith("/me")
        ? new Response(null, { status: 429 })
        : sendRequest(request, init);
    await startSignIn();

    expect(await screen.findAllByRole("button", { name: /Accept hold/ })).not.toEqual([]);
  });

  test("completes when the link arrives after the browser was dismissed", async () => {
    await createSignInDevice(null).startSignIn();
    openLink(SIGN_IN_LINK);

    await expectText("I’m crew");
  });

  test("exchanges the code once when the link is delivered twice", async () => {
    const { exchangeCode, startSignIn } = createSignInDevice(null);
    await startSignIn();
    openLink(SIGN_IN_LINK);
    openLink(SIGN_IN_LINK);

    await expectText("I’m crew");
    expect(exchangeCode).toHaveBeenCalledTimes(1);
  });

  test("completes when the app was killed before the link arrived", async () => {
    const { device, startSignIn } = createSignInDevice(null);
    await startSignIn();
    restartApp(device, SIGN_IN_LINK);

    await expectText("I’m crew");
  });

  test("stays on the current screen when a link arrives after sign-in", async () => {
    renderApp(createTestDevice(tokens.crew), "/settings");
    await expectText("Save contact details");
    openLink(SIGN_IN_LINK);

    await expectText("Save contact details");
  });

  test("shows the server's message for a refused code", async () => {
    await createSignInDevice("dailies://sign-in?code=000000").startSignIn();

    await expectText("That code has expired.");
  });

  test("sends nothing for a link that this device did not request", async () => {
    const { device, exchangeCode } = createSignInDevice(null);
    renderApp(device, SIGN_IN_LINK);

    await expectText(/not started on this phone/);
    expect(exchangeCode).not.toHaveBeenCalled();
  });
});

describe("stored data", () => {
  test("a 401 deletes the token and returns to Welcome", async () => {
    const device = createTestDevice("revoked-token");
    renderApp(device, "/account");

    await expectText("Sign in or join");
    expect(device.tokenStore.get()).toBeNull();
  });

  test("sign-out leaves nothing on the device", async () => {
    const { device, entries } = await startWithStoredAccount();
    await pressButton("Sign out");

    await expectText("Sign in or join");
    expect([device.tokenStore.get(), entries.size]).toEqual([null, 0]);
  });

  test("sign-out deletes the copies of picked and shared files", async () => {
    const { device } = await startWithStoredAccount();
    device.deleteTemporaryFiles = jest.fn();
    await pressButton("Sign out");

    await expectText("Sign in or join");
    expect(device.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test("a cold start offline shows the stored account and the banner", async () => {
    const { device } = await startWithStoredAccount();
    const network: Device["network"] = {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    };
    restartApp({ ...device, network, fetch: failRequest }, "/account");

    await expectText("Tom Okafor");
    await expectText(OFFLINE_BANNER_TEXT);
  });

  test("another person never sees a cache that was left behind", async () => {
    const { device } = await startWithStoredAccount();
    device.tokenStore.set(tokens.production);
    restartApp({ ...device, fetch: failRequest }, "/account");

    await expectText("Try again");
    expect(screen.queryByText("Tom Okafor")).toBeNull();
  });
});

test("a mutation does not refetch the lists that are only kept for offline use", async () => {
  const requestedPaths: string[] = [];
  const device = createTestDevice(tokens.crew, {
    async fetch(request, init) {
      requestedPaths.push(new URL(request.url).pathname.replace(API_BASE_PATH, ""));
      // A real write would change data that other tests read.
      return request.method === "GET" ? fetch(request, init) : Response.json({});
    },
  });
  const showSuccess = jest.spyOn(device.toasts, "showSuccess");
  renderApp(device, "/settings");
  await waitFor(() =>
    expect(requestedPaths).toEqual(expect.arrayContaining(["/bookings", "/threads"])),
  );
  requestedPaths.length = 0;

  await pressButton("Save contact details");
  await waitFor(() => expect(showSuccess).toHaveBeenCalled());

  expect(requestedPaths).toContain("/me");
  expect(requestedPaths).not.toContain("/bookings");
  expect(requestedPaths).not.toContain("/threads");
});

describe("navigation", () => {
  test("a link opened from cold goes back to the tabs", async () => {
    renderApp(createTestDevice(tokens.production), "/notifications");
    await pressButton("Back");

    await expectText("Find crew");
  });

  test("unsaved input is kept when the user declines to discard it", async () => {
    const confirm = jest.fn(async () => false);
    renderApp(createTestDevice(tokens.crew, { dialogs: { confirm } }), "/settings");
    fireEvent.changeText(await screen.findByLabelText("Phone number"), "0123");
    await pressButton("Back");

    await waitFor(() => expect(confirm).toHaveBeenCalled());
    expect(screen.getByDisplayValue("0123")).toBeTruthy();
  });
});
