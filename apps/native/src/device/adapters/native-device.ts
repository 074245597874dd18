import Constants from "expo-constants";

import { openSocketTransport } from "@dailies/client/live/socket-transport";

import type { Device } from "../device";
import { authBrowser } from "./auth-browser";
import { deviceCalendar } from "./device-calendar";
import { dialogs } from "./dialogs";
import { haptics } from "./haptics";
import { createKeyValueStore } from "./key-value-store";
import { network } from "./network";
import { createPaymentSheet, payoutOnboarding } from "./payment-provider";
import { PdfView } from "./pdf-view";
import { pickers } from "./pickers";
import { createPushNotifications } from "./push-notifications";
import { shareSheet } from "./share-sheet";
import { toasts } from "./toasts";
import { tokenStore } from "./token-store";

function readServerUrl(): string {
  const serverUrl = Constants.expoConfig?.extra?.serverUrl;
  if (!serverUrl) throw new Error("SERVER_URL must be set when the app is built.");
  return new URL(serverUrl).origin;
}

export function createNativeDevice(): Device {
  return {
    serverUrl: readServerUrl(),
    fetch,
    openLiveTransport: openSocketTransport,
    authBrowser,
    deviceCalendar,
    dialogs,
    shareSheet,
    haptics,
    keyValueStore: createKeyValueStore(),
    network,
    createPaymentSheet,
    payoutOnboarding,
    pickers,
    PdfView,
    pushNotifications: createPushNotifications(),
    toasts,
    tokenStore,
  };
}
