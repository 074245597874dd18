import { eq } from "drizzle-orm";

import type { Push, PushSender } from "@dailies/core/ports/push-sender";
import type { Database } from "@dailies/db/client";
import { users } from "@dailies/db/schema/accounts";

export interface PushRecorder extends PushSender {
  /** Returns every push that was sent, oldest first. */
  listPushes(): Push[];
  clear(): void;
}

/** Keeps pushes in memory. With a `relay`, it keeps only those that the relay reports as sent. */
export function createPushRecorder(relay?: PushSender): PushRecorder {
  const sentPushes: Push[] = [];
  return {
    async sendPushes(pushes) {
      const outcomes = relay ? await relay.sendPushes(pushes) : pushes.map(() => "sent" as const);
      sentPushes.push(...pushes.filter((_, index) => outcomes[index] === "sent"));
      return outcomes;
    },
    listPushes: () => [...sentPushes],
    clear() {
      sentPushes.length = 0;
    },
  };
}

/** `to` is a device token, a user id or a user's e-mail address. Without it, lists every push. */
export async function listAddressedPushes(db: Database, recorder: PushRecorder, to?: string) {
  const pushes = recorder.listPushes().map(({ token, ...content }) => ({ to: token, ...content }));
  if (!to) return pushes;
  const [user] = await db.select().from(users).where(eq(users.email, to.toLowerCase()));
  return pushes.filter((push) => push.to === to || push.data.userId === (user?.id ?? to));
}
