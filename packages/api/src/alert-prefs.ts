import { oc } from "@orpc/contract";
import * as z from "zod";

import { ALERT_KINDS } from "@dailies/rules/notifications";

const PUSH_TOKEN_MESSAGE = "That is not a device’s push token.";
const Toggle = z.boolean("Choose on or off.");
const AlertKind = z.enum(ALERT_KINDS);

export const AlertPrefs = z
  .object({
    enabled: z.boolean().describe("False stops job alerts, and all notification mail and push."),
    kinds: z.array(z.object({ kind: AlertKind, push: z.boolean(), mail: z.boolean() })),
    pushToken: z.string().nullable().describe("The token that this session registered last."),
    deviceCount: z.number(),
    isPushAvailable: z.boolean().describe("False when the server has no push relay."),
  })
  .meta({ id: "AlertPrefs" });
export type AlertPrefs = z.infer<typeof AlertPrefs>;

export const AlertPrefsInput = z
  .object({
    enabled: Toggle.optional(),
    push: z.partialRecord(AlertKind, Toggle).optional(),
    mail: z.partialRecord(AlertKind, Toggle).optional(),
    pushToken: z
      .string(PUSH_TOKEN_MESSAGE)
      .regex(/^[!-~]{1,1024}$/, PUSH_TOKEN_MESSAGE)
      .nullish()
      .describe("An APNs or FCM device token. Null removes this session’s tokens."),
  })
  .meta({ id: "AlertPrefsInput" });
export type AlertPrefsInput = z.infer<typeof AlertPrefsInput>;

/** What a push carries for the app to act on when it is tapped. */
export const PushData = z.object({
  notificationId: z.uuid(),
  userId: z.uuid(),
  path: z.string().regex(/^\/[a-z]/),
});
export type PushData = z.infer<typeof PushData>;

export const alertPrefsContract = {
  get: oc
    .route({ method: "GET", path: "/alert-prefs", summary: "Get own alert preferences" })
    .output(AlertPrefs),
  save: oc
    .route({
      method: "PUT",
      path: "/alert-prefs",
      summary: "Change alert preferences or register a device. Omitted fields keep their values",
    })
    .input(AlertPrefsInput)
    .output(AlertPrefs),
};
