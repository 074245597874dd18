import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context as HonoContext } from "hono";
import ipaddr from "ipaddr.js";

/**
 * Returns the client's IPv4 address or IPv6 /64 prefix, since one IPv6 subscriber holds a whole /64.
 * Each of the `trustedProxyCount` proxies appends its peer to X-Forwarded-For. Entries before
 * theirs come from the client and are ignored.
 */
export function getClientAddress(c: HonoContext, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(c).remote.address ?? "";
  const hops = [...(c.req.header("x-forwarded-for")?.split(",") ?? []), peerAddress];
  const forwardedAddress = hops.at(-1 - trustedProxyCount)?.trim() ?? "";
  const validAddress = [forwardedAddress, peerAddress].find((text) => ipaddr.isValid(text));
  if (!validAddress) return "unknown";

  const address = ipaddr.process(validAddress);
  return address instanceof ipaddr.IPv6
    ? ipaddr.IPv6.networkAddressFromCIDR(`${validAddress}/64`).toString()
    : address.toString();
}
