import { expireBadges, sendBadgeReminders } from "@dailies/core/badges/expire";
import { refreshDueSubscriptions } from "@dailies/core/calendar-sources/subscriptions";
import {
  purgeInvitations,
  SEND_INVITATION_TASK,
  sendInvitationMail,
} from "@dailies/core/colleagues/invite";
import { finishDeletions } from "@dailies/core/deletions/delete-account";
import { reconcilePayments, settlePayment } from "@dailies/core/payments/settle";
import { SETTLE_PAYMENT_TASK } from "@dailies/core/payments/transition";
import { reconcilePayoutAccounts } from "@dailies/core/payouts/refresh";
import { expirePencils } from "@dailies/core/pencils/expire";
import { ANNOUNCE_RANKS_TASK, announceRanks } from "@dailies/core/pencils/ranks";
import {
  NOTIFY_UNREAD_THREAD_TASK,
  notifyUnreadMessages,
} from "@dailies/core/threads/notify-unread";

import { defineScheduledTask, defineTaskHandler } from "./definitions";
import { emailChangeHandlers } from "./email-changes";
import { notificationHandlers, notificationSchedules } from "./notifications";
import { credentialCleanupTask, signInCodeHandler } from "./sessions";

const EVERY_MINUTE = "* * * * *";

export const taskHandlers = [
  defineTaskHandler(ANNOUNCE_RANKS_TASK, announceRanks),
  signInCodeHandler,
  ...emailChangeHandlers,
  defineTaskHandler(NOTIFY_UNREAD_THREAD_TASK, (context, { threadId }) =>
    notifyUnreadMessages(context, threadId),
  ),
  ...notificationHandlers,
  defineTaskHandler(SEND_INVITATION_TASK, sendInvitationMail),
  defineTaskHandler(SETTLE_PAYMENT_TASK, (context, { paymentId }) =>
    settlePayment(context, paymentId),
  ),
];

export const scheduledTasks = [
  credentialCleanupTask,
  defineScheduledTask("reconcile-payout-accounts", EVERY_MINUTE, reconcilePayoutAccounts),
  defineScheduledTask("reconcile-payments", EVERY_MINUTE, reconcilePayments),
  defineScheduledTask("expire-pencils", EVERY_MINUTE, expirePencils),
  defineScheduledTask("notify-unread-messages", EVERY_MINUTE, notifyUnreadMessages),
  defineScheduledTask("finish-deletions", "*/10 * * * *", finishDeletions),
  defineScheduledTask("purge-invitations", "30 3 * * *", purgeInvitations),
  defineScheduledTask("expire-badges", "5 0 * * *", expireBadges),
  defineScheduledTask("send-badge-reminders", "0 9 * * *", sendBadgeReminders),
  defineScheduledTask("refresh-subscriptions", EVERY_MINUTE, refreshDueSubscriptions),
  ...notificationSchedules,
];
