import type { Links } from "@/device/links";

// Read at load, before a route guard can replace the address.
const launchPath = location.pathname + location.search;

/** In a browser, every link is a cold start. */
export const links: Links = {
  subscribe(listener) {
    listener(launchPath);
    return () => {};
  },
};
