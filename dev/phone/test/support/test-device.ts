import type { Device } from "@/device/device";

import { createInMemoryChat } from "../../src/in-memory/chat";
import { createInMemoryDeviceCalendar } from "../../src/in-memory/device-calendar";
import { createInMemoryKeyValueStore } from "../../src/in-memory/key-value-store";
import { createInMemoryPushNotifications } from "../../src/in-memory/push-notifications";
import { createInMemoryTokenStore } from "../../src/in-memory/token-store";
import { readTestData } from "./test-data";

/** Returns a device that calls the test server, signed in with `token` unless it is null. */
export function createTestDevice(token: string | null, overrides: Partial<Device> = {}): Device {
  return {
    serverUrl: readTestData().serverUrl,
    fetch,
    openLiveTransport: createInMemoryChat(readTestData().ids.crewUser).openTransport,
    authBrowser: { createReturnUrl: (path) => `dailies:/${path}`, openSession: async () => null },
    createPaymentSheet: () => ({
      confirm: async () => "cancelled",
      confirmMany: async () => "checkout-id",
    }),
    deviceCalendar: createInMemoryDeviceCalendar(),
    dialogs: { confirm: async () => true },
    shareSheet: { shareFile: async () => {} },
    haptics: { play: () => {} },
    keyValueStore: createInMemoryKeyValueStore(),
    deleteTemporaryFiles: () => {},
    links: { subscribe: () => () => {} },
    network: { subscribe: () => () => {} },
    payoutOnboarding: { open: async () => {} },
    pickers: {
      pickPhoto: async () => null,
      pickDocument: async () => null,
      DateDialog: () => null,
    },
    PdfView: () => null,
    pushNotifications: createInMemoryPushNotifications({ permission: "requestable" }),
    toasts: { showSuccess: () => {}, showError: () => {} },
    tokenStore: createInMemoryTokenStore(token),
    signedOutTokenStore: createInMemoryTokenStore(null),
    ...overrides,
  };
}
