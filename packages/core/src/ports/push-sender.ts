import type { PushData } from "@dailies/api/alert-prefs";

/** The most pushes that one call of `sendPushes` receives. */
export const PUSH_BATCH_SIZE = 100;

export interface Push {
  token: string;
  title: string;
  text: string;
  data: PushData;
}

/** `unregistered`: the token will never work again. `failed`: a retry may succeed. */
export type PushOutcome = "sent" | "unregistered" | "failed";

export interface PushSender {
  /** Returns one outcome per element of `pushes`, in order. Call it from a task, which is retried. */
  sendPushes(pushes: Push[]): Promise<PushOutcome[]>;
}
