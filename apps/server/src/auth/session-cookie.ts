import { deleteCookie } from "@orpc/server/helpers";

import { getSessionCookieConfig } from "@dailies/auth/better-auth";

import type { RequestContext } from "../orpc/context";

export function clearSessionCookie({ settings, resHeaders }: RequestContext): void {
  const { name, attributes } = getSessionCookieConfig(settings);
  deleteCookie(resHeaders, name, { secure: attributes.secure });
}
