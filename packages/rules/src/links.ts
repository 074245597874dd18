export const APP_SCHEME = "dailies";

export const CLIENT_KINDS = ["web", "app"] as const;
export type ClientKind = (typeof CLIENT_KINDS)[number];

/** Builds the absolute link to a screen. The website and the app use the same `path` values. */
export function buildScreenUrl(publicUrl: string, client: ClientKind, path: string): string {
  return client === "app" ? `${APP_SCHEME}:/${path}` : `${publicUrl}${path}`;
}
