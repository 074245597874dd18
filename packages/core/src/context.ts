import type { Database } from "@dailies/db/client";
import type { Logger } from "@dailies/logger/logger";
import type { UserRole } from "@dailies/rules/accounts";

import type { Clock } from "./ports/clock";
import type { LiveEvents } from "./ports/live-events";
import type { Mailer } from "./ports/mailer";
import type { CalendarFetcher, CalendarParser } from "./ports/outside-calendars";
import type { PaymentProvider } from "./ports/payment-provider";
import type { PushSender } from "./ports/push-sender";
import type { TaskQueue } from "./ports/task-queue";

export interface Settings {
  /** The website's origin, without a trailing slash. */
  publicUrl: string;
  /** Keys signatures and keyed hashes. */
  secret: string;
  operator: { name: string; address: string; email: string; vatNumber: string | null };
}

/** The dependencies of every use case. An entry point builds them. */
export interface Context {
  db: Database;
  clock: Clock;
  queue: TaskQueue;
  liveEvents: LiveEvents;
  mailer: Mailer;
  /** Null when the operator has configured no provider. */
  paymentProvider: PaymentProvider | null;
  /** Null when the operator has configured no push relay. */
  pushSender: PushSender | null;
  calendarFetcher: CalendarFetcher;
  calendarParser: CalendarParser;
  logger: Logger;
  settings: Settings;
}

export interface Actor {
  userId: string;
  sessionId: string;
  role: UserRole | null;
  companyId: string | null;
  isStaff: boolean;
  isSuspended: boolean;
}

export interface ActorContext extends Context {
  actor: Actor;
}
