import type { Links } from "@/device/links";

/** In a browser, every link is a cold start. */
export function createLinks(launchPath: string): Links {
  return {
    subscribe(listener) {
      listener(launchPath);
      return () => {};
    },
  };
}
