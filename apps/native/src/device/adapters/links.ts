import * as Linking from "expo-linking";

import type { Links } from "../links";

const SCHEME_PATTERN = /^[^:]+:\/*/;

export const links: Links = {
  subscribe(listener) {
    const reportUrl = (url: string) => listener(url.replace(SCHEME_PATTERN, "/"));
    const subscription = Linking.addEventListener("url", ({ url }) => reportUrl(url));
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) reportUrl(launchUrl);
    return () => subscription.remove();
  },
};
