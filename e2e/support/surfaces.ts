import type { BrowserContextOptions } from "@playwright/test";

import type { TestServer, TestUser } from "@dailies/test/server";

export type Surface = "website" | "phone";

// dev/phone reads these local storage keys. It is a CommonJS workspace, so they cannot be imported.
const SERVER_URL_KEY = "dailies.serverUrl";
const TOKEN_KEY = "dailies.token";

export function buildWebsiteOptions(
  server: TestServer,
  user: TestUser | null,
): BrowserContextOptions {
  const [, name = "", value = ""] = /^([^=]+)=(.*)$/.exec(user?.cookie ?? "") ?? [];
  const sessionCookie = {
    name,
    value,
    domain: new URL(server.url).hostname,
    path: "/",
    expires: -1,
    httpOnly: true,
    secure: false,
    sameSite: "Lax",
  } as const;
  return {
    baseURL: server.url,
    viewport: { width: 1320, height: 840 },
    storageState: { cookies: user ? [sessionCookie] : [], origins: [] },
  };
}

export function buildPhoneOptions(
  server: TestServer,
  user: TestUser | null,
  phoneUrl: string,
): BrowserContextOptions {
  const localStorage = [{ name: SERVER_URL_KEY, value: server.url }];
  if (user) localStorage.push({ name: TOKEN_KEY, value: user.token });
  return {
    baseURL: phoneUrl,
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: phoneUrl, localStorage }] },
  };
}
