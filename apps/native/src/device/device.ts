import { type ComponentType, createContext, use } from "react";

import type { Fetch } from "@dailies/client/http/timeout";
import type { OpenLiveTransport } from "@dailies/client/live/transport";

import type { AuthBrowser } from "./auth-browser";
import type { DeviceCalendar } from "./device-calendar";
import type { Dialogs } from "./dialogs";
import type { Haptics } from "./haptics";
import type { KeyValueStore } from "./key-value-store";
import type { Links } from "./links";
import type { Network } from "./network";
import type { CreatePaymentSheet } from "./payment-sheet";
import type { PayoutOnboarding } from "./payout-onboarding";
import type { PdfViewProps } from "./pdf-view";
import type { Pickers } from "./pickers";
import type { PushNotifications } from "./push-notifications";
import type { ShareSheet } from "./share-sheet";
import type { Toasts } from "./toasts";
import type { TokenStore } from "./token-store";

/** The platform capabilities that screens use. The entry point provides the implementations. */
export interface Device {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  fetch: Fetch;
  openLiveTransport: OpenLiveTransport;
  authBrowser: AuthBrowser;
  deviceCalendar: DeviceCalendar;
  dialogs: Dialogs;
  shareSheet: ShareSheet;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  /** Deletes the copies that the pickers and the share sheet have made. */
  deleteTemporaryFiles(): void;
  links: Links;
  network: Network;
  createPaymentSheet: CreatePaymentSheet;
  payoutOnboarding: PayoutOnboarding;
  pickers: Pickers;
  PdfView: ComponentType<PdfViewProps>;
  pushNotifications: PushNotifications;
  toasts: Toasts;
  tokenStore: TokenStore;
  /** Holds a token from sign-out until the server has revoked it. */
  signedOutTokenStore: TokenStore;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice requires a DeviceContext ancestor.");
  return device;
}
