import * as z from "zod";

import type { Push, PushOutcome, PushSender } from "@dailies/core/ports/push-sender";
import type { Logger } from "@dailies/logger/logger";
import { ANDROID_CHANNEL_ID } from "@dailies/rules/alert-prefs";

const TIMEOUT_MS = 60_000;
const PLATFORMS = { ios: 1, android: 2 };

/** APNs tokens are hexadecimal. FCM tokens never are. */
const APNS_TOKEN_PATTERN = /^[\da-f]+$/i;

/** Gorush passes on APNs's reason or FCM's message as text, without a code. */
const UNREGISTERED_ERROR_PATTERN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** `logs` holds only failures. Gorush waits for APNs and FCM only when `core.sync` is on. */
const PushResponse = z.object({
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })),
});

interface GorushOptions {
  url: string;
  /** One of the relay's `api.auth.tokens`. */
  accessToken?: string;
  iosBundleId: string;
  logger: Logger;
}

/** The collapse id and the tag make a retry replace, on the device, a push that did arrive. */
function getPlatformFields({ token, data }: Push, iosBundleId: string) {
  if (APNS_TOKEN_PATTERN.test(token)) {
    return {
      platform: PLATFORMS.ios,
      // Only for iOS: on Android, Gorush would broadcast the push to the FCM topic of this name.
      topic: iosBundleId,
      push_type: "alert",
      collapse_id: data.notificationId,
    };
  }
  return {
    platform: PLATFORMS.android,
    android: { notification: { channel_id: ANDROID_CHANNEL_ID, tag: data.notificationId } },
  };
}

function toOutcome(error: string | undefined): PushOutcome {
  if (error === undefined) return "sent";
  return UNREGISTERED_ERROR_PATTERN.test(error) ? "unregistered" : "failed";
}

/** Creates the client for a relay that runs https://github.com/appleboy/gorush. */
export function createGorushPushSender({
  url,
  accessToken,
  iosBundleId,
  logger,
}: GorushOptions): PushSender {
  return {
    async sendPushes(pushes) {
      const notifications = pushes.map((push, index) => ({
        // Gorush masks the tokens in its response, so a failure is matched by this id.
        notif_id: String(index),
        tokens: [push.token],
        title: push.title,
        message: push.text,
        priority: "high",
        sound: "default",
        // expo-notifications reads a remote notification's data from the `body` key.
        data: { body: push.data },
        ...getPlatformFields(push, iosBundleId),
      }));
      const response = await fetch(`${url.replace(/\/$/, "")}/api/push`, {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: JSON.stringify({ notifications }),
        redirect: "error",
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Push relay returned HTTP ${response.status}`);

      const { logs } = PushResponse.parse(await response.json());
      const errorsById = new Map(logs.map((entry) => [entry.notif_id, entry.error]));
      if (errorsById.size > 0) {
        logger.warn({ reasons: [...new Set(errorsById.values())] }, "Push relay reported failures");
      }
      return notifications.map(({ notif_id: id }) => toOutcome(errorsById.get(id)));
    },
  };
}
