import {
  findPendingMailAddress,
  updateMailState,
} from "@dailies/db/queries/notification-deliveries";
import { listRecipientViews } from "@dailies/db/queries/notifications";
import { ALERT_KIND_TOPICS } from "@dailies/rules/alert-prefs";

import { createUnsubscribeUrl } from "../alert-prefs/unsubscribe";
import type { Context, Settings } from "../context";
import { renderMail } from "../mail/layout";
import { formatMessageId } from "../mail/message-id";
import type { Mail } from "../ports/mailer";
import type { MailDelivery } from "./deliveries";
import { renderNotification } from "./render";
import type { NotificationContent } from "./template";

function composeMail(
  settings: Settings,
  { notificationId, userId, kind }: MailDelivery,
  { title, body, path, action }: NotificationContent,
): Omit<Mail, "to"> {
  const unsubscribeUrl = createUnsubscribeUrl(settings, { userId, kind });
  return {
    messageId: formatMessageId(settings, [notificationId, userId]),
    subject: title,
    ...renderMail(settings, {
      heading: title,
      paragraphs: [body],
      button: { label: action, url: settings.publicUrl + path },
      footer: `You get e-mails about ${ALERT_KIND_TOPICS[kind]} because they are turned on in your Dailies settings.`,
      footerLink: { label: "Unsubscribe", url: unsubscribeUrl },
    }),
    headers: {
      "Auto-Submitted": "auto-generated",
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

/** Mails a stored notification, unless it was mailed, turned off or made stale while queued. */
export async function sendNotificationMail(
  context: Context,
  delivery: MailDelivery,
): Promise<void> {
  const { db, clock, mailer, settings } = context;
  const { notificationId, userId } = delivery;
  const address = await findPendingMailAddress(db, delivery);
  const [view] = await listRecipientViews(db, notificationId, [userId]);
  if (!address || !view) return;

  const content = renderNotification(view, clock.now());
  if (content.isStale) return;
  await mailer.sendMail({ to: address, ...composeMail(settings, delivery, content) });
  await updateMailState(db, notificationId, [userId], { mailedAt: clock.now() });
}
