import { Refusal } from "@dailies/core/refusal";

/**
 * Reports whether a browser sent the request from another origin's page. Browsers set Origin on
 * every write and WebSocket handshake, so a request with neither header is not a forgery.
 */
export function isCrossOrigin(headers: Headers, publicUrl: string): boolean {
  const fetchSite = headers.get("sec-fetch-site");
  if (fetchSite !== null) return fetchSite !== "same-origin" && fetchSite !== "none";

  const origin = headers.get("origin");
  return origin !== null && origin !== publicUrl;
}

/** The CSRF check, for any write that uses or sets the session cookie. */
export function assertSameOrigin(headers: Headers, publicUrl: string): void {
  if (isCrossOrigin(headers, publicUrl)) {
    throw new Refusal(403, "cross_origin", "That request did not come from Dailies.");
  }
}
