/** `requestable`: the system prompt can be shown. `denied`: only system settings can grant it. */
export type PushPermission = "granted" | "requestable" | "denied";

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Returns null if the device cannot get a token, as in an Android build without Firebase. */
  getToken(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  subscribeToTokens(listener: (token: string) => void): () => void;
  /** Passes each tapped push's data to `listener`, starting with a tap that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  /** Gives up the device's token and removes the delivered pushes. It never rejects. */
  unregister(): Promise<void>;
}
