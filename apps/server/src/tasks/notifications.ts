import {
  enqueueDueMail,
  JOB_ALERT_TASKS,
  NOTIFICATION_TASKS,
} from "@dailies/core/notifications/deliveries";
import { SEND_JOB_ALERTS_TASK, sendJobAlerts } from "@dailies/core/notifications/job-alerts";
import { sendBookingReminders, sendPencilReminders } from "@dailies/core/notifications/reminders";
import { sendNotificationMail } from "@dailies/core/notifications/send-mail";
import { sendNotificationPush } from "@dailies/core/notifications/send-push";
import { sendReviewPrompts } from "@dailies/core/reviews/prompts";

import { defineScheduledTask, defineTaskHandler } from "./definitions";

export const notificationHandlers = [
  defineTaskHandler(SEND_JOB_ALERTS_TASK, sendJobAlerts),
  defineTaskHandler(JOB_ALERT_TASKS.mail, sendNotificationMail),
  defineTaskHandler(JOB_ALERT_TASKS.push, sendNotificationPush),
  defineTaskHandler(NOTIFICATION_TASKS.mail, sendNotificationMail),
  defineTaskHandler(NOTIFICATION_TASKS.push, sendNotificationPush),
];

export const notificationSchedules = [
  defineScheduledTask("send-pencil-reminders", "* * * * *", sendPencilReminders),
  defineScheduledTask("send-booking-reminders", "0 * * * *", sendBookingReminders),
  defineScheduledTask("send-review-prompts", "* * * * *", sendReviewPrompts),
  defineScheduledTask("enqueue-due-mail", "* * * * *", enqueueDueMail),
];
