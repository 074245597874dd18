import Constants from "expo-constants";

import { openSocketTransport } from "@dailies/client/live/socket-transport";

import type { Device } from "../device";
import { authBrowser } from "./auth-browser";
import { deleteTemporaryFiles } from "./cache-file";
import { deviceCalendar } from "./device-calendar";
import { dialogs } from "./dialogs";
import { haptics } from "./haptics";
import { createKeyValueStore } from "./key-value-store";
import { links } from "./links";
import { network } from "./network";
import { createPaymentSheet, payoutOnboarding } from "./payment-provider";
import { PdfView } from "./pdf-view";
import { pickers } from "./pickers";
import { createPushNotifications } from "./push-notifications";
import { shareSheet } from "./share-sheet";
import { toasts } from "./toasts";
import { createTokenStore } from "./token-store";

export function createNativeDevice(): Device {
  return {
    // app.config.ts validates it at build time.
    serverUrl: Constants.expoConfig?.extra?.serverUrl,
    fetch,
    openLiveTransport: openSocketTransport,
    authBrowser,
    deviceCalendar,
    dialogs,
    shareSheet,
    haptics,
    keyValueStore: createKeyValueStore(),
    deleteTemporaryFiles,
    links,
    network,
    createPaymentSheet,
    payoutOnboarding,
    pickers,
    PdfView,
    pushNotifications: createPushNotifications(),
    toasts,
    tokenStore: createTokenStore("session-token"),
    signedOutTokenStore: createTokenStore("signed-out-token"),
  };
}
