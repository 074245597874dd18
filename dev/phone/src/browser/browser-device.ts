import type { Device } from "@/device/device";
import { openSocketTransport } from "@dailies/client/live/socket-transport";

import { createInMemoryDeviceCalendar } from "../in-memory/device-calendar";
import { createInMemoryPushNotifications } from "../in-memory/push-notifications";
import { authBrowser } from "./auth-browser";
import { dialogs } from "./dialogs";
import { keyValueStore } from "./key-value-store";
import { createLinks } from "./links";
import { network } from "./network";
import { createPaymentSheet, payoutOnboarding } from "./payment-provider";
import { PdfView } from "./pdf-view";
import { pickers } from "./pickers";
import { createSampleCalendars } from "./sample-calendars";
import { shareSheet } from "./share-sheet";
import { SERVER_URL_KEY, SIGNED_OUT_TOKEN_KEY, TOKEN_KEY } from "./storage-keys";
import { toasts } from "./toasts";
import { createTokenStore } from "./token-store";

/** The stored value lets one exported preview serve journeys that each run their own server. */
function readServerUrl(): string {
  const serverUrl = localStorage.getItem(SERVER_URL_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error(`Set EXPO_PUBLIC_SERVER_URL or localStorage["${SERVER_URL_KEY}"].`);
  }
  return serverUrl;
}

export function createBrowserDevice(launchPath: string): Device {
  return {
    serverUrl: readServerUrl(),
    fetch,
    openLiveTransport: openSocketTransport,
    authBrowser,
    deviceCalendar: createInMemoryDeviceCalendar(createSampleCalendars()),
    dialogs,
    shareSheet,
    haptics: { play: () => {} },
    keyValueStore,
    deleteTemporaryFiles: () => {},
    links: createLinks(launchPath),
    network,
    createPaymentSheet,
    payoutOnboarding,
    pickers,
    PdfView,
    pushNotifications: createInMemoryPushNotifications({ permission: "requestable" }),
    toasts,
    tokenStore: createTokenStore(TOKEN_KEY),
    signedOutTokenStore: createTokenStore(SIGNED_OUT_TOKEN_KEY),
  };
}
